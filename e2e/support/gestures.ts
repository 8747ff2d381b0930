import { setTimeout } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

// The app recognizes a long press after 350 ms.
const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

export interface ActiveTouch {
  /** Moves the touch by a distance in points. */
  moveBy(deltaX: number, deltaY: number): Promise<void>;
  release(): Promise<void>;
}

/**
 * Touches `locator` at `widthFraction` of its width until `release` is called. It dispatches touch events, because a
 * mouse drag also presses the element under it.
 */
export async function holdElement(locator: Locator, widthFraction = 0.5): Promise<ActiveTouch> {
  const box = await getBoundingBox(locator);
  const point = { x: box.x + box.width * widthFraction, y: box.y + box.height / 2 };
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  return {
    async moveBy(deltaX, deltaY) {
      for (let stepIndex = 0; stepIndex < MOVE_STEP_COUNT; stepIndex++) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await setTimeout(FRAME_DURATION_MS);
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function longPressElement(locator: Locator): Promise<void> {
  // Headless Chromium ends a touch of any length with a click, which would hit the sheet that has opened under it.
  await locator.evaluate((element) =>
    element.addEventListener('touchend', (event) => event.preventDefault(), { once: true }),
  );
  const touch = await holdElement(locator);
  // Timers of one page fire in order, so the app's timer precedes this one on a busy machine too.
  await locator
    .page()
    .evaluate((durationMs) => new Promise((resolve) => window.setTimeout(resolve, durationMs)), LONG_PRESS_DURATION_MS);
  await touch.release();
}

/** Drags across 70% of the width of `locator`, so pass the whole row. */
export async function swipeElement(locator: Locator, direction: 'left' | 'right'): Promise<void> {
  const distance = (await getBoundingBox(locator)).width * 0.7;
  const touch = await holdElement(locator, direction === 'right' ? 0.15 : 0.85);
  await touch.moveBy(direction === 'right' ? distance : -distance, 0);
  await touch.release();
}

async function getBoundingBox(locator: Locator): Promise<{ x: number; y: number; width: number; height: number }> {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} is not visible`);
  return box;
}
