import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The ids of the visible sheets, from the bottom to the top. */
type SheetStackStore = StoreApi<string[]>;

const SheetStackContext = createContext<SheetStackStore | null>(null);

/** Hosts the sheets of `children`, and keeps a screen reader's focus in the top one. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore<string[]>(() => []));
  return (
    <SheetStackContext value={store}>
      <BottomSheetModalProvider>
        <SheetLayer>{children}</SheetLayer>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

interface SheetLayerProps extends Pick<ViewProps, 'children' | 'onAccessibilityEscape'> {
  sheetId?: string;
}

/**
 * Hides the sheet `sheetId`, or without one the screens, from screen readers while another sheet is on top. Android has
 * no equivalent of `accessibilityViewIsModal`.
 */
export function SheetLayer({ sheetId, ...viewProps }: SheetLayerProps): ReactNode {
  const isCovered = useStore(useSheetStackStore(), (sheetIds) => sheetIds.at(-1) !== sheetId);
  return (
    <View
      // Otherwise the view would be flattened while it is not covered, and its native children would change parents.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      pointerEvents="box-none"
      className="absolute inset-0"
      {...viewProps}
    />
  );
}

export function useSheetStackEntry(sheetId: string, isVisible: boolean): void {
  const store = useSheetStackStore();
  useEffect(() => {
    if (!isVisible) return;
    store.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => store.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [isVisible, sheetId, store]);
}

function useSheetStackStore(): SheetStackStore {
  const store = use(SheetStackContext);
  if (!store) throw new Error('A sheet was rendered outside SheetProvider');
  return store;
}
