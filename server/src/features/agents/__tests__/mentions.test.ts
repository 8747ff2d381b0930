import type { Message } from '@paraph/api-schema';
import { findAgentRun, runAgent } from '@paraph/dev/agent-actors';
import type { MemberActor } from '@paraph/dev/api-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket } from '@paraph/dev/testing/test-socket';
import { describe, expect, it } from 'vitest';

import { addPartner, createTestGroup, getTexts } from '#features/chat/__tests__/test-group';

const server = await startTestServer();

async function runJobsAndListReplies(viewer: MemberActor, { conversationId, id }: Message) {
  await server.runJobs();
  return getTexts(await viewer.api.listMessages({ conversationId, parentId: id }));
}

describe('mentioning an agent', () => {
  it('answers in the thread through agent:reply', async () => {
    const { author, reader, group } = await createTestGroup(server);
    const { getEvents } = await connectSocket(reader);

    const run = await runAgent(server, author, group, '@HR hello');

    await expect
      .poll(() => getEvents('agent:reply'))
      .toMatchObject([{ id: run.replyMessageId, parentId: run.triggerMessageId, authorKind: 'agent' }]);
  });

  it('starts one run for each agent, however often it is named', async () => {
    const { author, group } = await createTestGroup(server);

    const message = await sendMessage(author, group, '@hr and @records and @hr again');

    expect(await runJobsAndListReplies(author, message)).toHaveLength(2);
  });

  it('starts one run when the message is sent again with its idempotencyKey', async () => {
    const { author, group } = await createTestGroup(server);
    const input = { text: '@hr hello', idempotencyKey: crypto.randomUUID() };
    await sendMessage(author, group, input);
    await server.runJobs();

    const message = await sendMessage(author, group, input);

    expect(await runJobsAndListReplies(author, message)).toHaveLength(1);
  });

  it('still notifies a person who is mentioned beside it', async () => {
    const { author, reader, group } = await createTestGroup(server);

    await sendMessage(author, group, '@legal and @Rita Reader, please look');

    expect((await reader.api.listNotifications({})).items).toMatchObject([{ type: 'mention' }]);
  });

  it.each(['Write to anna@legal.example', 'See https://example.com/@hr', '@financed by us'])(
    'starts no run for "%s"',
    async (text) => {
      const { author, group } = await createTestGroup(server);

      expect(await runJobsAndListReplies(author, await sendMessage(author, group, text))).toEqual([]);
    },
  );

  it('starts no run for a partner', async () => {
    const { author, group } = await createTestGroup(server);
    const partner = await addPartner(server, author, group);

    const message = await sendMessage(partner, group, '@legal what are your policies?');

    expect(await runJobsAndListReplies(author, message)).toEqual([]);
  });

  it('starts no run for an edit', async () => {
    const { author, group } = await createTestGroup(server);
    const message = await sendMessage(author, group, 'Sick today');

    await author.api.editMessage({ messageId: message.id, text: '@hr sick today' });

    expect(await runJobsAndListReplies(author, message)).toEqual([]);
  });

  it('keeps the mention when its message is edited', async () => {
    const { author, group } = await createTestGroup(server);
    const message = await sendMessage(author, group, '@hr sick today');

    const { mentions } = await author.api.editMessage({ messageId: message.id, text: 'Hi @hr, sick today @legal' });

    expect(mentions).toEqual([{ targetId: 'hr', start: 3, end: 6 }]);
  });
});

describe('turning an agent off', () => {
  it('makes a mention answer that it is off', async () => {
    const { author, reader, group } = await createTestGroup(server);
    await author.api.updateAgentSetting({ agent: 'hr', isEnabled: false });

    const message = await sendMessage(reader, group, '@hr sick today');

    expect(await runJobsAndListReplies(author, message)).toEqual(['This agent is off in this workspace.']);
    expect(await findAgentRun(reader, message)).toMatchObject({ status: 'done', proposal: null });
  });

  it('removes it from enabledAgents', async () => {
    const { author, reader } = await createTestGroup(server);

    await author.api.updateAgentSetting({ agent: 'finance', isEnabled: false });

    expect(await reader.api.getAgentSettings({})).toEqual({ enabledAgents: ['legal', 'hr', 'records'] });
  });

  it('returns 403 for an employee', async () => {
    const { reader } = await createTestGroup(server);

    await expect(reader.api.updateAgentSetting({ agent: 'hr', isEnabled: false })).rejects.toMatchObject({
      status: 403,
    });
  });
});
