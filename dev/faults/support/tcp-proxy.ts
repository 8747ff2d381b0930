import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST, startListener } from '../../src/network';

export interface TcpProxy {
  port: number;
  /** The open connections still deliver requests, and lose every response. */
  dropResponses(): void;
  /** Destroys the open connections and rejects new ones. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const targetSockets = new Set<Socket>();

  function forwardConnection(clientSocket: Socket): void {
    const targetSocket = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    targetSockets.add(targetSocket);
    function closeConnection(): void {
      targetSockets.delete(targetSocket);
      targetSocket.destroy();
      clientSocket.destroy();
    }
    clientSocket.on('error', closeConnection).on('close', closeConnection);
    targetSocket.on('error', closeConnection);
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  }

  const startProxyListener = (port?: number) => startListener(createServer({ noDelay: true }, forwardConnection), port);
  let listener = await startProxyListener();

  return {
    port: listener.port,
    dropResponses: () => targetSockets.forEach((socket) => socket.unpipe().resume()),
    stop: () => listener.close(),
    async start() {
      listener = await startProxyListener(listener.port);
    },
  };
}
