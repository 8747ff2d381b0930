import { useState } from 'react';

export interface PageLoader {
  hasFailed: boolean;
  /** For the list's edge callback, which repeats on every render: it does not retry a failed page. */
  loadPage: () => void;
  retryLoading: () => void;
}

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

  return { hasFailed: status === 'failed', loadPage, retryLoading: startLoading };
}
