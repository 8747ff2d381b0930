import { expect, it } from 'vitest';

import { createLocalFile } from '../../../../dev/device-fakes/fake-files';
import { selectFiles } from '../file-selection';

const CONTRACT = createLocalFile();
const ARCHIVE = createLocalFile({ fileName: 'Backup.zip', mimeType: 'application/zip' });

it('names a file that is too large', () => {
  const { errorMessages } = selectFiles([createLocalFile({ sizeBytes: 104_857_601 })], { maxFileCount: 10 });

  expect(errorMessages).toEqual(['“Contract.pdf” wasn’t added. Files can be up to 100 MB.']);
});

it('does not count a rejected file against maxFileCount', () => {
  expect(selectFiles([ARCHIVE, CONTRACT], { maxFileCount: 1 }).acceptedFiles).toEqual([CONTRACT]);
});

it('explains the files beyond maxFileCount in one message', () => {
  const { errorMessages } = selectFiles(Array(12).fill(CONTRACT), { maxFileCount: 10 });

  expect(errorMessages).toEqual(['2 files weren’t added. You can attach up to 10 files at a time.']);
});

it('rejects a type outside mimeTypes', () => {
  const photo = createLocalFile({ fileName: 'Photo.jpg', mimeType: 'image/jpeg' });

  const { errorMessages } = selectFiles([photo], { maxFileCount: 1, mimeTypes: ['application/pdf'] });

  expect(errorMessages).toEqual(['“Photo.jpg” wasn’t added. Only PDF files can be used here.']);
});
