import type { Server, Socket } from 'socket.io';

import { MINUTE_MS } from '#infrastructure/clock';
import type { ServiceContext, UserContext } from '#infrastructure/context';

type SessionFilter = (context: ServiceContext, sessionIds: string[]) => Promise<string[]>;

/**
 * A socket is authenticated only by its handshake. Once a minute, this closes the sockets of this process whose session
 * has expired, or was revoked while `disconnectSession` could not reach them. Returns the function that stops it.
 */
export function startSessionCheck(io: Server, services: ServiceContext, filterValidIds: SessionFilter): () => void {
  async function closeInvalidSockets(): Promise<void> {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length === 0) return;
    const validIds = new Set(await filterValidIds(services, sockets.map(getSessionId)));
    for (const socket of sockets) {
      if (!validIds.has(getSessionId(socket))) socket.disconnect(true);
    }
  }

  const timer = setInterval(() => {
    closeInvalidSockets().catch((error: unknown) => services.logger.warn({ err: error }, 'session check failed'));
  }, MINUTE_MS).unref();
  return () => clearInterval(timer);
}

function getSessionId(socket: Socket): string {
  return (socket.data as Pick<UserContext, 'session'>).session.id;
}
