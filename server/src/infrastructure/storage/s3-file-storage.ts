import type { Readable } from 'node:stream';

import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import type { Configuration } from '#configuration';

import type { FileStorage } from './file-storage';
import { uploadObject } from './s3-upload';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** A download holds its socket while the client reads, so 50 slow phones would exhaust the SDK's default. */
const AGENT_OPTIONS = { keepAlive: true, maxSockets: Infinity };

export function createS3FileStorage(bucketName: string, configuration: Configuration): FileStorage {
  const client = createS3Client(configuration);

  return {
    writeObject: (key, content) => uploadObject(client, { Bucket: bucketName, Key: key }, content),
    async readObject(key, range) {
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ Bucket: bucketName, Key: key, Range: rangeHeader });
      return Body as Readable;
    },
    async hasObject(key) {
      try {
        await client.headObject({ Bucket: bucketName, Key: key });
        return true;
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },
    async deleteObjects(keyPrefix) {
      const filter = { Bucket: bucketName, Prefix: `${keyPrefix}/` };
      // DeleteObjects needs a checksum header on which S3-compatible servers disagree, so each key is one request.
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { ...filter })) {
        for (const { Key } of Contents) await client.deleteObject({ Bucket: bucketName, Key });
      }
      // A process that is killed during a write leaves its parts behind.
      const { Uploads = [] } = await client.listMultipartUploads(filter);
      for (const { Key, UploadId } of Uploads) await client.abortMultipartUpload({ Bucket: bucketName, Key, UploadId });
    },
  };
}

/** Without S3_ACCESS_KEY_ID the SDK looks for the credentials of the machine's role. */
function createS3Client({ S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }: Configuration): S3 {
  return new S3({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    forcePathStyle: S3_ENDPOINT !== undefined,
    credentials:
      S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY
        ? { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY }
        : undefined,
    // Many S3-compatible servers reject the CRC32 checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // By default the SDK has no timeout.
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}
