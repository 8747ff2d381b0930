import type { ProcessType } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';

const TYPE_TILES: Record<ProcessType, { icon: IconName; tone: Tone }> = {
  hr_leave: { icon: 'beach-access', tone: 'warning' },
  finance_invoice: { icon: 'receipt-long', tone: 'success' },
  support: { icon: 'support-agent', tone: 'agent' },
  approval: { icon: 'fact-check', tone: 'info' },
};

export function ProcessTypeTile({ type, size }: { type: ProcessType; size?: 'small' | 'medium' }): ReactNode {
  return <IconTile {...TYPE_TILES[type]} size={size} />;
}
