import type { Socket } from 'socket.io';

/** Reduces the system calls and the memory of one Engine.IO connection. */
export function configureEngineConnection(connection: Socket['conn']): void {
  // Engine.IO writes each packet of a flush separately. Corked, they leave in one system call.
  const tcpSocket = connection.request.socket;
  connection.on('flush', () => tcpSocket.cork());
  connection.on('drain', () => tcpSocket.uncork());

  // Otherwise the HTTP request lives as long as the connection: https://socket.io/docs/v4/memory-usage/
  Object.assign(connection, { request: null });
}
