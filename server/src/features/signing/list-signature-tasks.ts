import type { Input, Page, SignatureTask } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor, timeAndIdSchema } from '#infrastructure/database/pagination';

import { SIGNATURE_TABLES } from './signature-queries';

/** Leaves out a request that is overdue but that the expiry job has not closed yet. */
export async function listSignatureTasks(
  { clock, database, member }: Pick<MemberContext, 'clock' | 'database' | 'member'>,
  { status, cursor, limit }: Input<'listSignatureTasks'>,
): Promise<Page<SignatureTask>> {
  const sortKey = decodeCursor(timeAndIdSchema, cursor);
  const rows = await database.queryRows<SignatureTask>(sql`
    SELECT request.id, request.document_id, request.version_number, request.activated_at, invitation.expires_at,
      evidence.signed_at, request.document_title, request.document_kind, sender.display_name AS sender_name
    FROM ${SIGNATURE_TABLES}
    JOIN documents ON documents.id = request.document_id
    JOIN members sender ON sender.id = documents.owner_id
    WHERE request.signer_member_id = ${member.id} AND request.status = ${status} AND request.activated_at IS NOT NULL
      AND (request.status = 'signed' OR coalesce(invitation.expires_at > ${clock.getCurrentTime()}, true))
      ${sortKey ? sql`AND (request.activated_at, request.id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY request.activated_at DESC, request.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (task) => [task.activatedAt, task.id]);
}
