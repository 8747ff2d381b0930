import { once } from 'node:events';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from './setup-error';

export const LOOPBACK_HOST = '127.0.0.1';
export const WILDCARD_HOST = '0.0.0.0';

export interface Listener {
  port: number;
  /** Stops listening and destroys the open connections, WebSockets included. */
  close(): Promise<void>;
}

export function buildLoopbackUrl(port: number, protocol = 'http'): string {
  return `${protocol}://${LOOPBACK_HOST}:${port}`;
}

/** A `port` of 0 selects a free one. */
export async function startListener(server: Server, port = 0, host = LOOPBACK_HOST): Promise<Listener> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

/** For a server whose port must be known before it listens. */
export async function findFreePort(): Promise<number> {
  const listener = await startListener(createServer());
  await listener.close();
  return listener.port;
}

export async function assertPortAvailable(port: number, serviceName: string): Promise<void> {
  // macOS binds either of these addresses even when another process has bound the other.
  for (const host of [LOOPBACK_HOST, WILDCARD_HOST]) {
    try {
      const listener = await startListener(createServer(), port, host);
      await listener.close();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
      throw new SetupError(
        `Port ${port} (${serviceName}) is already in use.`,
        `Stop the process that listens on it; \`lsof -i :${port}\` shows which one.`,
      );
    }
  }
}

/** The address at which a phone reaches this machine. Metro reads the same variable. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanAddress?.address || LOOPBACK_HOST;
}
