import type { ExtractedText } from '#features/attachments/attachment-text';
import { isResourceLimitError } from '#infrastructure/file-processing/file-operation';
import type { FileProcessor } from '#infrastructure/file-processing/file-processor';
import type { UnreadableFile } from '#infrastructure/file-processing/file-results';

import { derivePolicyOperation } from './operations';
import type { DerivedPolicy } from './rules/derive-policy';

export async function parsePolicyText(
  fileProcessor: FileProcessor,
  text: ExtractedText,
): Promise<({ status: 'ready' } & DerivedPolicy) | UnreadableFile> {
  if (text.status === 'unreadable') return text;
  try {
    const policy = await fileProcessor.runOperation(derivePolicyOperation, text.pages);
    return { ...policy, status: 'ready', isTruncated: policy.isTruncated || text.isTruncated };
  } catch (error) {
    if (!isResourceLimitError(error)) throw error;
    return { status: 'unreadable', cause: 'too_large' };
  }
}
