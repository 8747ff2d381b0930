import { type ApiClient, createApiClient } from '@paraph/api-schema';

import type { DeviceServices } from '@/device/device-services';
import type { FilePicker } from '@/device/file-picker';
import { createScopedFilePicker } from '@/lib/attachments/scoped-file-picker';
import { createKeyValueStore, type StringStorage } from '@/lib/storage/key-value-store';
import { createScopes, type Scopes } from '@/lib/storage/scopes';

import { Session } from './session';

/** What an entry point passes in. */
export interface AppOptions {
  apiUrl: string;
  deviceServices: DeviceServices;
}

export interface AppServices extends AppOptions {
  /** A client for public and user-level endpoints. */
  createApi(token?: string): ApiClient;
  createFilePicker(scopeId: string): FilePicker;
  scopes: Scopes;
  session: Session;
}

export function createAppServices({ apiUrl, deviceServices }: AppOptions, deviceStorage: StringStorage): AppServices {
  const createApi = (token?: string): ApiClient => createApiClient({ baseUrl: apiUrl, token });
  const { filePicker, fileStore, tokenStorage } = deviceServices;
  const scopes = createScopes(deviceStorage, fileStore);
  const storage = createKeyValueStore(deviceStorage, 'session');
  const session = new Session({ createApi, fileStore, scopes, storage, tokenStorage });
  const createFilePicker = (scopeId: string): FilePicker => createScopedFilePicker(filePicker, storage, scopeId);
  return { apiUrl, deviceServices, createApi, createFilePicker, scopes, session };
}
