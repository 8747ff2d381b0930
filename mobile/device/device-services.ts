import type { ComponentType } from 'react';

import type { AudioPlayer } from './audio-player';
import type { AuthSession } from './auth-session';
import type { DatePickerProps } from './date-picker';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { FileTransfer } from './file-transfer';
import type { LocalFile } from './local-file';
import type { PdfViewProps } from './pdf-view';
import type { PushService } from './push-service';
import type { TokenStorage } from './token-storage';
import type { VoiceRecorder } from './voice-recorder';

/** Everything that needs the phone's hardware or operating system. The entry point passes it to `createApp`. */
export interface DeviceServices {
  /** Names this device in the list of signed-in devices. */
  deviceName: string;
  tokenStorage: TokenStorage;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  voiceRecorder: VoiceRecorder;
  audioPlayer: AudioPlayer;
  pushService: PushService;
  authSession: AuthSession;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens the system share sheet. */
  shareFile(file: LocalFile): Promise<void>;
  /** "Open in…": offers the apps that can show the file. */
  openFile(file: LocalFile): Promise<void>;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings(): Promise<void>;
}
