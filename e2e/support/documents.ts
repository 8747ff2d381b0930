import type { Page } from '@playwright/test';

import { chooseFile } from './files';
import { getButton } from './forms';

/** Fills the form's File field and waits for the upload. */
export async function uploadPdf(page: Page, name: string, content: Uint8Array): Promise<void> {
  await getButton(page, 'File: Choose a file').tap();
  await chooseFile(getButton(page, /^Document\s*A file/), { name, mimeType: 'application/pdf', content });
  await getButton(page, `Remove ${name}`).waitFor();
}
