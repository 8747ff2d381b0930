import {
  createFieldError,
  type EmptyOutput,
  type Input,
  type SignOnProvider,
  type SignOnSettings,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { appendAuditEvent } from '#features/workspaces/audit-log';
import type { MemberContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { encryptValue } from '#infrastructure/encryption';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { type ClientSettings, describeDiscoveryFailure, discoverProvider } from './openid-provider';
import { buildCallbackUrl, findProvider, getSecretScope } from './provider-queries';

const PROVIDER_CHECKS: RateLimit = { name: 'sign-on-provider-checks', maxAttempts: 30, windowMinutes: 15 };

export async function getSignOnSettings(context: MemberContext): Promise<SignOnSettings> {
  const { workspaceId } = context.member;
  const provider = await context.database.queryOptionalRow<SignOnProvider>(sql`
    SELECT name, issuer, client_id, (
      SELECT count(*) FROM sign_on_identities identity JOIN members ON members.id = identity.member_id
      WHERE identity.workspace_id = ${workspaceId} AND members.status <> 'removed'
    ) AS linked_member_count
    FROM sign_on_providers WHERE workspace_id = ${workspaceId}`);
  return { callbackUrl: buildCallbackUrl(context, workspaceId), provider: provider ?? null };
}

export async function saveSignOnProvider(
  context: MemberContext,
  input: Input<'saveSignOnProvider'>,
): Promise<SignOnSettings> {
  const { workspaceId } = context.member;
  const { issuer, clientId, clientSecret } = await resolveClientSettings(context, input);
  const secret = encryptValue(context.configuration.SECRET_KEY, getSecretScope(workspaceId), Buffer.from(clientSecret));

  await context.database.runTransaction(async (transaction) => {
    // Without this lock, two workspaces could both pass the check of the name.
    await transaction.executeStatement(sql`LOCK TABLE sign_on_providers IN SHARE ROW EXCLUSIVE MODE`);
    const conflictingProvider = await transaction.queryOptionalRow(sql`
      SELECT name FROM sign_on_providers WHERE name = ${input.name} AND workspace_id <> ${workspaceId}`);
    if (conflictingProvider) throw createFieldError('name', 'Another workspace uses this name.');

    const replacedProvider = await transaction.queryOptionalRow(sql`
      SELECT issuer FROM sign_on_providers WHERE workspace_id = ${workspaceId} AND issuer <> ${issuer}`);
    if (replacedProvider) await deleteProviderRow(context, transaction);
    await transaction.executeStatement(sql`
      INSERT INTO sign_on_providers (workspace_id, name, issuer, client_id, encrypted_client_secret)
      VALUES (${workspaceId}, ${input.name}, ${issuer}, ${clientId}, ${secret})
      ON CONFLICT (workspace_id) DO UPDATE
      SET name = excluded.name, client_id = excluded.client_id,
        encrypted_client_secret = excluded.encrypted_client_secret`);
    await appendAuditEvent(context, transaction, { action: 'sign_on.saved', issuer });
  });
  return getSignOnSettings(context);
}

export async function deleteSignOnProvider(context: MemberContext): Promise<EmptyOutput> {
  await context.database.runTransaction((transaction) => deleteProviderRow(context, transaction));
  return {};
}

/** Takes the issuer as the provider spells it. A stored secret is never sent to another issuer. */
async function resolveClientSettings(context: MemberContext, input: ClientSettings): Promise<ClientSettings> {
  const { workspaceId } = context.member;
  await context.rateLimiter.consumeAttempt(PROVIDER_CHECKS, workspaceId);
  const provider = await discoverProvider(context.outbound, input).catch((error: unknown) => {
    throw createFieldError('issuer', describeDiscoveryFailure(error));
  });
  const { issuer } = provider.serverMetadata();

  const storedProvider = await findProvider(context, { workspaceId });
  const isSameClient = storedProvider?.issuer === issuer && storedProvider.clientId === input.clientId;
  const clientSecret = input.clientSecret || (isSameClient ? storedProvider.clientSecret : '');
  return { issuer, clientId: input.clientId, clientSecret };
}

/** The deletion cascades to the provider's identities, tickets and sessions. */
async function deleteProviderRow(context: MemberContext, transaction: Transaction): Promise<void> {
  const { member, realtime } = context;
  const sessionIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM sessions WHERE sign_on_workspace_id = ${member.workspaceId}`);
  const provider = await transaction.queryOptionalRow<{ issuer: string }>(sql`
    DELETE FROM sign_on_providers WHERE workspace_id = ${member.workspaceId} RETURNING issuer`);
  if (provider) await appendAuditEvent(context, transaction, { action: 'sign_on.deleted', issuer: provider.issuer });
  for (const sessionId of sessionIds) transaction.onCommit(() => realtime.disconnectSession(sessionId));
}
