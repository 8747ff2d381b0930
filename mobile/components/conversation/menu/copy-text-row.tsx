import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { showToast } from '@/stores/toast-store';

export function CopyTextRow({ text, onCopied }: { text: string; onCopied: () => void }): ReactNode {
  async function copyText(): Promise<void> {
    await setStringAsync(text);
    onCopied();
    showToast('Copied');
  }

  return <Row icon="content-copy" title="Copy text" hasChevron={false} onPress={copyText} />;
}
