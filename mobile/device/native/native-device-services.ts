import * as Device from 'expo-device';
import * as Linking from 'expo-linking';

import type { DeviceServices } from '../device-services';
import { nativeAudioPlayer } from './native-audio-player';
import { createNativeAuthSession } from './native-auth-session';
import { NativeDatePicker } from './native-date-picker';
import { nativeFilePicker } from './native-file-picker';
import { nativeFileStore } from './native-file-store';
import { nativeFileTransfer } from './native-file-transfer';
import { NativePdfView } from './native-pdf-view';
import { createNativePushService } from './native-push-service';
import { openFile, shareFile } from './native-sharing';
import { nativeTokenStorage } from './native-token-storage';
import { nativeVoiceRecorder } from './native-voice-recorder';

export function createNativeDeviceServices(): DeviceServices {
  return {
    // Since iOS 16, Device.deviceName is just "iPhone" without a special entitlement.
    deviceName: Device.modelName ?? 'Phone',
    tokenStorage: nativeTokenStorage,
    filePicker: nativeFilePicker,
    fileStore: nativeFileStore,
    fileTransfer: nativeFileTransfer,
    voiceRecorder: nativeVoiceRecorder,
    audioPlayer: nativeAudioPlayer,
    pushService: createNativePushService(),
    authSession: createNativeAuthSession(),
    PdfView: NativePdfView,
    DatePicker: NativeDatePicker,
    shareFile,
    openFile,
    openSystemSettings: Linking.openSettings,
  };
}
