import type { RecordChange, ServerEvents } from '@paraph/api-schema';
import type { Server } from 'socket.io';

import type { Transaction } from '#infrastructure/database/database';

export interface Realtime {
  /** `memberIds` must be read from the database with the write, so that a removed member receives nothing. */
  emitEvent<TName extends keyof ServerEvents>(
    memberIds: string[],
    eventName: TName,
    ...payload: Parameters<ServerEvents[TName]>
  ): void;
  /** Emits `record:changed` when `transaction` commits. */
  publishRecordChange(transaction: Transaction, memberIds: string[], change: RecordChange): void;
  disconnectMember(memberId: string): void;
  disconnectSession(sessionId: string): void;
}

/** A socket is in two rooms, whose names are the ids of its member and its session. */
export function createRealtime(io: Server): Realtime {
  const emitEvent: Realtime['emitEvent'] = (memberIds, eventName, ...payload) => {
    // Socket.IO treats an empty room list as every socket.
    if (memberIds.length > 0) io.to(memberIds).emit(eventName, ...payload);
  };

  return {
    emitEvent,
    publishRecordChange(transaction, memberIds, change) {
      transaction.onCommit(() => emitEvent(memberIds, 'record:changed', change));
    },
    disconnectMember: (memberId) => io.in(memberId).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(sessionId).disconnectSockets(true),
  };
}
