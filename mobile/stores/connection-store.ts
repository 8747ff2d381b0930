import { create } from 'zustand';

interface ConnectionState {
  /** False from the first failed connection attempt until the socket connects. */
  isOnline: boolean;
  /** When the socket last lost its connection, in epoch milliseconds. */
  disconnectedAt: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true, disconnectedAt: null }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
