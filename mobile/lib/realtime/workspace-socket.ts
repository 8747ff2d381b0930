import type { ApiConnection, ClientEvents, ErrorBody, ServerEvents } from '@paraph/api-schema';
import { io, type Socket } from 'socket.io-client';

export type WorkspaceSocket = Socket<ServerEvents, ClientEvents>;

export interface ConnectionListener {
  onConnected(): void;
  onDisconnected(): void;
  onUnreachable(): void;
  /** The server rejected the handshake: the session or the membership may have ended. */
  onRejected(): void;
}

const CONNECT_TIMEOUT_MS = 10_000;
const REJECTED_RETRY_DELAY_MS = 5000;

export function createWorkspaceSocket({ baseUrl, token, workspaceId }: ApiConnection): WorkspaceSocket {
  // Socket.IO would read the path of baseUrl as a namespace.
  const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    auth: { token, workspaceId },
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
  });
}

/** Connects, and also reconnects in the two cases where Socket.IO does not. Returns the function that disconnects. */
export function maintainConnection(socket: WorkspaceSocket, listener: ConnectionListener): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    listener.onDisconnected();
    // The server closes the socket on removal and sign-out; the next handshake tells which it was.
    if (reason === 'io server disconnect') retryTimer = setTimeout(() => socket.connect());
  }

  function handleConnectError(error: Error & { data?: ErrorBody }): void {
    if (error.data) listener.onRejected();
    else listener.onUnreachable();
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
  }

  socket.on('connect', listener.onConnected).on('disconnect', handleDisconnect).on('connect_error', handleConnectError);
  socket.connect();

  return () => {
    clearTimeout(retryTimer);
    socket
      .off('connect', listener.onConnected)
      .off('disconnect', handleDisconnect)
      .off('connect_error', handleConnectError);
    socket.disconnect();
  };
}
