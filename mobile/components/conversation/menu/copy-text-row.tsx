import type { ReactNode } from 'react';

import { copyText } from '@/components/ui/copy-text';
import { Row } from '@/components/ui/row';

export function CopyTextRow({ text, onCopied }: { text: string; onCopied: () => void }): ReactNode {
  async function copyAndClose(): Promise<void> {
    await copyText(text);
    onCopied();
  }

  return <Row icon="content-copy" title="Copy text" hasChevron={false} onPress={copyAndClose} />;
}
