import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdf-view';

const FIT_WIDTH = 0;
const PDF_STYLE = { flex: 1, backgroundColor: 'transparent' };

export function NativePdfView({ uri, initialPage = 1, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={initialPage}
      // The default, true, turns off certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      style={PDF_STYLE}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onPageChange?.(Math.min(initialPage, pageCount), pageCount)}
      onPageChanged={onPageChange}
      onPressLink={openWebLink}
      onError={(error) => onError(String(error).includes('Password required') ? 'passwordRequired' : 'unreadable')}
    />
  );
}

/** A PDF may come from outside the company, so its links never start another app's scheme. */
function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url)) void Linking.openURL(url);
}
