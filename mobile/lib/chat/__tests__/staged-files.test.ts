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

it('deletes the copy of a removed file', async () => {
  device.engine.stagedFiles.removeFile(device.address, CONTRACT);
  await flushPromises();

  expect(device.fileStore.files).toMatchObject([{ fileName: 'Annex.pdf' }]);
});

it('empties the composer at the tap on Send', () => {
  void device.engine.sendDraft(device.address);

  expect(listFileNames()).toEqual([]);
});

it('sends the copies after the system has evicted the picked files', async () => {
  vi.spyOn(device.fileStore, 'saveFile').mockRejectedValue(new Error('ENOENT'));

  await device.engine.sendDraft(device.address);

  expect(device.getState().outbox).toMatchObject([{ files: [{ fileId: 'file-1' }, { fileId: 'file-2' }] }]);
});

it('attaches the files again when they could not be queued', async () => {
  vi.spyOn(device.deviceStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expect(device.engine.sendDraft(device.address)).rejects.toThrow('ENOSPC');

  expect(listFileNames()).toEqual(['Contract.pdf', 'Annex.pdf']);
});

it('detaches a file that could not be copied', async () => {
  vi.spyOn(device.fileStore, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(device.engine.stagedFiles.addFiles(device.address, [SCAN])).rejects.toThrow('ENOSPC');

  expect(listFileNames()).toEqual(['Contract.pdf', 'Annex.pdf']);
});

describe('a file that is still being copied', () => {
  let finishCopy: () => void;
  let failCopy: (error: Error) => void;

  beforeEach(async () => {
    const { saveFile } = device.fileStore;
    const copyDelay = new Promise<void>((resolve, reject) => ([finishCopy, failCopy] = [resolve, reject]));
    vi.spyOn(device.fileStore, 'saveFile').mockImplementation((scopeId, file) =>
      copyDelay.then(() => saveFile(scopeId, file)),
    );
    device.engine.stagedFiles.addFiles(device.address, [SCAN]).catch(() => undefined);
    device.engine.drafts.setText(device.address, 'First');
    await flushPromises();
  });

  it('is sent with the message', async () => {
    const sending = device.engine.sendDraft(device.address);

    finishCopy();
    await sending;

    expect(device.getState().outbox[0]?.files.at(-1)?.fileName).toBe('Scan.pdf');
  });

  it('is not overtaken by a later message', async () => {
    void device.engine.sendDraft(device.address);
    const laterSending = device.enqueueMessage('Second');
    await flushPromises();

    finishCopy();
    await laterSending;

    expect(device.getState().outbox).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('leaves no copy after it was removed', async () => {
    device.engine.stagedFiles.removeFile(device.address, SCAN);

    finishCopy();
    await flushPromises();

    expect(device.fileStore.files).toHaveLength(2);
  });

  it('returns the text and the other files to the composer when its copy fails', async () => {
    const sending = device.engine.sendDraft(device.address);

    failCopy(new Error('ENOENT'));

    await expect(sending).rejects.toThrow('ENOENT');
    expect(device.engine.drafts.getTrimmedText(device.address)).toBe('First');
    expect(listFileNames()).toEqual(['Contract.pdf', 'Annex.pdf']);
  });
});
