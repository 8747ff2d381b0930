import { ApiError } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { generateToken, hashToken } from '#infrastructure/secrets';

import { getSignature, type StoredSignature } from '../signature-queries';
import { assertOpen, type ClosedState, getClosedState } from './request-state';

interface SigningLink {
  signature: StoredSignature;
  closedState: ClosedState | undefined;
}

/** Returns the token. */
export async function createSigningLink(transaction: Transaction, signatureId: string): Promise<string> {
  const token = generateToken();
  await transaction.executeStatement(sql`
    INSERT INTO signing_links (token_hash, signature_request_id) VALUES (${hashToken(token)}, ${signatureId})`);
  return token;
}

export async function revokeSigningLink(transaction: Transaction, signatureId: string): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE signing_links SET is_revoked = true WHERE signature_request_id = ${signatureId} AND NOT is_revoked`);
}

export async function findSigningLink(context: ServiceContext, token: string): Promise<SigningLink | undefined> {
  const link = await context.database.queryOptionalRow<{ signatureRequestId: string; isRevoked: boolean }>(
    sql`SELECT signature_request_id, is_revoked FROM signing_links WHERE token_hash = ${hashToken(token)}`,
  );
  if (!link) return undefined;

  const signature = await getSignature(context.database, link.signatureRequestId);
  return { signature, closedState: link.isRevoked ? 'replaced' : getClosedState(signature, context.clock) };
}

/** Returns the request of a link that can still be used to sign. */
export async function requireLinkSignature(context: ServiceContext, token: string): Promise<StoredSignature> {
  const link = await findSigningLink(context, token);
  if (!link) throw new ApiError('not_found', 'This link is not valid.');
  assertOpen(link.closedState);
  return link.signature;
}
