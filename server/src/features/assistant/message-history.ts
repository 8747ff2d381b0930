import type { AssistantMessage, EmptyOutput, Input, Page } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { hydrateMessages } from './hydrate-messages';
import { queryStoredMessages, writeStoredMessages } from './stored-messages';

export async function listAssistantMessages(
  context: MemberContext,
  { cursor, limit, timeZone }: Input<'listAssistantMessages'>,
): Promise<Page<AssistantMessage>> {
  const lastSequenceNumber = decodeCursor(z.int(), cursor);
  const condition = lastSequenceNumber ? sql`sequence_number < ${lastSequenceNumber}` : sql`true`;
  const messages = await queryStoredMessages(context, condition, limit + 1);
  const { items, nextCursor } = createPage(messages, limit, (message) => message.sequenceNumber);
  return { items: await hydrateMessages(context, items, timeZone), nextCursor };
}

export async function clearAssistantMessages(context: MemberContext): Promise<EmptyOutput> {
  await writeStoredMessages(context, sql`DELETE FROM assistant_messages WHERE member_id = ${context.member.id}`);
  return {};
}
