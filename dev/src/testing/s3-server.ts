import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';

import { buildLoopbackUrl, findFreePort, LOOPBACK_HOST } from '../network';
import { startProgram } from './program';

const BUCKET = { Bucket: 'paraph' };
const CREDENTIALS = { accessKeyId: 'paraph-test', secretAccessKey: 'paraph-test-secret' };
const START_TIMEOUT_MS = 60_000;
const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

export interface S3Server {
  /** The `S3_*` variables for an empty bucket. */
  environment: Record<string, string>;
  /** Includes the keys of incomplete multipart uploads. */
  listKeys(prefix?: string): Promise<string[]>;
  /** Leaves what a killed process leaves: a multipart upload that is neither completed nor aborted. */
  startIncompleteUpload(key: string): Promise<void>;
  stop(): Promise<void>;
}

/** Starts SeaweedFS, the `weed` on PATH, on free loopback ports. */
export async function startS3Server(): Promise<S3Server> {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-s3-'));
  const port = await findFreePort();
  const portArguments = await Promise.all(INTERNAL_PORT_FLAGS.map(async (flag) => `-${flag}=${await findFreePort()}`));
  const commandArguments = [
    'server',
    '-s3',
    `-ip=${LOOPBACK_HOST}`,
    `-dir=${directory}`,
    `-s3.port=${port}`,
    ...portArguments,
    '-s3.port.iceberg=0',
    '-master.volumeSizeLimitMB=1024',
    '-volume.max=32',
  ];
  const program = await startProgram('weed', commandArguments, {
    cwd: directory,
    env: { AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId, AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
    readyText: 'Start Seaweed S3 API Server',
  });
  const endpoint = buildLoopbackUrl(port);
  const client = new S3({ endpoint, region: 'us-east-1', forcePathStyle: true, credentials: CREDENTIALS });
  await vi.waitFor(() => client.createBucket(BUCKET), START_TIMEOUT_MS);

  return {
    environment: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET.Bucket,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
    async listKeys(prefix) {
      const { Contents = [] } = await client.listObjectsV2({ ...BUCKET, Prefix: prefix });
      const { Uploads = [] } = await client.listMultipartUploads({ ...BUCKET, Prefix: prefix });
      return [...Contents, ...Uploads].flatMap(({ Key }) => Key ?? []);
    },
    async startIncompleteUpload(key) {
      await client.createMultipartUpload({ ...BUCKET, Key: key });
    },
    async stop() {
      await program.stop('SIGKILL');
      await rm(directory, { recursive: true });
    },
  };
}
