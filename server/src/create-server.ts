import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { MAX_PAYLOAD_BYTES } from '@paraph/api-schema';
import type { Pool } from 'pg';
import { Server as SocketServer } from 'socket.io';

import { requireSession } from '#features/auth/sessions';
import { requireMembership } from '#features/workspaces/membership';
import type { Authenticator, ServiceContext } from '#infrastructure/context';
import { createDatabase } from '#infrastructure/database/database';
import { createHttpApp } from '#infrastructure/http/http-app';
import { createRateLimiter } from '#infrastructure/rate-limiter';
import { createRealtime } from '#infrastructure/realtime/realtime';
import type { RedisConnection } from '#infrastructure/realtime/redis-connection';
import { registerSocketHandlers } from '#infrastructure/realtime/socket-server';

import { routes, socketHandlers } from './features';

/** The caller owns these and closes them after `ParaphServer.close`. */
export interface ServerDependencies extends Omit<ServiceContext, 'database' | 'rateLimiter' | 'realtime'> {
  pool: Pool;
  redis?: RedisConnection;
}

export interface ParaphServer {
  services: ServiceContext;
  /** Listens on HOST and PORT, and returns the bound port. */
  listen(): Promise<number>;
  /** Disconnects sockets and waits for the requests in progress. */
  close(): Promise<void>;
}

/** Above the 60 seconds for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const authenticator: Authenticator = { requireSession, requireMembership };

export function createServer({ pool, redis, ...dependencies }: ServerDependencies): ParaphServer {
  const io = new SocketServer({ maxHttpBufferSize: MAX_PAYLOAD_BYTES, serveClient: false });
  redis?.attachAdapter(io);
  const services: ServiceContext = {
    ...dependencies,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool),
    realtime: createRealtime(io),
  };
  const httpServer = createHttpServer(createHttpApp(services, authenticator, routes));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  registerSocketHandlers(io, services, authenticator, socketHandlers);
  io.attach(httpServer);

  return {
    services,
    async listen() {
      await once(httpServer.listen(services.configuration.PORT, services.configuration.HOST), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    close: () => io.close(),
  };
}
