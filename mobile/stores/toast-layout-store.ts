import { create } from 'zustand';

/** What a toast must not cover. */
interface ToastLayout {
  /** The bars that are stacked at the bottom of the focused screen. The lowest includes the safe area. */
  bottomBars: { height: number }[];
  openSheetCount: number;
}

export const useToastLayoutStore = create<ToastLayout>(() => ({ bottomBars: [], openSheetCount: 0 }));

export function getBottomBarsHeight({ bottomBars }: ToastLayout): number {
  return bottomBars.reduce((totalHeight, { height }) => totalHeight + height, 0);
}

/** Returns a function that unregisters the bar. */
export function registerBottomBar(height: number): () => void {
  const bar = { height };
  useToastLayoutStore.setState(({ bottomBars }) => ({ bottomBars: [...bottomBars, bar] }));
  return () =>
    useToastLayoutStore.setState(({ bottomBars }) => ({ bottomBars: bottomBars.filter((other) => other !== bar) }));
}

/** Returns a function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useToastLayoutStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
  return () => useToastLayoutStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
}
