import { ApiError } from '@paraph/api-schema';
import { format } from 'date-fns/format';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { getFileSuffix } from '@/lib/attachments/file-names';

import type { FilePicker, PickOptions, PickResult } from '../file-picker';
import type { LocalFile } from '../local-file';

const UNREADABLE_DOCUMENT_MESSAGE =
  'Couldn’t read this file. If it’s in a cloud drive, download it first. Otherwise free up some space.';
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 0.85 };

export const nativeFilePicker: FilePicker = {
  pickFiles(source, options) {
    if (source === 'documents') return pickDocuments(options);
    return source === 'photoLibrary' ? pickPhotos(options) : takePhoto();
  },
  async takeRecoveredPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertPhotos(result.assets ?? []) : [];
  },
};

async function pickDocuments({ maxFileCount, mimeTypes }: PickOptions): Promise<PickResult> {
  const result = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    multiple: maxFileCount > 1,
    // Without the copy Android returns a content:// URI whose read grant is temporary, and of which expo-file-system
    // makes an empty copy when the provider streams it.
    copyToCacheDirectory: true,
  }).catch(() => {
    // The copy fails for a cloud file without a network and for a full disk, with no distinct error code.
    throw new ApiError('not_found', UNREADABLE_DOCUMENT_MESSAGE);
  });
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', files: result.assets.map((asset) => convertAsset(asset, asset.name)) };
}

/** The system's photo picker needs no permission on either platform. */
async function pickPhotos({ maxFileCount }: PickOptions): Promise<PickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PHOTO_OPTIONS,
    allowsMultipleSelection: maxFileCount > 1,
    selectionLimit: maxFileCount,
    orderedSelection: true,
    // iOS then converts HEIC to JPEG, which every recipient can open.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return convertPhotoResult(result);
}

async function takePhoto(): Promise<PickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  return convertPhotoResult(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
}

function convertPhotoResult(result: ImagePicker.ImagePickerResult): PickResult {
  return result.canceled ? { status: 'cancelled' } : { status: 'picked', files: convertPhotos(result.assets) };
}

/** `asset.fileName` is null for the iOS camera and a UUID or media id on Android, so photos are named by time. */
function convertPhotos(assets: ImagePicker.ImagePickerAsset[]): LocalFile[] {
  const baseName = `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;
  return assets.map((asset, index) => {
    const counter = index === 0 ? '' : ` (${index + 1})`;
    return convertAsset(asset, baseName + counter + getFileSuffix(asset.uri));
  });
}

/** The pickers' own size fields are optional, so the size is read from the copy. */
function convertAsset({ uri, mimeType }: { uri: string; mimeType?: string | null }, fileName: string): LocalFile {
  return { uri, fileName, mimeType: mimeType ?? 'application/octet-stream', sizeBytes: new File(uri).size };
}
