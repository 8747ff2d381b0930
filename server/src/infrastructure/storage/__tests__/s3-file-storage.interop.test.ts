import { randomBytes } from 'node:crypto';

import { attachmentEndpoints } from '@paraph/api-schema';
import { addMember, createWorkspace, fetchEndpoint, uploadFile } from '@paraph/dev/api-actors';
import { createGroup, createVoiceMessage, sendFile } from '@paraph/dev/chat-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { startS3Server } from '@paraph/dev/testing/s3-server';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { afterAll, afterEach, expect, it } from 'vitest';

import { readObjectBytes } from '../file-storage';

const PART_BYTES = 5 * 1024 * 1024;

const s3Server = await startS3Server();
afterAll(() => s3Server.stop());
const server = await startTestServer({ environment: s3Server.environment });
const { DATABASE_URL } = server.services.configuration;
const secondServer = await startTestServer({ environment: { ...s3Server.environment, DATABASE_URL } });
const unauthorizedServer = await startTestServer({
  environment: { ...s3Server.environment, S3_SECRET_ACCESS_KEY: 'wrong' },
});
const { fileStorage } = server.services;
const content = [Buffer.from('0123'), Buffer.from('456789')];

afterEach(() => fileStorage.deleteObjects('test'));

it.each([0, 1, PART_BYTES, PART_BYTES + 1, 2 * PART_BYTES])(
  'returns an object of %i bytes unchanged',
  async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);

    await fileStorage.writeObject('test/a/original', [bytes.subarray(0, 1000), bytes.subarray(1000)]);

    expect(bytes.equals(await readObjectBytes(fileStorage, 'test/a/original'))).toBe(true);
  },
);

it('reads an inclusive byte range', async () => {
  await fileStorage.writeObject('test/a/original', content);

  const bytes = await readObjectBytes(fileStorage, 'test/a/original', { start: 2, end: 5 });

  expect(bytes.toString()).toBe('2345');
});

it('leaves no part when the content fails midway', async () => {
  async function* generateFailingContent() {
    yield Buffer.alloc(PART_BYTES + 1);
    throw new Error('connection reset');
  }

  await expect(fileStorage.writeObject('test/a/original', generateFailingContent())).rejects.toThrow(
    'connection reset',
  );

  expect(await s3Server.listKeys('test/')).toEqual([]);
});

it('deletes only the objects under the prefix', async () => {
  await fileStorage.writeObject('test/a/original', content);
  await fileStorage.writeObject('test/ab/original', content);

  await fileStorage.deleteObjects('test/a');

  expect(await s3Server.listKeys('test/')).toEqual(['test/ab/original']);
});

it('aborts only the incomplete uploads under the prefix', async () => {
  await s3Server.startIncompleteUpload('test/a/original');
  await s3Server.startIncompleteUpload('test/ab/original');

  await fileStorage.deleteObjects('test/a');

  expect(await s3Server.listKeys('test/')).toEqual(['test/ab/original']);
});

it('distinguishes a stored object from a missing one', async () => {
  await fileStorage.writeObject('test/a/original', content);

  expect([await fileStorage.hasObject('test/a/original'), await fileStorage.hasObject('test/a/missing')]).toEqual([
    true,
    false,
  ]);
});

it('rejects a missing object before returning a stream', async () => {
  await expect(fileStorage.readObject('test/a/missing')).rejects.toMatchObject({ name: 'NoSuchKey' });
});

it('serves a range of a file that was uploaded to another server', async () => {
  const sender = await createWorkspace(server);
  const recipient = await addMember(secondServer, sender);
  const { attachments } = await sendFile(sender, await createGroup(sender, [recipient]), createVoiceMessage(1));

  const input = { attachmentId: attachments[0].id };
  const response = await fetchEndpoint(recipient, attachmentEndpoints.downloadAttachment, input, {
    Range: 'bytes=8-11',
  });

  expect([response.status, await response.text()]).toEqual([206, 'WAVE']);
});

it('answers an upload with 503 when the store rejects the credentials', async () => {
  const admin = await createWorkspace(unauthorizedServer);

  await expect(uploadFile(admin, 'memo.wav', createWav())).rejects.toMatchObject({ status: 503 });
});
