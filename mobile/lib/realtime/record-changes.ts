import type { RecordChange, RecordType } from '@paraph/api-schema';

import { type Clock, createAbortableClock, throttleCalls } from '@/lib/chat/scheduling';

import type { WorkspaceSocket } from './workspace-socket';

export const RECORD_CHANGE_INTERVAL_MS = 250;

/**
 * Calls `onChange` for the first `record:changed` event of a type, then at most once per RECORD_CHANGE_INTERVAL_MS:
 * taking over a removed member's work brings one event per record. Returns the function that unsubscribes.
 */
export function subscribeToRecordChanges(
  socket: Pick<WorkspaceSocket, 'on' | 'off'>,
  clock: Clock,
  onChange: (recordType: RecordType) => void,
): () => void {
  const abortController = new AbortController();
  const abortableClock = createAbortableClock(clock, abortController.signal);
  const reportChange = throttleCalls(abortableClock, RECORD_CHANGE_INTERVAL_MS, onChange);
  const handleEvent = ({ recordType }: RecordChange): void => reportChange(recordType);

  socket.on('record:changed', handleEvent);
  return () => {
    socket.off('record:changed', handleEvent);
    abortController.abort();
  };
}
