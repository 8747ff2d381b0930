import { NetworkError, UnexpectedResponseError } from '@paraph/api-schema';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { nativeFilePicker } from '../native-file-picker';
import { nativeFileStore } from '../native-file-store';
import { nativeFileTransfer } from '../native-file-transfer';
import { openFile } from '../native-sharing';

// expo-file-system runs its own JavaScript over the in-memory native module that it ships for jest-expo.
jest.unmock('expo-file-system');
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ android: { actionViewIntent: jest.fn() } }));

const REQUEST = {
  method: 'GET',
  url: 'https://paraph.test/attachments',
  headers: { Authorization: 'Bearer t' },
} as const;
const TARGET = { scopeId: 'user:workspace', cacheKey: 'a', fileName: '[Draft] Contract.pdf' };
const PORTAL_PAGE = '\n<!DOCTYPE html><title>Hotel Wi-Fi</title>';
const EVICTED_FILE = { uri: 'file:///mock/cache/evicted.pdf', fileName: 'Scan.pdf', mimeType: '', sizeBytes: 5 };
const EVICTED_MESSAGE = 'Scan.pdf is no longer on this phone. Attach it again.';

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write('%PDF-');
  return { uri: file.uri, fileName: 'Договор "A".pdf', mimeType: 'application/pdf', sizeBytes: 5 };
}

afterEach(async () => {
  jest.restoreAllMocks();
  await nativeFileStore.deleteScope(TARGET.scopeId);
});

describe('nativeFileStore', () => {
  it('keeps a saved file after the system clears the picked one', async () => {
    const pickedFile = createPickedFile();
    const storedFile = await nativeFileStore.saveFile(TARGET.scopeId, pickedFile);
    new File(pickedFile.uri).delete();

    const localFile = await nativeFileStore.resolveFile(storedFile);

    expect(await new File(String(localFile?.uri)).text()).toBe('%PDF-');
  });

  it('names a picked file that the system has evicted', async () => {
    await expect(nativeFileStore.saveFile(TARGET.scopeId, EVICTED_FILE)).rejects.toThrow(EVICTED_MESSAGE);
  });

  it('resolves a reference after the document directory has moved', async () => {
    const storedFile = await nativeFileStore.saveFile('scope', createPickedFile());
    const movedFile = new File(`file:///moved/outbox/scope/${storedFile.fileId}.pdf`);
    movedFile.create({ intermediates: true });
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

    expect(await nativeFileStore.resolveFile(storedFile)).toMatchObject({ uri: movedFile.uri });
  });

  it('accepts deleting a file twice', async () => {
    const storedFile = await nativeFileStore.saveFile(TARGET.scopeId, createPickedFile());

    await nativeFileStore.deleteFile(storedFile);
    await nativeFileStore.deleteFile(storedFile);

    expect(await nativeFileStore.resolveFile(storedFile)).toBeNull();
  });

  it('deletes the saved files and downloads of one scope only', async () => {
    const storedFile = await nativeFileStore.saveFile(TARGET.scopeId, createPickedFile());
    const otherFile = await nativeFileStore.saveFile('user/workspace', createPickedFile());
    const downloadUri = await nativeFileTransfer.downloadFile(REQUEST, TARGET);

    await nativeFileStore.deleteScope(TARGET.scopeId);

    expect(new File(downloadUri).exists).toBe(false);
    expect(await nativeFileStore.resolveFile(storedFile)).toBeNull();
    expect(await nativeFileStore.resolveFile(otherFile)).not.toBeNull();
  });

  it.each(['DocumentPicker', 'ImagePicker', 'ExpoAudio', 'Audio', 'downloads'])(
    'deletes the cached files in %s',
    async (directoryName) => {
      const file = new File(Paths.cache, directoryName, 'copy');
      file.create({ intermediates: true });

      await nativeFileStore.deleteCachedFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the saved files when the cached ones are deleted', async () => {
    const storedFile = await nativeFileStore.saveFile(TARGET.scopeId, createPickedFile());

    await nativeFileStore.deleteCachedFiles();

    expect(await nativeFileStore.resolveFile(storedFile)).not.toBeNull();
  });
});

describe('uploadFile', () => {
  it('sends the real file name as a multipart field', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{}', headers: {} });

    await nativeFileTransfer.uploadFile(REQUEST, createPickedFile());

    expect(upload.mock.calls).toMatchObject([
      [
        REQUEST.url,
        { uploadType: 1, fieldName: 'file', headers: REQUEST.headers, parameters: { fileName: 'Договор "A".pdf' } },
      ],
    ]);
  });

  it('reports progress 0 before any byte is sent', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{}', headers: {} });
    const onProgress = jest.fn();

    await nativeFileTransfer.uploadFile(REQUEST, createPickedFile(), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0]]);
  });

  it('rejects with the ApiError of a rejection', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '', headers: {} });

    await expect(nativeFileTransfer.uploadFile(REQUEST, createPickedFile())).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it('names a picked file that the system has evicted', async () => {
    await expect(nativeFileTransfer.uploadFile(REQUEST, EVICTED_FILE)).rejects.toThrow(EVICTED_MESSAGE);
  });

  it('rejects with UnexpectedResponseError when a captive portal answers', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: PORTAL_PAGE, headers: {} });

    await expect(nativeFileTransfer.uploadFile(REQUEST, createPickedFile())).rejects.toThrow(UnexpectedResponseError);
  });

  it('rejects with NetworkError when no response arrives', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('Unable to upload a file: timeout'));

    await expect(nativeFileTransfer.uploadFile(REQUEST, createPickedFile())).rejects.toThrow(NetworkError);
  });

  it('rejects with AbortError after an abort', async () => {
    const abortController = new AbortController();
    abortController.abort();

    const result = nativeFileTransfer.uploadFile(REQUEST, createPickedFile(), { signal: abortController.signal });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('downloadFile', () => {
  it('caches the file under a name that is valid in a URI', async () => {
    expect(await nativeFileTransfer.downloadFile(REQUEST, TARGET)).toBe(
      'file:///mock/cache/downloads/user_58_workspace/a/_Draft_%20Contract.pdf',
    );
  });

  it('sends no request for a cached file', async () => {
    await nativeFileTransfer.downloadFile(REQUEST, TARGET);
    const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

    await nativeFileTransfer.downloadFile(REQUEST, TARGET);

    expect(downloadFileAsync).not.toHaveBeenCalled();
  });

  it('downloads the whole file after an interrupted attempt', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      new File(destination.uri).write('partial');
      throw new Error('Connection reset');
    });
    await expect(nativeFileTransfer.downloadFile(REQUEST, TARGET)).rejects.toThrow(NetworkError);

    const uri = await nativeFileTransfer.downloadFile(REQUEST, TARGET);

    expect(await new File(uri).text()).toBe('mock:https://paraph.test/attachments');
  });

  it('does not cache the page of a captive portal', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      new File(destination.uri).write(PORTAL_PAGE);
      return new File(destination.uri);
    });
    await expect(nativeFileTransfer.downloadFile(REQUEST, TARGET)).rejects.toThrow(UnexpectedResponseError);

    const uri = await nativeFileTransfer.downloadFile(REQUEST, TARGET);

    expect(await new File(uri).text()).toBe('mock:https://paraph.test/attachments');
  });

  it('rejects with UnexpectedResponseError for the 511 of a captive portal', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValueOnce(new Error('Unable to download a file: response has status 511'));
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(PORTAL_PAGE, { status: 511 }));

    await expect(nativeFileTransfer.downloadFile(REQUEST, TARGET)).rejects.toThrow(UnexpectedResponseError);
  });

  it('rejects with the ApiError of an error response', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockRejectedValue(new Error('Unable to download a file: response has status 404'));
    const error = { code: 'not_found', message: 'This file is not available.' };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(JSON.stringify({ error }), { status: 404 }));

    await expect(nativeFileTransfer.downloadFile(REQUEST, TARGET)).rejects.toMatchObject(error);
  });
});

describe('nativeFilePicker', () => {
  it('reads the size of a document whose provider reports none', async () => {
    const assets = [{ uri: createPickedFile().uri, name: 'Scan', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await nativeFilePicker.pickFiles('documents', { maxFileCount: 1 })).toMatchObject({
      files: [{ fileName: 'Scan', mimeType: 'application/octet-stream', sizeBytes: 5 }],
    });
  });

  it('explains a document that could not be copied', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('java.io.FileNotFoundException'));

    await expect(nativeFilePicker.pickFiles('documents', { maxFileCount: 1 })).rejects.toThrow('cloud drive');
  });

  it('gives each photo its own name', async () => {
    const asset = { uri: 'file:///mock/cache/5F3A.jpg', width: 1, height: 1, fileName: null };
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset, asset] });

    expect(await nativeFilePicker.pickFiles('photoLibrary', { maxFileCount: 2 })).toMatchObject({
      files: [
        { fileName: expect.stringMatching(/^Photo [\d .-]+\.jpg$/) },
        { fileName: expect.stringMatching(/ \(2\)\.jpg$/) },
      ],
    });
  });

  it('recovers the photo of a pick during which the app was ended', async () => {
    const assets = [{ uri: 'file:///mock/cache/5F3A.jpg', width: 1, height: 1, mimeType: 'image/jpeg' }];
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

    expect(await nativeFilePicker.takeRecoveredPhotos()).toMatchObject([{ uri: 'file:///mock/cache/5F3A.jpg' }]);
  });

  it.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: '' }])('recovers no photo from %j', async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await nativeFilePicker.takeRecoveredPhotos()).toEqual([]);
  });

  it('returns denied when the camera permission is denied', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

    expect(await nativeFilePicker.pickFiles('camera', { maxFileCount: 1 })).toEqual({ status: 'denied' });
  });
});

describe('openFile', () => {
  const file = {
    uri: 'file:///cache/Q1%20plan.doc',
    fileName: 'Q1 plan.doc',
    mimeType: 'application/msword',
    sizeBytes: 5,
  };
  const actionViewIntent = jest.mocked(ReactNativeBlobUtil.android.actionViewIntent);

  if (Platform.OS === 'android') {
    it('passes the decoded path to ACTION_VIEW', async () => {
      actionViewIntent.mockResolvedValue(true);

      await openFile(file);

      expect(actionViewIntent).toHaveBeenCalledWith('/cache/Q1 plan.doc', 'application/msword');
    });
  }

  it('opens the share sheet when no app handles ACTION_VIEW', async () => {
    actionViewIntent.mockRejectedValue(new Error('No app installed for application/msword'));

    await openFile(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/msword', dialogTitle: 'Q1 plan.doc' });
  });
});
