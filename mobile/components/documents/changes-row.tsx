import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';

export function ChangesRow({ documentId, versionNumber }: { documentId: string; versionNumber: number }): ReactNode {
  return (
    <Row
      icon="difference"
      title="What changed"
      value={`Since v${versionNumber - 1}`}
      onPress={() =>
        router.push({ pathname: '/documents/[documentId]/changes', params: { documentId, versionNumber } })
      }
    />
  );
}
