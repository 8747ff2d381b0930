import { ApiError, type ClientEvents, type ErrorBody, type ServerEvents } from '@paraph/api-schema';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import type { UserActor } from '../api-actors';

type EventPayload<TName extends keyof ServerEvents> = Parameters<ServerEvents[TName]>[0];

export interface TestSocket {
  socket: Socket<ServerEvents, ClientEvents>;
  /** The payloads received so far for `eventName`. Pass it to `expect.poll` to wait for one. */
  getEvents<TName extends keyof ServerEvents>(eventName: TName): EventPayload<TName>[];
}

/** Connects until the end of the current test. Rejects with `ApiError` when the handshake fails. */
export async function connectSocket({ connection }: Pick<UserActor, 'connection'>): Promise<TestSocket> {
  const { baseUrl, ...auth } = connection;
  const socket = io(baseUrl, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.disconnect());

  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve);
    socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
      reject(error.data ? ApiError.fromBody(error.data) : error);
    });
  });

  function getEvents<TName extends keyof ServerEvents>(eventName: TName): EventPayload<TName>[] {
    return events.filter(({ name }) => name === eventName).map(({ payload }) => payload as EventPayload<TName>);
  }
  return { socket, getEvents };
}
