import { idSchema, type Input, UNREADABLE_FILE_MESSAGES, type VersionChanges } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { getAttachmentText } from '#features/attachments/attachment-text';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { publishDocumentChange } from '../document-events';
import { indexVersionContent } from '../search-index';
import { buildSearchVectorOperation, compareTextsOperation } from './operations';

type VersionKey = Input<'getVersionChanges'>;

export const analyzeVersionJob = defineJob({
  name: 'analyze-document-version',
  payloadSchema: z.object({ documentId: idSchema, versionNumber: z.int() }),
  workerGroup: 'extraction',
});

/** Extracts the text of a new version, indexes it for search and compares it with the version before. */
export async function analyzeVersion(context: ServiceContext, key: VersionKey): Promise<void> {
  const { documentId, versionNumber } = key;
  const versionText = await extractVersionText(context, key);
  const contentVector =
    versionText.status !== 'unreadable'
      ? await context.fileProcessor.runOperation(buildSearchVectorOperation, versionText.pages.join('\n'))
      : '';
  const changes = versionNumber > 1 ? await compareWithPreviousVersion(context, key) : null;

  await context.database.runTransaction(async (transaction) => {
    await indexVersionContent(transaction, documentId, versionNumber, contentVector);
    await transaction.executeStatement(sql`
      UPDATE document_versions SET changes = ${changes}
      WHERE document_id = ${documentId} AND number = ${versionNumber}`);
    await publishDocumentChange(context, transaction, documentId);
  });
}

async function extractVersionText(
  context: ServiceContext,
  { documentId, versionNumber }: VersionKey,
): ReturnType<typeof getAttachmentText> {
  const { attachmentId } = await context.database.queryRow<{ attachmentId: string }>(sql`
    SELECT attachment_id FROM document_versions WHERE document_id = ${documentId} AND number = ${versionNumber}`);
  return getAttachmentText(context, attachmentId);
}

async function compareWithPreviousVersion(context: ServiceContext, key: VersionKey): Promise<VersionChanges> {
  const texts: string[] = [];
  let isTextTruncated = false;
  for (const versionNumber of [key.versionNumber - 1, key.versionNumber]) {
    const versionText = await extractVersionText(context, { ...key, versionNumber });
    if (versionText.status === 'unreadable') {
      const cause = UNREADABLE_FILE_MESSAGES[versionText.cause];
      return { status: 'unavailable', reason: `Version ${versionNumber} can’t be compared. ${cause}` };
    }
    texts.push(versionText.pages.join('\n'));
    isTextTruncated ||= versionText.isTruncated;
  }

  const [previousText = '', text = ''] = texts;
  const changes = await context.fileProcessor.runOperation(compareTextsOperation, { previousText, text });
  return changes.status === 'ready' && isTextTruncated ? { ...changes, isTruncated: true } : changes;
}
