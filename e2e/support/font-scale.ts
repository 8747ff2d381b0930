import type { Page } from '@playwright/test';

import { installNativePropReader } from './native-props';

/**
 * Multiplies the font size and line height of the mounted text and inputs by `fontScale`, as a phone's text size
 * setting does, until the returned function is called. Icons keep their size, because they set `allowFontScaling`.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await installNativePropReader(page);
  const animations = await page.evaluateHandle(scaleFonts, fontScale);
  return () => animations.evaluate((overrides) => overrides.forEach((override) => override.cancel()));
}

/** Runs in the page. A filled animation overrides a style without changing the attributes that React owns. */
function scaleFonts(fontScale: number): Animation[] {
  function hasOwnText(element: Element): boolean {
    return Array.from(element.childNodes).some((node) => node instanceof Text && node.data.trim() !== '');
  }

  function getScaledFont(element: Element): Keyframe {
    const isScalable = window.getNativeProp(element, 'allowFontScaling') ?? true;
    const maxMultiplier = window.getNativeProp(element, 'maxFontSizeMultiplier') ?? Infinity;
    const multiplier = isScalable ? Math.min(fontScale, maxMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * multiplier}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
    };
  }

  // Every size is read before any is changed, because nested text inherits its size.
  return Array.from(document.body.querySelectorAll('*'))
    .filter((element) => element.matches('input, textarea, [dir="auto"]') || hasOwnText(element))
    .map((element) => ({ element, font: getScaledFont(element) }))
    .map(({ element, font }) => element.animate([font, font], { fill: 'forwards' }));
}
