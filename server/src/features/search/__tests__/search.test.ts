import type { RequestInput } from '@paraph/api-schema';
import { addMember, createWorkspace, type MemberActor, uploadFile } from '@paraph/dev/api-actors';
import { createGroup, sendFile, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { createDraft } from '@paraph/dev/document-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createTask } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { addPartner, createTestGroup } from '#features/chat/__tests__/test-group';
import { DAY_MS } from '#infrastructure/clock';

const server = await startTestServer();

async function searchExcerpts({ api }: MemberActor, input: RequestInput<'search'>): Promise<string[]> {
  return (await api.search(input)).items.map(({ excerpt }) => excerpt.text);
}

describe('matching', async () => {
  const { author, group } = await createTestGroup(server);
  const texts = ['Payment terms', 'Café in Zürich', 'ДОГОВОР поставки', '明日の契約書を確認', "Ask O'Brien & Co"];
  for (const text of texts) await sendMessage(author, group, text);

  it.each([
    ['prefixes in any order and case', 'TER pay', ['Payment terms']],
    ['text without its accents', 'cafe zurich', ['Café in Zürich']],
    ['Cyrillic in another case', 'догов', ['ДОГОВОР поставки']],
    ['a word inside Japanese text', '契約', ['明日の契約書を確認']],
    ['the last character of Japanese text', '認', ['明日の契約書を確認']],
    ['query operators as punctuation', "!o'brien & (co:* \\", ["Ask O'Brien & Co"]],
    ['nothing unless every word occurs', 'payment zurich', []],
    ['nothing for punctuation alone', "&|!'", []],
  ])('finds %s', async (_description, query, expectedTexts) => {
    expect(await searchExcerpts(author, { query, type: 'message' })).toEqual(expectedTexts);
  });

  it.each([
    ['TER pay', ['Pay', 'ter']],
    ['cafe zur', ['Café', 'Zür']],
    ['догов', ['ДОГОВ']],
    ['契約書', ['契約書']],
  ])('highlights the source text of %s', async (query, expectedTexts) => {
    const { items } = await author.api.search({ query, type: 'message' });

    const highlightedTexts = items.flatMap(({ excerpt }) =>
      excerpt.highlights.map(({ start, end }) => excerpt.text.slice(start, end)),
    );
    expect(highlightedTexts).toEqual(expectedTexts);
  });
});

describe('message search', () => {
  it('returns what the app needs to open a reply', async () => {
    const { author, reader, group, conversationId } = await createTestGroup(server);
    const reply = await sendReply(author, await sendMessage(author, group), 'New warranty');

    expect((await reader.api.search({ query: 'warr' })).items).toMatchObject([
      {
        messageId: reply.id,
        parentId: reply.parentId,
        conversationId,
        conversationTitle: 'Supply deal',
        excerpt: { text: 'New warranty', highlights: [{ start: 4, end: 8 }] },
      },
    ]);
  });

  it('pages newest first', async () => {
    const { author, group } = await createTestGroup(server);
    for (const dayCount of [400, 30, 1]) {
      server.clock.resetTime();
      server.clock.advanceTime(-dayCount * DAY_MS);
      await sendMessage(author, group, `Order ${dayCount}`);
    }
    const input = { query: 'order', type: 'message', limit: 2 } as const;

    const { items, nextCursor } = await author.api.search(input);

    expect(items.map(({ excerpt }) => excerpt.text)).toEqual(['Order 1', 'Order 30']);
    expect(await searchExcerpts(author, { ...input, cursor: nextCursor ?? undefined })).toEqual(['Order 400']);
  });

  it('follows an edit', async () => {
    const { author, group } = await createTestGroup(server);
    await author.api.editMessage({ messageId: (await sendMessage(author, group, 'Monday')).id, text: 'Friday' });

    expect(await searchExcerpts(author, { query: 'monday' })).toEqual([]);
    expect(await searchExcerpts(author, { query: 'friday' })).toEqual(['Friday']);
  });

  it('finds neither the text nor the file of a deleted message', async () => {
    const { author, group } = await createTestGroup(server);
    const message = await sendFile(author, group, { text: 'Offer', fileName: 'offer.pdf', content: await createPdf() });

    await author.api.deleteMessage({ messageId: message.id });

    expect(await searchExcerpts(author, { query: 'offer' })).toEqual([]);
  });
});

describe('document search', async () => {
  const owner = await createWorkspace(server);
  const content = createDocx(['Quay warehouse rules', 'The Żywiec house gives a warranty.']);
  await createDraft(owner, { title: 'Supply agreement', fileName: 'agreement.docx', content });
  await server.runJobs();

  it('returns the passage in which a word of the content begins with the query', async () => {
    expect((await owner.api.search({ query: 'house' })).items).toMatchObject([
      { contentExcerpt: { text: 'The Żywiec house gives a warranty.', highlights: [{ start: 11, end: 16 }] } },
    ]);
  });

  it('matches one term in the title and another in the content', async () => {
    expect(await searchExcerpts(owner, { query: 'supply zywiec' })).toEqual(['Supply agreement']);
  });

  it('returns no passage when the title alone matches', async () => {
    expect((await owner.api.search({ query: 'supply' })).items).toMatchObject([
      { isContentMatch: false, contentExcerpt: null },
    ]);
  });
});

describe('a word that occurs in every record type', async () => {
  const admin = await createWorkspace(server);
  const outsider = await addMember(server, admin);
  await outsider.api.updateProfile({ displayName: 'Łucja Halden' });
  const group = await createGroup(admin, [await addMember(server, admin)], 'Halden deal');
  await sendFile(admin, group, { text: 'From Halden', fileName: 'offer_halden.pdf', content: await createPdf() });
  const attachment = await uploadFile(admin, 'contract.pdf', await createPdf());
  await admin.api.createDocument({ title: 'Halden contract', kind: 'contract', attachmentId: attachment.id });
  await createTask(admin, { title: 'Call the supplier', description: 'Ask Halden for a date' });
  const partner = await addPartner(server, admin, group);

  it('returns the results of each type', async () => {
    expect(await searchExcerpts(admin, { query: 'halden' })).toEqual([
      'Łucja Halden',
      'Halden deal',
      'Halden contract',
      'Call the supplier',
      'From Halden',
      'offer_halden.pdf',
    ]);
  });

  it('returns a file for a term too short for the GIN index', async () => {
    expect(await searchExcerpts(admin, { query: 'ha', type: 'file' })).toEqual(['offer_halden.pdf']);
  });

  it('returns only messages and files of conversationId', async () => {
    const otherGroup = await createGroup(admin, [outsider]);

    expect(await searchExcerpts(admin, { query: 'halden', conversationId: group.id })).toEqual([
      'From Halden',
      'offer_halden.pdf',
    ]);
    expect(await searchExcerpts(admin, { query: 'halden', conversationId: otherGroup.id })).toEqual([]);
  });

  it('returns nothing to staff outside the conversation, the document and the task', async () => {
    expect(await searchExcerpts(outsider, { query: 'halden' })).toEqual([]);
  });

  it('returns only the group to a partner who joined later', async () => {
    expect(await searchExcerpts(partner, { query: 'halden' })).toEqual(['Halden deal']);
  });

  it('returns nothing in another workspace', async () => {
    expect(await searchExcerpts(await createWorkspace(server), { query: 'halden' })).toEqual([]);
  });
});
