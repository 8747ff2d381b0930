import type { DeviceServices } from '@/device/device-services';
import type { LocalFile } from '@/device/local-file';

import { browserAudioPlayer } from './browser-audio-player';
import { browserAuthSession } from './browser-auth-session';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFilePicker } from './browser-file-picker';
import { browserFileStore } from './browser-file-store';
import { browserFileTransfer } from './browser-file-transfer';
import { BrowserPdfView } from './browser-pdf-view';
import { browserVoiceRecorder } from './browser-voice-recorder';
import { createScriptedPushService } from '../../device-fakes/scripted-push-service';

const TOKEN_KEY = 'paraph.session-token';

export function createBrowserDeviceServices(): DeviceServices {
  return {
    deviceName: 'Browser preview',
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    filePicker: browserFilePicker,
    fileStore: browserFileStore,
    fileTransfer: browserFileTransfer,
    voiceRecorder: browserVoiceRecorder,
    audioPlayer: browserAudioPlayer,
    pushService: createScriptedPushService(),
    authSession: browserAuthSession,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    shareFile: saveToDownloads,
    openFile: saveToDownloads,
    openSystemSettings: async () =>
      alert('On a phone this opens Settings. Here, use the site settings in the address bar.'),
  };
}

async function saveToDownloads({ uri, fileName }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
