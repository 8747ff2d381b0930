import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { LocalFile } from '../local-file';

export function shareFile({ uri, mimeType, fileName }: LocalFile): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** iOS lists viewers in its share sheet. Android lists them only for ACTION_VIEW, which fails when there is none. */
export async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file);
  const filePath = decodeURIComponent(file.uri.replace('file://', ''));
  await ReactNativeBlobUtil.android.actionViewIntent(filePath, file.mimeType).catch(() => shareFile(file));
}
