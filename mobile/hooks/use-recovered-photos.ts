import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { LocalFile } from '@/device/local-file';

import { useFilePicker } from './use-file-picker';

const QUERY_KEY = ['recoveredPhotos'];

/** The picker returns recovered photos only once, so the query keeps them until `clearPhotos`. */
export function useRecoveredPhotos(): { photos: LocalFile[]; clearPhotos: () => void } {
  const filePicker = useFilePicker();
  const queryClient = useQueryClient();
  const { data: photos = [] } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => filePicker.takeRecoveredPhotos(),
    staleTime: 'static',
    gcTime: Infinity,
    meta: { isPersisted: false },
  });
  return { photos, clearPhotos: () => queryClient.setQueryData(QUERY_KEY, []) };
}
