import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { type DemoCompany, signInDemoCompany } from '@paraph/dev/demo/company';
import { seedDemoCompany } from '@paraph/dev/demo/seed';
import { createTemporaryData, deleteData } from '@paraph/dev/server-data';
import type { Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { emulateColorScheme, installColorSchemeEmulation } from './color-scheme';
import { test as phoneTest } from './fixtures';
import { emulateFontScale } from './font-scale';
import { listHorizontalOverflows, listSmallTargets } from './layout-warnings';
import { AXE_REPORT_NAME, LAYOUT_REPORT_NAME } from './screenshot-reports';

export { expect } from './fixtures';

const SEED_TIMEOUT_MS = 300_000;
// The status bar and the home indicator of an iPhone that is 390 points wide.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const NARROW_VIEWPORT = { width: 320, height: 693 };
const LARGE_FONT_SCALE = 2;
// A recording's waveform never stops changing, so the wait for idle frames has a limit.
const FRAME_COUNTS = { idle: 4, max: 20 };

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
      // Without it a skeleton pulses, and the page is never idle.
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await installColorSchemeEmulation(page);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      return page;
    });
  },
});

/**
 * Writes `<screen>-<state>-<variant>.png` for the variants `light`, `dark`, `narrow` and `large-text`. Wait for the
 * expected content first.
 */
export async function captureScreen(page: Page, screen: string, state: string): Promise<void> {
  const name = `${screen}-${state}`;
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;

  await captureVariant(page, `${name}-light`);
  await emulateColorScheme(page, 'dark');
  await captureVariant(page, `${name}-dark`);
  await reportViolations(page, `${name}-dark`, ['color-contrast']);
  await emulateColorScheme(page, 'light');

  await page.setViewportSize(NARROW_VIEWPORT);
  await captureVariant(page, `${name}-narrow`);
  await appendToReport(LAYOUT_REPORT_NAME, `${name}-narrow`, await listSmallTargets(page));
  await page.setViewportSize(viewport);
  await waitUntilIdle(page);

  const resetFontScale = await emulateFontScale(page, LARGE_FONT_SCALE);
  await captureVariant(page, `${name}-large-text`);
  await resetFontScale();
  await waitUntilIdle(page);
  await reportViolations(page, `${name}-light`);
}

/** `captureScreen` once `text` is visible. */
export async function captureWithText(page: Page, text: string | RegExp, screen: string, state: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, screen, state);
}

async function captureVariant(page: Page, name: string): Promise<void> {
  await waitUntilIdle(page);
  await page.screenshot({ path: getOutputPath(`${name}.png`), animations: 'disabled' });
  await appendToReport(LAYOUT_REPORT_NAME, name, await listHorizontalOverflows(page));
}

async function reportViolations(page: Page, name: string, ruleIds?: string[]): Promise<void> {
  if (!process.env.SCREENSHOT_AXE) return;
  await appendToReport(AXE_REPORT_NAME, name, await listSeriousViolations(page, ruleIds));
}

async function appendToReport(fileName: string, name: string, lines: string[]): Promise<void> {
  await appendFile(getOutputPath(fileName), lines.map((line) => `${name} ${line}\n`).join(''));
}

function getOutputPath(fileName: string): string {
  return path.join(process.env.SCREENSHOT_DIRECTORY ?? test.info().outputDir, fileName);
}

/** Waits until fonts and images have loaded and the DOM has stopped changing, so that no transition is in progress. */
async function waitUntilIdle(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
  );
  await page.evaluate(async (frameCounts) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let frameIndex = 0; frameIndex < frameCounts.max && idleFrameCount < frameCounts.idle; frameIndex++) {
      // Chromium keeps a tapped element in its pressed style for a moment after the touch ends.
      idleFrameCount = document.querySelector(':active') ? 0 : idleFrameCount + 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, FRAME_COUNTS);
}
