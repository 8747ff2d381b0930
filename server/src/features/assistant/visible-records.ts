import {
  type AssistantItem,
  calendarEventSchema,
  type DocumentSummary,
  type MailItem,
  type MessageExcerpt,
  type RecordLabel,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { listEventDetails } from '#features/calendar/event-queries';
import { selectPeerMemberId } from '#features/chat/conversation-queries';
import { matchVisibleDocument } from '#features/documents/document-access';
import { selectDocumentSummaries } from '#features/documents/document-queries';
import { MAIL_ITEM_COLUMNS } from '#features/mail/mail-queries';
import { matchVisibleTask, queryTasks } from '#features/tasks/task-queries';
import type { MemberContext } from '#infrastructure/context';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

import type { RecordReference, StoredAnswer } from './answers/answer';
import { loadRecordLabels } from './answers/record-labels';

/** By record id. A record that the member does not see, or that was deleted, is absent. */
export interface VisibleRecords {
  items: Map<string, AssistantItem>;
  labels: Map<string, RecordLabel>;
  sourceMessageIds: Set<string>;
}

type ItemLoader = (context: MemberContext, ids: string[], timeZone: string) => Promise<AssistantItem[]>;

const MAX_EXCERPT_LENGTH = 300;

const ITEM_LOADERS: Record<AssistantItem['type'], ItemLoader> = {
  async document({ database, member }, ids) {
    const documents = await database.queryRows<DocumentSummary>(
      prepareStatement(sql`
      ${selectDocumentSummaries(member.id)}
      WHERE documents.id = ANY(${ids}) AND ${matchVisibleDocument(member.id, sql`documents.id`)}`),
    );
    return documents.map((record) => ({ type: 'document', record }));
  },
  async task({ database, member }, ids) {
    const clauses = sql`WHERE id = ANY(${ids}) AND ${matchVisibleTask(member.id, sql`tasks.id`)}`;
    const tasks = await queryTasks(database, member.id, clauses);
    return tasks.map((record) => ({ type: 'task', record }));
  },
  async event(context, ids, timeZone) {
    const events = await listEventDetails(context, ids, timeZone);
    return events.map((event) => ({ type: 'event', record: calendarEventSchema.parse(event) }));
  },
  async mail({ database, member }, ids) {
    const mailItems = await database.queryRows<MailItem>(sql`
      SELECT ${MAIL_ITEM_COLUMNS} FROM visible_mail_items WHERE viewer_id = ${member.id} AND id = ANY(${ids})`);
    return mailItems.map((record) => ({ type: 'mail', record }));
  },
  async message({ database, member }, ids) {
    const excerpts = await database.queryRows<MessageExcerpt>(
      prepareStatement(sql`
      SELECT messages.id, conversation_id, parent_id, author_id, messages.created_at,
        left(text, ${MAX_EXCERPT_LENGTH}) AS text,
        ARRAY(SELECT file_name FROM attachments WHERE id = ANY(attachment_ids) ORDER BY file_name) AS file_names,
        conversations.title AS conversation_title, ${selectPeerMemberId(member.id)} AS peer_member_id
      FROM visible_messages messages JOIN conversations ON conversations.id = conversation_id
      WHERE viewer_id = ${member.id} AND messages.id = ANY(${ids}) AND NOT deleted`),
    );
    return excerpts.map((record) => ({ type: 'message', record }));
  },
};

/** Loads every record that `answers` refer to, with at most one query for each type. */
export async function loadVisibleRecords(
  context: MemberContext,
  answers: StoredAnswer[],
  timeZone: string,
): Promise<VisibleRecords> {
  const results = answers.flatMap((answer) => answer.results ?? []);
  const labelIds = answers.flatMap(({ choices = [], card }) => [
    ...choices.map(({ id }) => id),
    ...(card && 'target' in card ? [card.target.id] : []),
  ]);
  const sourceMessageIds = answers.flatMap((answer) => answer.sourceMessageIds ?? []);

  const [items, labels, visibleSourceIds] = await Promise.all([
    loadItems(context, results, timeZone),
    loadRecordLabels(context, labelIds),
    filterVisibleMessageIds(context, sourceMessageIds),
  ]);
  return {
    items: new Map(items.map((item) => [item.record.id, item])),
    labels: new Map(labels.map((label) => [label.id, label])),
    sourceMessageIds: new Set(visibleSourceIds),
  };
}

async function loadItems(
  context: MemberContext,
  results: RecordReference[],
  timeZone: string,
): Promise<AssistantItem[]> {
  const itemsOfEachType = Object.entries(ITEM_LOADERS).map(async ([type, loadItemsOfType]) => {
    const ids = results.filter((result) => result.type === type).map(({ id }) => id);
    return ids.length > 0 ? loadItemsOfType(context, ids, timeZone) : [];
  });
  return (await Promise.all(itemsOfEachType)).flat();
}

async function filterVisibleMessageIds({ database, member }: MemberContext, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  return database.queryColumn(
    prepareStatement(sql`
    SELECT id FROM visible_messages WHERE viewer_id = ${member.id} AND id = ANY(${ids}) AND NOT deleted`),
  );
}
