import type { Socket } from 'socket.io';

/** Engine.IO writes each packet of a flush separately. With `tcpSocket` corked, they leave in one system call. */
export function coalesceWrites(connection: Socket['conn']): void {
  // A connection that starts with polling moves to another TCP socket.
  if (connection.transport.name !== 'websocket') return;
  const tcpSocket = connection.request.socket;
  connection.on('flush', () => tcpSocket.cork());
  connection.on('drain', () => tcpSocket.uncork());
}
