import { type AuditChange, type AuditEvent, idSchema, type Input, type Page } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

/** Records that `context.member` made `change`, in the transaction that makes it. */
export async function appendAuditEvent(
  { clock, member }: MemberContext,
  transaction: Transaction,
  change: AuditChange,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO audit_events (workspace_id, actor_id, change, at)
    VALUES (${member.workspaceId}, ${member.id}, ${JSON.stringify(change)}, ${clock.getCurrentTime()})`);
}

export async function listAuditEvents(
  { database, member }: MemberContext,
  { category, cursor, limit }: Input<'listAuditEvents'>,
): Promise<Page<AuditEvent>> {
  // The cursor holds an id, because `sequence_number` also counts the events of other workspaces.
  const lastEventId = decodeCursor(idSchema, cursor);
  const rows = await database.queryRows<AuditEvent>(sql`
    SELECT id, actor_id, category, change, at FROM audit_events
    WHERE workspace_id = ${member.workspaceId}
      ${category ? sql`AND category = ${category}` : empty}
      ${lastEventId ? sql`AND sequence_number < (SELECT sequence_number FROM audit_events WHERE id = ${lastEventId})` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (row) => row.id);
}
