import type { DocumentState, HistoryEvent, Input, Page } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { assertDocumentVisible } from './document-access';
import type { Actor, DocumentSnapshot, EventDraft } from './transitions';

/** `document` is the result of the event. Its row lock makes `sequence_number` gapless. */
export async function appendHistoryEvent(
  transaction: Transaction,
  document: Pick<DocumentSnapshot, 'id' | 'workspaceId' | 'state' | 'currentVersion'>,
  { actor, ...event }: EventDraft & { actor: Actor; fromState: DocumentState | null; at: string },
): Promise<void> {
  const actorId = 'memberId' in actor ? actor.memberId : null;
  const actorName = 'name' in actor ? actor.name : sql`(SELECT display_name FROM members WHERE id = ${actorId})`;
  await transaction.executeStatement(sql`
    INSERT INTO history_events (workspace_id, document_id, sequence_number, actor_kind, actor_id, actor_name, action,
      target_member_id, comment, detail, version_number, from_state, to_state, at)
    VALUES (${document.workspaceId}, ${document.id},
      (SELECT coalesce(max(sequence_number), 0) + 1 FROM history_events WHERE document_id = ${document.id}),
      ${actorId ? 'member' : actor.kind}, ${actorId}, ${actorName}, ${event.action}, ${event.targetMemberId},
      ${event.comment || null}, ${event.detail}, ${event.versionNumber ?? document.currentVersion}, ${event.fromState},
      ${document.state}, ${event.at})`);
}

export async function listHistoryEvents(
  { database, member }: MemberContext,
  { documentId, cursor, limit }: Input<'listHistoryEvents'>,
): Promise<Page<HistoryEvent>> {
  await assertDocumentVisible(database, member.id, documentId);
  const lastSequenceNumber = decodeCursor(z.int32().positive(), cursor);
  const rows = await database.queryRows<HistoryEvent>(sql`
    SELECT id, document_id, sequence_number, actor_kind, actor_id, actor_name, action, target_member_id, comment,
      detail, version_number, from_state, to_state, at
    FROM history_events
    WHERE document_id = ${documentId} ${lastSequenceNumber ? sql`AND sequence_number < ${lastSequenceNumber}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (row) => row.sequenceNumber);
}
