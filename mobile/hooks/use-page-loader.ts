import { useEffect, useState } from 'react';

import { useConnectionStore } from '@/stores/connection-store';

interface PageLoader {
  hasFailed: boolean;
  /** For the list's edge callback, which repeats on every render: it does not retry a failed page. */
  loadPage: () => void;
  retryLoading: () => void;
}

/** A failed page is requested again when the connection returns. */
export function usePageLoader(fetchPage: () => Promise<void>): PageLoader {
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  function startLoading(): void {
    setStatus('loading');
    fetchPage().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  function loadPage(): void {
    if (status === 'idle') startLoading();
  }

  useEffect(() =>
    useConnectionStore.subscribe(({ isOnline }, previous) => {
      if (status === 'failed' && isOnline && !previous.isOnline) startLoading();
    }),
  );

  return { hasFailed: status === 'failed', loadPage, retryLoading: startLoading };
}
