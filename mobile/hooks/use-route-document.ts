import type { DocumentDetails } from '@paraph/api-schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from './use-api';

/** Reads the document that the route's `documentId` names. */
export function useRouteDocument(): UseQueryResult<DocumentDetails> {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  return useApiQuery('getDocument', { documentId });
}
