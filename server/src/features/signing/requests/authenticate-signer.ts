import { ApiError, type SignerCredentials } from '@paraph/api-schema';
import type { Request } from 'express';
import sql from 'sql-template-tag';

import { requireSession } from '#features/auth/sessions';
import type { Actor } from '#features/documents/transitions/index';
import { requireMembership } from '#features/workspaces/membership';
import type { MemberContext, ServiceContext } from '#infrastructure/context';
import { createRequestContext } from '#infrastructure/http/request-context';

import type { AuthenticationMethod } from '../evidence';
import { getSignature, type StoredSignature } from '../signature-queries';
import { assertOpen, getClosedState } from './request-state';
import { verifySigningCode } from './signing-codes';
import { requireLinkSignature } from './signing-links';

export interface AuthenticatedSigner {
  signature: StoredSignature;
  actor: Actor;
  authenticationMethod: AuthenticationMethod;
}

/** Proves that the caller is the signer of an open request, by its link and a code or else by their session. */
export async function authenticateSigner(
  context: ServiceContext,
  request: Request,
  { signatureId, link }: SignerCredentials,
): Promise<AuthenticatedSigner> {
  if (!link) return authenticateMember(context, request, signatureId);

  const signature = await requireLinkSignature(context, link.token);
  if (signature.id !== signatureId) throw createRequestNotFoundError();
  await verifySigningCode(context, link.token, link.code);
  const actor = { kind: 'link_signer', name: signature.signerName } as const;
  return { signature, actor, authenticationMethod: 'link_and_code' };
}

async function authenticateMember(
  context: ServiceContext,
  request: Request,
  signatureId: string,
): Promise<AuthenticatedSigner> {
  const authenticator = { requireSession, requireMembership };
  const { member } = (await createRequestContext(context, authenticator, 'member', request)) as MemberContext;
  const requestCount = await context.database.executeStatement(
    sql`SELECT FROM signature_requests WHERE id = ${signatureId} AND signer_member_id = ${member.id}`,
  );
  if (requestCount === 0) throw createRequestNotFoundError();

  const signature = await getSignature(context.database, signatureId);
  assertOpen(getClosedState(signature, context.clock));
  return { signature, actor: { kind: 'member', memberId: member.id }, authenticationMethod: 'session' };
}

function createRequestNotFoundError(): ApiError {
  return new ApiError('not_found', 'This signature request doesn’t exist, or it was sent to someone else.');
}
