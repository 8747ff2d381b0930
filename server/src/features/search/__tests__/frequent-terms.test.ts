import type { RequestInput } from '@paraph/api-schema';
import type { MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

import { addPartner, createTestGroup } from '#features/chat/__tests__/test-group';
import { markIdleMemberships } from '#features/chat/mark-idle-memberships';
import { DAY_MS } from '#infrastructure/clock';

import { MAX_RARE_TERM_MESSAGE_COUNT } from '../sources/newest-matches';
import { findRarestTerm } from '../sources/rarest-term';

const FREQUENT_MESSAGE_COUNT = 2 * MAX_RARE_TERM_MESSAGE_COUNT;

const server = await startTestServer();
const { database } = server.services;

// Another workspace makes both words frequent. PostgreSQL estimates a prefix only from statistics of at least 100 words.
const { conversationId: busyConversationId } = await createTestGroup(server);
await database.executeStatement(sql`
  INSERT INTO messages (workspace_id, conversation_id, sequence_number, root_sequence_number, revision, author_id,
    author_kind, text, search_vector, created_at)
  SELECT workspace_id, id, number, number, number, created_by, 'member', text, text::tsvector, created_at
  FROM conversations, generate_series(1, ${FREQUENT_MESSAGE_COUNT}::integer) number,
    concat('order pallets lot', number % 200) text
  WHERE id = ${busyConversationId}`);
await database.executeStatement(sql`ANALYZE messages`);

async function searchTexts({ api }: MemberActor, input: RequestInput<'search'>): Promise<string[]> {
  return (await api.search({ type: 'message', ...input })).items.map(({ excerpt }) => excerpt.text);
}

describe('findRarestTerm', () => {
  it('counts the messages that have a word with the prefix', async () => {
    expect(await findRarestTerm(database, ['pallet'])).toMatchObject({ messageCount: FREQUENT_MESSAGE_COUNT });
  });

  it('chooses a term without statistics over a frequent one', async () => {
    expect(await findRarestTerm(database, ['order', 'halden', 'pallet'])).toMatchObject({ term: 'halden' });
  });
});

describe('message search for frequent terms', () => {
  it('pages newest first across periods', async () => {
    const { author, group } = await createTestGroup(server);
    for (const dayCount of [4000, 400, 30, 1]) {
      server.clock.resetTime();
      server.clock.advanceTime(-dayCount * DAY_MS);
      await sendMessage(author, group, `Order ${dayCount}`);
    }
    const input = { query: 'order', type: 'message', limit: 2 } as const;

    const { items, nextCursor } = await author.api.search(input);

    expect(items.map(({ excerpt }) => excerpt.text)).toEqual(['Order 1', 'Order 30']);
    expect(await searchTexts(author, { ...input, cursor: nextCursor ?? undefined })).toEqual([
      'Order 400',
      'Order 4000',
    ]);
  });

  it('finds the latest message of an idle chat', async () => {
    const { author, group } = await createTestGroup(server);
    await sendMessage(author, group, 'Order long ago');
    server.clock.advanceTime(30 * DAY_MS);
    await markIdleMemberships(server.services);

    expect(await searchTexts(author, { query: 'order' })).toEqual(['Order long ago']);
  });

  it.each([
    ['pallet order', ['Pallets on order']],
    ['order halden', ['Order for Halden']],
  ])('requires every term of %s', async (query, expectedTexts) => {
    const { author, group } = await createTestGroup(server);
    for (const text of ['Pallets on order', 'Order for Halden', 'Pallets for Halden']) {
      await sendMessage(author, group, text);
    }

    expect(await searchTexts(author, { query })).toEqual(expectedTexts);
  });

  it('finds a message whose lexemes do not fit in a B-tree entry', async () => {
    const { author, group } = await createTestGroup(server);
    const serialNumbers = Array.from({ length: 600 }, (_, index) => (index * 7919).toString(36));
    const { id } = await sendMessage(author, group, `Order ${serialNumbers.join(' ')}`);

    expect((await author.api.search({ query: 'order', type: 'message' })).items).toMatchObject([{ id }]);
  });

  it('returns only the messages of conversationId', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    await sendMessage(author, group, 'Order here');
    await sendMessage(author, await createGroup(author, [reader]), 'Order elsewhere');

    expect(await searchTexts(author, { query: 'order', conversationId })).toEqual(['Order here']);
  });

  it('hides the messages from before a partner joined', async () => {
    const { author, group } = await createTestGroup(server);
    await sendMessage(author, group, 'Order before');
    const partner = await addPartner(server, author, group);
    await sendMessage(author, group, 'Order after');

    expect(await searchTexts(partner, { query: 'order' })).toEqual(['Order after']);
  });
});
