import { ApiError, type Input, type VersionChanges } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { assertDocumentVisible } from '../document-access';

export async function getVersionChanges(
  { database, member }: MemberContext,
  { documentId, versionNumber }: Input<'getVersionChanges'>,
): Promise<VersionChanges> {
  await assertDocumentVisible(database, member.id, documentId);
  if (versionNumber === 1) throw new ApiError('not_found', 'The first version has nothing to be compared with.');

  const version = await database.queryOptionalRow<{ changes: VersionChanges | null }>(sql`
    SELECT changes FROM document_versions WHERE document_id = ${documentId} AND number = ${versionNumber}`);
  if (!version) throw new ApiError('not_found', `This document has no version ${versionNumber}.`);
  return version.changes ?? { status: 'processing' };
}
