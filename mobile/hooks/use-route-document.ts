import type { DocumentDetails } from '@paraph/api-schema';
import { useLocalSearchParams } from 'expo-router';

import type { QueryState } from '@/components/ui/query-view';

import { useApiQuery } from './use-api';

/** Reads the document that the route's `documentId` names. */
export function useRouteDocument(): QueryState<DocumentDetails> {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return useApiQuery('getDocument', { documentId });
}
