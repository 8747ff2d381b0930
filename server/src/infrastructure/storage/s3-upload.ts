import type { CompletedPart, S3 } from '@aws-sdk/client-s3';

import type { ObjectContent } from './file-storage';

/** The smallest part that S3 accepts. */
const PART_BYTES = 5 * 1024 * 1024;

/** Holds one part in memory. The SDK's own `Upload` copies each part, which cost 23 MB of RSS for each upload. */
export async function uploadObject(
  client: S3,
  target: { Bucket: string; Key: string },
  content: ObjectContent,
): Promise<void> {
  const completedParts: CompletedPart[] = [];
  let uploadId: string | undefined;
  try {
    for await (const part of splitIntoParts(content)) {
      if (!uploadId && part.length < PART_BYTES) {
        await client.putObject({ ...target, Body: part });
        return;
      }
      uploadId ??= (await client.createMultipartUpload(target)).UploadId;
      const partNumber = completedParts.length + 1;
      const { ETag } = await client.uploadPart({ ...target, UploadId: uploadId, PartNumber: partNumber, Body: part });
      completedParts.push({ ETag, PartNumber: partNumber });
    }
    await client.completeMultipartUpload({ ...target, UploadId: uploadId, MultipartUpload: { Parts: completedParts } });
  } catch (error) {
    if (uploadId) await client.abortMultipartUpload({ ...target, UploadId: uploadId });
    throw error;
  }
}

/** Yields at least one part, and only the last is shorter than PART_BYTES. Each part overwrites the one before. */
async function* splitIntoParts(content: ObjectContent): AsyncGenerator<Buffer> {
  const partBuffer = Buffer.alloc(PART_BYTES);
  let partLength = 0;
  for await (const chunk of content) {
    let offset = 0;
    while (offset < chunk.length) {
      if (partLength === PART_BYTES) {
        yield partBuffer;
        partLength = 0;
      }
      const bytes = chunk.subarray(offset, offset + PART_BYTES - partLength);
      partBuffer.set(bytes, partLength);
      partLength += bytes.length;
      offset += bytes.length;
    }
  }
  yield partBuffer.subarray(0, partLength);
}
