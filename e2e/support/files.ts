import type { Locator } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/** Taps `trigger`, which opens the system's picker, and picks `file`. */
export async function chooseFile(trigger: Locator, { name, mimeType, content }: TestFile): Promise<void> {
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.tap()]);
  await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
