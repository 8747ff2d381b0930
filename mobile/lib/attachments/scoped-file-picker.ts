import type { FilePicker } from '@/device/file-picker';
import { ignoreError } from '@/lib/errors';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

const OWNER_KEY = 'photo-picker-scope';

/**
 * Returns recovered photos only to the scope that opened the picker. The system holds one result for the whole app, so
 * `deviceStorage` is shared by all scopes.
 */
export function createScopedFilePicker(
  filePicker: FilePicker,
  deviceStorage: KeyValueStore,
  scopeId: string,
): FilePicker {
  return {
    async pickFiles(source, options) {
      if (source !== 'documents') {
        // Drops another scope's photos, which the new owner would otherwise receive.
        await filePicker.takeRecoveredPhotos().catch(ignoreError);
        await deviceStorage.writeValue(OWNER_KEY, scopeId);
      }
      return filePicker.pickFiles(source, options);
    },
    async takeRecoveredPhotos() {
      const isOwner = (await deviceStorage.readValue<string>(OWNER_KEY)) === scopeId;
      return isOwner ? filePicker.takeRecoveredPhotos() : [];
    },
  };
}
