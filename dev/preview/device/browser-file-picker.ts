import type { FilePicker } from '@/device/file-picker';

import { convertBlob } from './blob-files';

export const browserFilePicker: FilePicker = {
  pickFiles(source, { maxFileCount, mimeTypes = [] }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = source !== 'camera' && maxFileCount > 1;
    input.accept = source === 'documents' ? mimeTypes.join(',') : 'image/*';
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
      input.addEventListener('change', () => {
        resolve({ status: 'picked', files: Array.from(input.files ?? [], (file) => convertBlob(file, file.name)) });
      });
      input.click();
    });
  },
  takeRecoveredPhotos: () => Promise.resolve([]),
};
