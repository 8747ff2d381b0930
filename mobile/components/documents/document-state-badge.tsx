import type { DocumentState } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/theme';
import { DOCUMENT_STATE_LABELS } from '@/lib/documents/document-labels';

const STATE_TONES: Record<DocumentState, Tone> = {
  draft: 'neutral',
  registered: 'neutral',
  in_approval: 'info',
  returned: 'warning',
  approved: 'success',
  signing: 'info',
  signed: 'success',
  sent: 'success',
  archived: 'neutral',
};

export function DocumentStateBadge({ state }: { state: DocumentState }): ReactNode {
  return <Badge label={DOCUMENT_STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}
