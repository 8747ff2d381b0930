import { expect, it } from 'vitest';

import { AndroidStorage } from '@/lib/chat/__tests__/android-storage';
import { createKeyValueStore } from '@/lib/storage/key-value-store';

import { createFakeFilePicker, createLocalFile } from '../../../../dev/device-fakes/fake-files';
import { createScopedFilePicker } from '../scoped-file-picker';

const PHOTO = createLocalFile({ fileName: 'Site.jpg', mimeType: 'image/jpeg' });

/** Android ends the app while the camera of `member-1` is open. */
async function interruptCamera() {
  const filePicker = createFakeFilePicker();
  const storage = createKeyValueStore(new AndroidStorage(), 'device');
  const openPicker = (scopeId: string) => createScopedFilePicker(filePicker, storage, scopeId);
  await openPicker('member-1').pickFiles('camera', { maxFileCount: 1 });
  filePicker.recoveredPhotos.push(PHOTO);
  return openPicker;
}

it('returns no photo to another scope', async () => {
  const openPicker = await interruptCamera();

  expect(await openPicker('member-2').takeRecoveredPhotos()).toEqual([]);
});

it('keeps the photo for its scope after another one has asked', async () => {
  const openPicker = await interruptCamera();
  await openPicker('member-2').takeRecoveredPhotos();

  expect(await openPicker('member-1').takeRecoveredPhotos()).toEqual([PHOTO]);
});

it('returns no photo to another scope that has opened the camera since', async () => {
  const openPicker = await interruptCamera();
  await openPicker('member-2').pickFiles('camera', { maxFileCount: 1 });

  expect(await openPicker('member-2').takeRecoveredPhotos()).toEqual([]);
});
