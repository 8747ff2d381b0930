import { idSchema, type VersionChanges } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { publishDocumentChange } from '../document-events';
import { indexVersionContent } from '../search-index';
import { buildSearchVectorOperation, compareTextsOperation } from './operations';
import { extractVersionText, type VersionKey } from './read-version-text';

export const analyzeVersionJob = defineJob({
  name: 'analyze-document-version',
  payloadSchema: z.object({ documentId: idSchema, versionNumber: z.int() }),
});

/** Extracts the text of a new version, indexes it for search and compares it with the version before. */
export async function analyzeVersion(context: ServiceContext, key: VersionKey): Promise<void> {
  const { documentId, versionNumber } = key;
  const versionText = await extractVersionText(context, key);
  const contentVector =
    versionText.status === 'ready'
      ? await context.fileProcessor.runOperation(buildSearchVectorOperation, versionText.text)
      : '';
  const changes = versionNumber > 1 ? await compareWithPreviousVersion(context, key) : null;

  await context.database.runTransaction(async (transaction) => {
    await indexVersionContent(transaction, documentId, versionNumber, contentVector);
    await transaction.executeStatement(sql`
      UPDATE document_versions SET is_text_extracted = true, changes = ${changes}
      WHERE document_id = ${documentId} AND number = ${versionNumber}`);
    await publishDocumentChange(context, transaction, documentId);
  });
}

async function compareWithPreviousVersion(context: ServiceContext, key: VersionKey): Promise<VersionChanges> {
  const texts: string[] = [];
  let isTextTruncated = false;
  for (const versionNumber of [key.versionNumber - 1, key.versionNumber]) {
    const versionText = await extractVersionText(context, { ...key, versionNumber });
    if (versionText.status === 'unavailable') {
      return { status: 'unavailable', reason: `Version ${versionNumber} can’t be compared. ${versionText.reason}` };
    }
    texts.push(versionText.text);
    isTextTruncated ||= versionText.isTruncated;
  }

  const [previousText = '', text = ''] = texts;
  const changes = await context.fileProcessor.runOperation(compareTextsOperation, { previousText, text });
  return changes.status === 'ready' && isTextTruncated ? { ...changes, isTruncated: true } : changes;
}
