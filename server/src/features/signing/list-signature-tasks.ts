import { idSchema, type Input, type Page, type SignatureTask, timestampSchema } from '@paraph/api-schema';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import type { MemberContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { SIGNATURE_TABLES } from './signature-queries';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export async function listSignatureTasks(
  context: MemberContext,
  { status, cursor, limit }: Input<'listSignatureTasks'>,
): Promise<Page<SignatureTask>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await context.database.queryRows<SignatureTask>(sql`
    SELECT request.id, request.document_id, request.version_number, request.activated_at, invitation.expires_at,
      evidence.signed_at, documents.title AS document_title, documents.kind AS document_kind,
      sender.display_name AS sender_name
    FROM ${SIGNATURE_TABLES}
    JOIN documents ON documents.id = request.document_id
    JOIN members sender ON sender.id = documents.owner_id
    WHERE ${buildTaskCondition(context, status)}
      ${sortKey ? sql`AND (request.activated_at, request.id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY request.activated_at DESC, request.id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit, (task) => [task.activatedAt, task.id]);
}

export async function listWaitingSignatures(context: MemberContext, limit: number): Promise<SignatureTask[]> {
  const { items } = await listSignatureTasks(context, { status: 'requested', limit });
  return items;
}

export async function countWaitingSignatures(context: MemberContext): Promise<number> {
  const { count } = await context.database.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM ${SIGNATURE_TABLES} WHERE ${buildTaskCondition(context, 'requested')}`,
  );
  return count;
}

/** Leaves out a request that is overdue but that the expiry job has not closed yet. */
function buildTaskCondition({ clock, member }: MemberContext, status: 'requested' | 'signed'): Sql {
  return sql`
    request.signer_member_id = ${member.id} AND request.status = ${status} AND request.activated_at IS NOT NULL
    AND (request.status = 'signed' OR coalesce(invitation.expires_at > ${clock.getCurrentTime()}, true))`;
}
