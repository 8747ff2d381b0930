import { once } from 'node:events';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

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

/** The address at which a phone reaches this machine. Metro reads the same variable. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanAddress?.address || LOOPBACK_HOST;
}
