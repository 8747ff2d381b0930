import { useRef, useState } from 'react';

import { showErrorToast } from '@/stores/toast-store';

interface AsyncAction {
  runAction: () => void;
  isPending: boolean;
}

/** While a promise returned by `action` is pending, `runAction` does nothing. A rejection is shown as a toast. */
export function useAsyncAction(action: (() => unknown) | undefined): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    result.catch(showErrorToast).finally(() => updatePending(false));
  }

  return { runAction, isPending };
}
