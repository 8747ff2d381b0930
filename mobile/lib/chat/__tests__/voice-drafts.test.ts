import { beforeEach, expect, it, vi } from 'vitest';

import { ADDRESS } from './fixtures';
import { TestDevice } from './test-device';
import { createLocalFile } from '../../../../dev/device-fakes/fake-files';

const CLIP = { file: createLocalFile({ fileName: 'Voice.m4a' }), durationSec: 40, waveform: [1, 2] };

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  await device.engine.voiceDrafts.saveClip(ADDRESS, CLIP);
});

it('restores a clip from its copy after a restart', async () => {
  await device.restartApp();

  expect(await device.engine.voiceDrafts.takeRestoredClip(ADDRESS)).toMatchObject({
    file: { uri: 'file:///documents/workspace-1/file-1' },
    durationSec: 40,
    waveform: [1, 2],
  });
});

it('offers a restored clip in no other composer', async () => {
  await device.restartApp();

  expect(await device.engine.voiceDrafts.takeRestoredClip({ ...ADDRESS, parentId: 'root' })).toBeUndefined();
});

it('hands the copy over to the outbox', async () => {
  await device.engine.sendVoiceClip(ADDRESS, CLIP);

  expect(device.getState().outbox).toMatchObject([{ files: [{ fileId: 'file-1' }], voice: { durationSec: 40 } }]);
});

it('deletes the copy of a discarded clip', async () => {
  await device.engine.voiceDrafts.deleteClip(CLIP);

  expect(device.fileStore.files).toEqual([]);
});

it('keeps a clip whose composer closes with its workspace', async () => {
  device.engine.stop();

  await device.engine.voiceDrafts.deleteClip(CLIP);

  expect(device.fileStore.files).toHaveLength(1);
});

it('copies the clip again after a failed attempt', async () => {
  const clip = { ...CLIP, durationSec: 5 };
  vi.spyOn(device.fileStore, 'saveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(device.engine.sendVoiceClip(ADDRESS, clip)).rejects.toThrow('ENOSPC');

  await device.engine.sendVoiceClip(ADDRESS, clip);

  expect(device.getState().outbox).toMatchObject([{ voice: { durationSec: 5 } }]);
});
