import type { Page } from '@playwright/test';

/** Props that a phone applies and react-native-web drops. */
interface NativeProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  hitSlop?: number | { top?: number; bottom?: number; left?: number; right?: number };
}

interface Fiber {
  memoizedProps: NativeProps | null;
  return: Fiber | null;
}

declare global {
  interface Window {
    /** The value of `propName` on the nearest React component around `element` that sets it. */
    getNativeProp<TName extends keyof NativeProps>(element: Element, propName: TName): NativeProps[TName];
  }
}

export async function installNativePropReader(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.getNativeProp = (element, propName) => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber: Fiber | null | undefined = fiberEntry?.[1];
      while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return;
      return fiber?.memoizedProps?.[propName];
    };
  });
}
