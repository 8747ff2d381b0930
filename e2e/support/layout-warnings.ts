import type { Page } from '@playwright/test';

import { installNativePropReader } from './native-props';

const MIN_TARGET_SIZE = 44;

/** Returns one line for each control that is smaller than `MIN_TARGET_SIZE`, including its `hitSlop`. */
export async function listSmallTargets(page: Page): Promise<string[]> {
  await installNativePropReader(page);
  return page.evaluate((minSize) => {
    const controls = document.querySelectorAll<HTMLElement>('button, [role=radio], [role=checkbox], [role=tab]');
    return Array.from(controls)
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const hitSlop = window.getNativeProp(control, 'hitSlop') ?? 0;
        const insets =
          typeof hitSlop === 'number' ? { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop } : hitSlop;
        const width = control.offsetWidth + (insets.left ?? 0) + (insets.right ?? 0);
        const height = control.offsetHeight + (insets.top ?? 0) + (insets.bottom ?? 0);
        if (Math.min(width, height) >= minSize) return [];
        return [`small-target: ${width}x${height} "${control.ariaLabel ?? control.innerText}"`];
      });
  }, MIN_TARGET_SIZE);
}

/** Returns one line for each text that crosses a side of the viewport, unless it is in a horizontal scroll view. */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInScrollView(element: Element | null): boolean {
      if (!element) return false;
      return getComputedStyle(element).overflowX === 'auto' || isInScrollView(element.parentElement);
    }

    return Array.from(document.querySelectorAll('[dir="auto"]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const isCrossingSide = [0, document.documentElement.clientWidth].some(
          (side) => left < side - 1 && right > side + 1,
        );
        return isCrossingSide && !text.closest('[aria-hidden=true]') && !isInScrollView(text);
      })
      .map((text) => `horizontal-overflow: "${text.textContent.slice(0, 60)}"`);
  });
}
