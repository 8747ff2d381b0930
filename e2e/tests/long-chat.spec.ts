import type { Message } from '@paraph/api-schema';
import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, markRead, sendMessage } from '@paraph/dev/chat-actors';
import type { DevStack } from '@paraph/dev/dev-stack';
import { runQuery } from '@paraph/dev/postgres';
import type { Locator, Page } from '@playwright/test';

import { disableAirplaneMode, enableAirplaneMode } from '../support/airplane-mode';
import { getMessageRows, sendText } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { waitForStoredText } from '../support/storage';

const MESSAGE_COUNT = 5000;
const MAX_MOUNTED_ROWS = 60;

interface LongChat {
  reader: MemberActor;
  author: MemberActor;
  id: string;
  getMessage(sequenceNumber: number): Promise<Message>;
}

/** Inserts the messages directly, because 5,000 requests would take a minute. */
async function createLongChat(stack: DevStack): Promise<LongChat> {
  const reader = await createWorkspace(stack);
  const author = await addMember(stack, reader);
  const { id } = await createGroup(author, [reader]);
  await runQuery(
    stack.databaseUrl,
    `WITH conversation AS (UPDATE conversations SET revision = $3 WHERE id = $1 RETURNING *)
     INSERT INTO messages (workspace_id, conversation_id, sequence_number, root_sequence_number, revision,
       author_id, author_kind, text, search_vector, created_at)
     SELECT workspace_id, id, number, number, number, $2, 'member',
       'Update ' || number || '.' || repeat(' The pallets are on their way.', (number % 4)::int), '',
       now() - (revision - number) * interval '4 minutes'
     FROM conversation, generate_series(1, revision) number`,
    [id, author.id, MESSAGE_COUNT],
  );

  async function getMessage(sequenceNumber: number): Promise<Message> {
    const page = await reader.api.listMessages({
      conversationId: id,
      beforeSequenceNumber: sequenceNumber + 1,
      limit: 1,
    });
    if (!page.messages[0]) throw new Error(`sequenceNumber ${sequenceNumber} does not exist`);
    return page.messages[0];
  }
  return { reader, author, id, getMessage };
}

function getUpdateRow(phone: Page, sequenceNumber: number): Locator {
  return getMessageRows(phone, `Update ${sequenceNumber}.`);
}

/** Scrolls by `stepHeight` points a frame until the message is mounted, and returns the peak number of mounted rows. */
function scrollToUpdate(phone: Page, sequenceNumber: number, stepHeight: number): Promise<number> {
  return phone.getByTestId('message-list').evaluate(
    async (list, { text, top }) => {
      let peakRowCount = 0;
      while (!list.textContent.includes(text)) {
        list.scrollBy({ top });
        await new Promise(requestAnimationFrame);
        peakRowCount = Math.max(peakRowCount, list.querySelectorAll('[data-testid=message-row]').length);
      }
      return peakRowCount;
    },
    { text: `Update ${sequenceNumber}.`, top: stepHeight },
  );
}

test('a 5,000-message chat opens from the cache and scrolls with bounded rows', async ({ stack, openPhone }) => {
  const { reader, id } = await createLongChat(stack);
  const phone = await openPhone(reader, `/chats/${id}`);
  await getUpdateRow(phone, MESSAGE_COUNT).waitFor();
  await waitForStoredText(phone, `Update ${MESSAGE_COUNT}.`, `timeline/${id}`);
  await enableAirplaneMode(phone);

  await phone.reload();
  await expect(getUpdateRow(phone, MESSAGE_COUNT)).toBeInViewport();
  await disableAirplaneMode(phone);
  const peakRowCount = await scrollToUpdate(phone, 1, -2000);

  test.info().annotations.push({ type: 'peakRowCount', description: String(peakRowCount) });
  expect(peakRowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});

test('a linked message opens in view, pages forward and jumps to the latest', async ({ stack, openPhone }) => {
  const { reader, id, getMessage } = await createLongChat(stack);
  const linkedMessage = await getMessage(1000);

  const phone = await openPhone(reader, `/chats/${id}?messageId=${linkedMessage.id}`);

  await expect(getUpdateRow(phone, 1000)).toBeInViewport({ ratio: 0.9 });
  await scrollToUpdate(phone, 1200, 300);
  await phone.getByRole('button', { name: 'Jump to latest' }).tap();
  await expect(getUpdateRow(phone, MESSAGE_COUNT)).toBeInViewport({ ratio: 0.9 });
});

test('a chat opens at its first unread message and stays there until the reader sends', async ({
  stack,
  openPhone,
}) => {
  const chat = await createLongChat(stack);
  await markRead(chat.reader, await chat.getMessage(MESSAGE_COUNT - 60));
  const phone = await openPhone(chat.reader, `/chats/${chat.id}`);
  // The marker also counts a message that arrives before the first catch-up has ended.
  const unreadMarker = phone.getByRole('heading', { name: /^6[01] new messages$/ });
  const unreadBadge = phone.getByRole('button', { name: 'Jump to latest' }).getByText(/^[45]\d$/);
  await expect(unreadMarker).toBeInViewport();

  await sendMessage(chat.author, chat, 'One more');

  // The visible rows become read in the meantime, so only the sum is fixed.
  const countReadAndUnread = async () =>
    (await chat.reader.api.getConversation({ conversationId: chat.id })).lastReadSequenceNumber +
    Number(await unreadBadge.textContent());
  await expect.poll(countReadAndUnread).toBe(MESSAGE_COUNT + 1);
  await expect(unreadMarker).toBeInViewport();
  await sendText(phone, 'Caught up');
  await expect(getMessageRows(phone, 'Caught up')).toBeInViewport({ ratio: 0.9 });
});
