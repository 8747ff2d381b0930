import { beforeEach, describe, expect, it, vi } from 'vitest';

import { flushPromises, TestDevice } from './test-device';
import { createLocalFile } from '../../../../dev/device-fakes/fake-files';

const CONTRACT = createLocalFile({ fileName: 'Contract.pdf' });
const ANNEX = createLocalFile({ fileName: 'Annex.pdf' });
const SCAN = createLocalFile({ fileName: 'Scan.pdf' });

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  await device.engine.stagedFiles.addFiles(device.address, [CONTRACT, ANNEX]);
});

function listFileNames(): string[] {
  return device.engine.stagedFiles.getFiles(device.address).map(({ localFile }) => localFile.fileName);
}

it('restores the files, in order, from their copies after a restart', async () => {
  await device.restartApp();

  expect(device.engine.stagedFiles.getFiles(device.address)).toMatchObject([
    { localFile: { fileName: 'Contract.pdf', uri: 'file:///documents/workspace-1/file-1' } },
    { localFile: { fileName: 'Annex.pdf', uri: 'file:///documents/workspace-1/file-2' } },
  ]);
});

it('omits a file whose copy is missing after a restart', async () => {
  device.fileStore.files.shift();
  await device.restartApp();

  expect(listFileNames()).toEqual(['Annex.pdf']);
});

it('deletes the copy of a removed file', () => {
  device.engine.stagedFiles.removeFile(device.address, CONTRACT);

  expect(device.fileStore.files).toMatchObject([{ fileName: 'Annex.pdf' }]);
});

it('keeps the copies until the outbox has made its own', () => {
  void device.engine.stagedFiles.sendFiles(device.address, () => new Promise(() => undefined));

  expect(device.fileStore.files).toHaveLength(2);
});

it('deletes the copies of queued files', async () => {
  await device.engine.stagedFiles.sendFiles(device.address, vi.fn());

  expect(device.fileStore.files).toEqual([]);
});

it('attaches the files again when they could not be queued', async () => {
  const sending = device.engine.stagedFiles.sendFiles(device.address, () => Promise.reject(new Error('ENOSPC')));

  await expect(sending).rejects.toThrow('ENOSPC');
  expect(listFileNames()).toEqual(['Contract.pdf', 'Annex.pdf']);
});

it('detaches a file that could not be copied', async () => {
  vi.spyOn(device.fileStore, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(device.engine.stagedFiles.addFiles(device.address, [SCAN])).rejects.toThrow('ENOSPC');

  expect(listFileNames()).toEqual(['Contract.pdf', 'Annex.pdf']);
});

describe('a file that is still being copied', () => {
  let finishCopy: () => void;

  beforeEach(async () => {
    const { saveFile } = device.fileStore;
    const copyDelay = new Promise<void>((resolve) => (finishCopy = resolve));
    vi.spyOn(device.fileStore, 'saveFile').mockImplementation((scopeId, file) =>
      copyDelay.then(() => saveFile(scopeId, file)),
    );
    void device.engine.stagedFiles.addFiles(device.address, [SCAN]);
    await flushPromises();
  });

  it('is sent with the message', async () => {
    const queueFiles = vi.fn();

    await device.engine.stagedFiles.sendFiles(device.address, queueFiles);

    expect(queueFiles).toHaveBeenCalledWith([CONTRACT, ANNEX, SCAN]);
  });

  it('leaves no copy after it was sent', async () => {
    await device.engine.stagedFiles.sendFiles(device.address, vi.fn());

    finishCopy();
    await flushPromises();

    expect(device.fileStore.files).toEqual([]);
  });
});
