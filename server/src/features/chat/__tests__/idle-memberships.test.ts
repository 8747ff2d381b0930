import type { MemberActor } from '@paraph/dev/api-actors';
import { createGroup, markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { createTestGroup } from './test-group';
import { markIdleMemberships, MIN_IDLE_DURATION_MS } from '../mark-idle-memberships';

const server = await startTestServer();

async function runJobAfter(durationMs = MIN_IDLE_DURATION_MS + DAY_MS): Promise<void> {
  server.clock.advanceTime(durationMs);
  await markIdleMemberships(server.services);
}

function listIdleMemberIds(conversationId: string): Promise<string[]> {
  return server.services.database.queryColumn(sql`
    SELECT member_id FROM conversation_members WHERE conversation_id = ${conversationId} AND idle_since IS NOT NULL`);
}

async function getUnreadChatCount({ api }: MemberActor): Promise<number> {
  return (await api.getUnreadCounts({})).unreadChatCount;
}

describe('markIdleMemberships', () => {
  it('marks only the members who have read everything', async () => {
    const { author, group } = await createTestGroup(server);
    await sendMessage(author, group);

    await runJobAfter();

    expect(await listIdleMemberIds(group.id)).toEqual([author.id]);
  });

  it('marks nobody before MIN_IDLE_DURATION_MS', async () => {
    const { author, group } = await createTestGroup(server);
    await sendMessage(author, group);

    await runJobAfter(MIN_IDLE_DURATION_MS - DAY_MS);

    expect(await listIdleMemberIds(group.id)).toEqual([]);
  });

  it('keeps a chat unread for a reply in a followed thread', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await sendReply(reader, await sendMessage(author, group));

    await runJobAfter();

    expect(await getUnreadChatCount(author)).toBe(1);
  });

  it('leaves the chat list as it was', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await createGroup(author, [reader], 'Empty group');
    await sendMessage(author, group);
    const expectedPage = await author.api.listConversations({});

    await runJobAfter();

    expect(await author.api.listConversations({})).toEqual(expectedPage);
  });
});

describe('a new message in an idle chat', () => {
  async function createIdleGroup() {
    const testGroup = await createTestGroup(server);
    await markRead(testGroup.reader, await sendMessage(testGroup.author, testGroup.group));
    await runJobAfter();
    return testGroup;
  }

  it('counts as unread', async () => {
    const { author, reader, group } = await createIdleGroup();

    await sendMessage(author, group);

    expect(await getUnreadChatCount(reader)).toBe(1);
  });

  it('becomes the latest activity in the chat list', async () => {
    const { author, reader, group } = await createIdleGroup();

    const { createdAt } = await sendMessage(author, group);

    expect((await reader.api.listConversations({})).items).toMatchObject([{ lastMessageAt: createdAt }]);
  });
});
