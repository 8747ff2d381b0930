import type { SearchResult } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { Avatar } from '@/components/ui/avatar';

import { Highlights } from '../highlights';

export function GroupResult({ result: { id, excerpt } }: { result: SearchResult<'conversation'> }): ReactNode {
  return (
    <SummaryRow
      leading={<Avatar name={excerpt.text} />}
      title={<Highlights excerpt={excerpt} variant="label" />}
      onPress={() => router.push(`/chats/${id}`)}
    >
      <SummaryLine>Group chat</SummaryLine>
    </SummaryRow>
  );
}
