import { signOnCallbackEndpoint } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import { decryptValue, type EncryptionScope } from '#infrastructure/encryption';

import type { ClientSettings } from './openid-provider';

interface StoredProvider extends ClientSettings {
  workspaceId: string;
}

export function getSecretScope(workspaceId: string): EncryptionScope {
  return { purpose: 'sign-on-client-secret', recordId: workspaceId };
}

/**
 * Each workspace has its own redirect URI. With a shared one, a hostile provider could forward the user to another
 * workspace's provider and then be sent the resulting code (the mix-up attack of RFC 9700, section 4.4).
 */
export function buildCallbackUrl({ configuration }: ServiceContext, workspaceId: string): string {
  return configuration.PUBLIC_URL + signOnCallbackEndpoint.path.replace(':workspaceId', workspaceId);
}

export async function findProvider(
  { configuration, database }: ServiceContext,
  key: { name: string } | { workspaceId: string },
): Promise<StoredProvider | undefined> {
  const row = await database.queryOptionalRow<Omit<StoredProvider, 'clientSecret'> & { encryptedSecret: Buffer }>(sql`
    SELECT workspace_id, issuer, client_id, encrypted_client_secret AS encrypted_secret FROM sign_on_providers
    WHERE ${'name' in key ? sql`name = ${key.name}` : sql`workspace_id = ${key.workspaceId}`}`);
  if (!row) return undefined;
  const { encryptedSecret, ...provider } = row;
  const clientSecret = decryptValue(configuration.SECRET_KEY, getSecretScope(row.workspaceId), encryptedSecret);
  return { ...provider, clientSecret: clientSecret.toString() };
}
