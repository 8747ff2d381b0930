import { ApiError, NetworkError, UnexpectedResponseError } from '@paraph/api-schema';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createMessage, createPage, MEMBER_ID } from './fixtures';
import { flushPromises, TestDevice } from './test-device';
import { createAttachment, createLocalFile } from '../../../../dev/device-fakes/fake-files';

const REJECTION = new ApiError('conflict', 'This person has left.');
const EXPIRED_UPLOAD = new ApiError('not_found', 'Attach the file again.', { attachmentIds: 'Attach the file again.' });

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  await device.loadPage(createPage([]));
});

async function advanceTime(durationMs: number): Promise<void> {
  device.clock.advanceTime(durationMs);
  await flushPromises();
}

function getFirstKey(): string {
  return device.getState().outbox[0]?.idempotencyKey ?? '';
}

describe('text', () => {
  it('sends in another conversation while one waits for its acknowledgement', async () => {
    await device.enqueueMessage('A');
    await device.enqueueMessage('B');
    await device.enqueueMessage('C', [], { conversationId: 'conversation-2' });

    expect(device.requests).toMatchObject([{ parameters: [{ text: 'A' }] }, { parameters: [{ text: 'C' }] }]);
  });

  it.each([
    ['a timeout', new NetworkError()],
    ['a captive portal', new UnexpectedResponseError()],
    ['401', new ApiError('unauthenticated', 'Sign in again.')],
    ['429', new ApiError('rate_limited', 'Slow down.')],
    ['503', new ApiError('service_unavailable', 'Try again.')],
  ])('retries after %s', async (_name, error) => {
    await device.enqueueMessage('A');
    await device.takeRequest('sendMessage').reject(error);
    await advanceTime(1000);

    expect(device.takeRequest('sendMessage').parameters).toMatchObject([{ text: 'A' }]);
  });

  it('doubles the retry delay up to 30 seconds', async () => {
    await device.restartApp();
    await device.enqueueMessage('A');
    const startTimer = vi.spyOn(device.clock, 'startTimer');
    for (const delayMs of [0, 1000, 2000, 4000, 8000, 16_000]) {
      await advanceTime(delayMs);
      await device.takeRequest('sendMessage').reject();
    }

    expect(startTimer.mock.calls.map(([, delayMs]) => delayMs)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000]);
  });

  it('clears an entry when its event arrives before the acknowledgement', async () => {
    await device.enqueueMessage('A');
    await device.receiveMessage(createMessage(1, { authorId: MEMBER_ID, idempotencyKey: getFirstKey() }));

    expect(device.getState().outbox).toEqual([]);
  });

  it('keeps an entry when another author uses the same idempotencyKey', async () => {
    await device.enqueueMessage('A');
    await device.receiveMessage(createMessage(1, { idempotencyKey: getFirstKey() }));

    expect(device.getState().outbox).toHaveLength(1);
  });

  it('keeps the order across a restart', async () => {
    for (const text of ['A', 'B', 'C', 'D']) await device.enqueueMessage(text);
    await device.restartApp();

    expect(device.getState().outbox.map(({ text }) => text)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('restores the other entries when one row cannot be read', async () => {
    await device.enqueueMessage('A');
    await device.deviceStorage.setItem('data:workspace-1:outbox/truncated', '{"version":1,');

    await device.restartApp();

    expect(device.getState().outbox).toMatchObject([{ text: 'A' }]);
  });

  it('neither shows nor sends a queued message in another workspace', async () => {
    await device.enqueueMessage('A');
    await device.takeRequest('sendMessage').reject();
    await device.restartApp('workspace-2');
    await advanceTime(30_000);

    expect(device.getState().outbox).toEqual([]);
    expect(device.requests).toEqual([]);
  });

  it('keeps a message that another site answers with JSON', async () => {
    await device.enqueueMessage('A');

    await device.takeRequest('sendMessage').resolve({ status: 'ok' } as never);

    expect(device.getState().outbox).toMatchObject([{ text: 'A', errorMessage: null }]);
  });

  it('sends a queued message on return to its workspace', async () => {
    await device.enqueueMessage('A');
    await device.restartApp('workspace-2');
    await device.restartApp('workspace-1');

    expect(device.takeRequest('sendMessage').parameters).toMatchObject([{ text: 'A' }]);
  });
});

describe('a rejected message', () => {
  beforeEach(async () => {
    await device.enqueueMessage('A');
    await device.takeRequest('sendMessage').reject(REJECTION);
  });

  it('keeps its reason across a restart and is not sent again', async () => {
    await device.restartApp();

    expect(device.getState().outbox).toMatchObject([{ errorMessage: 'This person has left.' }]);
    expect(device.requests).toEqual([]);
  });

  it('is sent again by retryEntry', async () => {
    device.engine.outbox.retryEntry(getFirstKey());
    await flushPromises();

    expect(device.takeRequest('sendMessage').parameters).toMatchObject([{ text: 'A' }]);
  });

  it('is deleted from storage by removeEntry', async () => {
    device.engine.outbox.removeEntry(getFirstKey());
    await device.restartApp();

    expect(device.getState().outbox).toEqual([]);
  });
});

describe('files', () => {
  const files = [createLocalFile({ sizeBytes: 100 }), createLocalFile({ fileName: 'Annex.pdf', sizeBytes: 300 })];

  async function uploadBothFiles(): Promise<void> {
    await device.takeRequest('uploadFile').resolve(createAttachment());
    await device.takeRequest('uploadFile').resolve(createAttachment());
  }

  beforeEach(() => device.enqueueMessage('', files));

  it('weights the progress by file size', async () => {
    await device.takeRequest('uploadFile').resolve(createAttachment());
    device.takeRequest('uploadFile').parameters[1].onProgress?.(1 / 3);

    expect(device.getState().uploadProgress[getFirstKey()]).toBe(0.5);
  });

  it('resumes with the first file that was not uploaded before a restart', async () => {
    await device.takeRequest('uploadFile').resolve(createAttachment());
    await device.restartApp();

    expect(device.takeRequest('uploadFile').parameters[0].fileName).toBe('Annex.pdf');
  });

  it('records no upload that another site answers with JSON', async () => {
    await device.takeRequest('uploadFile').resolve({ status: 'ok' } as never);

    expect(device.getState().outbox).toMatchObject([{ attachmentIds: [], errorMessage: null }]);
  });

  it('aborts the upload of a removed entry', () => {
    device.engine.outbox.removeEntry(getFirstKey());

    expect(device.takeRequest('uploadFile').parameters[1].signal?.aborted).toBe(true);
  });

  it('sends nothing when the entry was removed as its last upload finished', async () => {
    await device.takeRequest('uploadFile').resolve(createAttachment());
    device.engine.outbox.removeEntry(getFirstKey());
    await device.takeRequest('uploadFile').resolve(createAttachment());

    expect(device.requests).toEqual([]);
  });

  it('keeps the copies until the acknowledgement', async () => {
    await uploadBothFiles();
    expect(device.fileStore.files).toHaveLength(2);

    await device.takeRequest('sendMessage').resolve(createMessage(1));
    expect(device.fileStore.files).toEqual([]);
  });

  it('uploads again when an earlier upload has expired', async () => {
    await uploadBothFiles();
    await device.restartApp();
    await device.takeRequest('sendMessage').reject(EXPIRED_UPLOAD);

    expect(device.takeRequest('uploadFile').parameters[0].fileName).toBe('Contract.pdf');
  });

  it('does not loop when the server rejects a new upload as expired', async () => {
    await uploadBothFiles();
    await device.takeRequest('sendMessage').reject(EXPIRED_UPLOAD);

    expect(device.getState().outbox).toMatchObject([{ errorMessage: 'Attach the file again.' }]);
  });

  it('names a file that no longer exists', async () => {
    device.fileStore.files = [];
    await device.restartApp();

    expect(device.getState().outbox[0]?.errorMessage).toBe('Contract.pdf is no longer on this phone. Attach it again.');
  });
});
