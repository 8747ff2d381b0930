import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/device/date-picker';
import type { DeviceServices } from '@/device/device-services';
import type { LocalFile } from '@/device/local-file';
import type { PdfViewProps } from '@/device/pdf-view';
import type { TokenStorage } from '@/device/token-storage';

import {
  createFakeAudioPlayer,
  createFakeVoiceRecorder,
  type FakeAudioPlayer,
  type FakeVoiceRecorder,
} from './fake-audio';
import {
  createFakeFilePicker,
  createFakeFileStore,
  createFakeFileTransfer,
  type FakeFilePicker,
  type FakeFileStore,
  type FakeFileTransfer,
} from './fake-files';
import { createScriptedPushService, type ScriptedPushService } from './scripted-push-service';

export interface FakeDeviceServices extends DeviceServices {
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  fileTransfer: FakeFileTransfer;
  voiceRecorder: FakeVoiceRecorder;
  audioPlayer: FakeAudioPlayer;
  pushService: ScriptedPushService;
  sharedFiles: LocalFile[];
  openedFiles: LocalFile[];
  systemSettingsOpenCount: number;
}

/** In-memory `DeviceServices` for screen tests. */
export function createFakeDeviceServices(): FakeDeviceServices {
  const deviceServices: FakeDeviceServices = {
    deviceName: 'Test phone',
    tokenStorage: createFakeTokenStorage(),
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(),
    fileTransfer: createFakeFileTransfer(),
    voiceRecorder: createFakeVoiceRecorder(),
    audioPlayer: createFakeAudioPlayer(),
    pushService: createScriptedPushService(),
    authSession: { redirectUrl: 'paraph://sso', openUrl: async () => null },
    PdfView: FakePdfView,
    DatePicker: FakeDatePicker,
    sharedFiles: [],
    openedFiles: [],
    systemSettingsOpenCount: 0,
    async shareFile(file) {
      deviceServices.sharedFiles.push(file);
    },
    async openFile(file) {
      deviceServices.openedFiles.push(file);
    },
    async openSystemSettings() {
      deviceServices.systemSettingsOpenCount += 1;
    },
  };
  return deviceServices;
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** A test scripts it with `fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 3, 12)`. */
function FakePdfView(props: PdfViewProps): ReactElement {
  return <View testID="pdf-view" {...props} />;
}

/** A test scripts it with `fireEvent(screen.getByTestId('date-picker'), 'change', '2027-03-12')`. */
function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}
