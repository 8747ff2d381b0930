import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { PdfViewProps } from '@/device/pdf-view';
import { useDeviceServices } from '@/hooks/use-app-services';

/** The device's `PdfView` with a page indicator. */
export function PdfViewer({ onPageChange, ...props }: PdfViewProps): ReactNode {
  const { PdfView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const [pageText, setPageText] = useState<string>();

  function handlePageChange(page: number, pageCount: number): void {
    setPageText(`${page} of ${pageCount}`);
    onPageChange?.(page, pageCount);
  }

  return (
    <View className="flex-1 bg-control">
      <PdfView {...props} onPageChange={handlePageChange} />
      {pageText ? (
        <View
          className="pointer-events-none absolute right-4 rounded-badge bg-tab-bar px-2.5 py-1"
          style={{ bottom: insets.bottom + SCREEN_MARGIN }}
        >
          <Text aria-label={`Page ${pageText}`} variant="secondary" weight="semibold" color="on-fill">
            {pageText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
