import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { decryptValue, type EncryptionScope, encryptValue } from '#infrastructure/encryption';

import { createAuthorityCredential, type Credential } from './certificates';

interface AuthorityRow {
  certificate: Buffer;
  encryptedPrivateKey: Buffer;
}

/** Returns the workspace's certificate authority, which is created on first use. */
export async function loadCertificateAuthority(context: ServiceContext, workspaceId: string): Promise<Credential> {
  const { certificate, encryptedPrivateKey } =
    (await findAuthority(context.database, workspaceId)) ?? (await createAuthority(context, workspaceId));
  const scope = getEncryptionScope(workspaceId);
  return { certificate, privateKey: decryptValue(context.configuration.SECRET_KEY, scope, encryptedPrivateKey) };
}

export async function findAuthorityCertificate(database: Queryable, workspaceId: string): Promise<Buffer | undefined> {
  return (await findAuthority(database, workspaceId))?.certificate;
}

function findAuthority(database: Queryable, workspaceId: string): Promise<AuthorityRow | undefined> {
  return database.queryOptionalRow<AuthorityRow>(sql`
    SELECT certificate, encrypted_private_key FROM certificate_authorities WHERE workspace_id = ${workspaceId}`);
}

async function createAuthority(context: ServiceContext, workspaceId: string): Promise<AuthorityRow> {
  const { clock, configuration, database } = context;
  const { name, country } = await database.queryRow<{ name: string; country: string }>(
    sql`SELECT name, country FROM workspaces WHERE id = ${workspaceId}`,
  );
  const createdAt = clock.getCurrentTime();
  // Validators find an issuer by name, and two workspaces can have the same one.
  const subject = { commonName: `Paraph signing authority ${workspaceId.slice(0, 8)}`, organization: name, country };
  const { certificate, privateKey } = await createAuthorityCredential(subject, createdAt);
  const encryptedPrivateKey = encryptValue(configuration.SECRET_KEY, getEncryptionScope(workspaceId), privateKey);

  // The update changes nothing; it makes RETURNING yield the row of a concurrent insert.
  return database.queryRow<AuthorityRow>(sql`
    INSERT INTO certificate_authorities (workspace_id, certificate, encrypted_private_key, created_at)
    VALUES (${workspaceId}, ${Buffer.from(certificate)}, ${encryptedPrivateKey}, ${createdAt})
    ON CONFLICT (workspace_id) DO UPDATE SET created_at = certificate_authorities.created_at
    RETURNING certificate, encrypted_private_key`);
}

function getEncryptionScope(workspaceId: string): EncryptionScope {
  return { purpose: 'certificate-authority', recordId: workspaceId };
}
