import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { type DemoCompany, signInDemoCompany } from '@paraph/dev/demo/company';
import { seedDemoCompany } from '@paraph/dev/demo/seed';
import { createTemporaryData, deleteData } from '@paraph/dev/server-data';
import type { Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { test as phoneTest } from './fixtures';

export { expect } from './fixtures';

const SEED_TIMEOUT_MS = 300_000;
// The status bar and the home indicator of an iPhone that is 390 points wide.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
// A spinner or a skeleton never yields two equal frames.
const MAX_FRAME_COUNT = 6;

/** The demo company is seeded once, and each scenario gets a copy that it may change. */
export const test = phoneTest.extend<{ demo: DemoCompany }>({
  templateData: [
    async ({ templateData }, provide) => {
      const data = await createTemporaryData(templateData);
      try {
        await seedDemoCompany(data);
        await provide(data);
      } finally {
        await deleteData(data);
      }
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],

  async demo({ stack }, provide) {
    await provide(await signInDemoCompany(stack));
  },

  async createPhone({ createPhone }, provide) {
    await provide(async (actor) => {
      const page = await createPhone(actor);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      return page;
    });
  },
});

/** Writes `<screen>-<state>-light.png` and `<screen>-<state>-dark.png`. Wait for the expected content first. */
export async function captureScreen(page: Page, screen: string, state: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? test.info().outputDir;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' &&
        Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
    );
    await captureStableFrame(page, path.join(outputDirectory, `${screen}-${state}-${colorScheme}.png`));
  }
  if (process.env.AXE_REPORT_PATH) {
    const violations = await listSeriousViolations(page);
    await appendFile(process.env.AXE_REPORT_PATH, violations.map((line) => `${screen}-${state} ${line}\n`).join(''));
  }
}

/** `captureScreen` once `text` is visible. */
export async function captureWithText(page: Page, text: string | RegExp, screen: string, state: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, screen, state);
}

/** Overwrites `filePath` until two consecutive frames are equal, so that no transition is in progress. */
async function captureStableFrame(page: Page, filePath: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}
