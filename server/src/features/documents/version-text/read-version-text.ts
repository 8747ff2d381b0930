import {
  ApiError,
  type Input,
  MAX_TEXT_PREVIEW_LENGTH,
  UNREADABLE_FILE_MESSAGES,
  type VersionChanges,
  type VersionText,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { getAttachmentText } from '#features/attachments/attachment-text';
import type { MemberContext, ServiceContext } from '#infrastructure/context';

import { createDocumentNotFoundError } from '../document-access';

export type VersionKey = Input<'getVersionText'>;

export async function getVersionText(context: MemberContext, key: VersionKey): Promise<VersionText> {
  const { isTextExtracted } = await requireVisibleVersion(context, key);
  if (!isTextExtracted) return { status: 'processing' };

  const versionText = await extractVersionText(context, key);
  if (versionText.status !== 'ready' || versionText.text.length <= MAX_TEXT_PREVIEW_LENGTH) return versionText;
  return { status: 'ready', text: versionText.text.slice(0, MAX_TEXT_PREVIEW_LENGTH), isTruncated: true };
}

export async function getVersionChanges(context: MemberContext, key: VersionKey): Promise<VersionChanges> {
  const { changes } = await requireVisibleVersion(context, key);
  if (key.versionNumber === 1) throw new ApiError('not_found', 'The first version has nothing to be compared with.');
  return changes ?? { status: 'processing' };
}

/** Checks no access. The first call for a scan can take minutes; later calls read the stored text. */
export async function extractVersionText(
  context: ServiceContext,
  { documentId, versionNumber }: VersionKey,
): Promise<Exclude<VersionText, { status: 'processing' }>> {
  const { attachmentId } = await context.database.queryRow<{ attachmentId: string }>(sql`
    SELECT attachment_id FROM document_versions WHERE document_id = ${documentId} AND number = ${versionNumber}`);
  const extractedText = await getAttachmentText(context, attachmentId);
  if (extractedText.status === 'unreadable') {
    return { status: 'unavailable', reason: UNREADABLE_FILE_MESSAGES[extractedText.cause] };
  }
  return { status: 'ready', text: extractedText.pages.join('\n\n'), isTruncated: extractedText.isTruncated };
}

interface VersionAnalysis {
  isTextExtracted: boolean;
  changes: VersionChanges | null;
}

async function requireVisibleVersion(
  { database, member }: MemberContext,
  { documentId, versionNumber }: VersionKey,
): Promise<VersionAnalysis> {
  const version = await database.queryOptionalRow<VersionAnalysis>(sql`
    SELECT is_text_extracted, changes FROM document_versions
    WHERE document_id = ${documentId} AND number = ${versionNumber} AND EXISTS (
      SELECT FROM visible_document_versions
      WHERE viewer_id = ${member.id} AND document_id = ${documentId} AND version_number = ${versionNumber})`);
  if (!version) throw createDocumentNotFoundError();
  return version;
}
