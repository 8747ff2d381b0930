import { type ApiClient, UnexpectedResponseError } from '@paraph/api-schema';
import { create } from 'zustand';

interface ConnectionState {
  /** False from the first failed connection attempt until the socket connects. */
  isOnline: boolean;
  /** While offline: something other than the server answers its address. */
  isIntercepted: boolean;
  /** When the socket last lost its connection, in epoch milliseconds. */
  disconnectedAt: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isIntercepted: false,
  disconnectedAt: null,
}));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}

export function reportConnected(): void {
  useConnectionStore.setState({ isOnline: true, isIntercepted: false });
}

/** A failed WebSocket handshake does not tell what answered, so this asks over HTTP. */
export async function reportUnreachable(api: Pick<ApiClient, 'getHealth'>): Promise<void> {
  useConnectionStore.setState({ isOnline: false });
  const isIntercepted = await api.getHealth({}).then(
    () => false,
    (error: unknown) => error instanceof UnexpectedResponseError,
  );
  if (!useConnectionStore.getState().isOnline) useConnectionStore.setState({ isIntercepted });
}
