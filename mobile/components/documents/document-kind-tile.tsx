import type { DocumentKind } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';

const KIND_TILES: Record<DocumentKind, { icon: IconName; tone: Tone }> = {
  contract: { icon: 'description', tone: 'info' },
  letter: { icon: 'mail', tone: 'primary' },
  request: { icon: 'assignment', tone: 'agent' },
  invoice: { icon: 'receipt-long', tone: 'success' },
  leave: { icon: 'beach-access', tone: 'warning' },
  other: { icon: 'insert-drive-file', tone: 'neutral' },
};

export function DocumentKindTile({ kind, size }: { kind: DocumentKind; size?: 'small' | 'medium' }): ReactNode {
  return <IconTile {...KIND_TILES[kind]} size={size} />;
}
