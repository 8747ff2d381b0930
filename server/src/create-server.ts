import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { MAX_PAYLOAD_BYTES } from '@paraph/api-schema';
import type { Pool } from 'pg';
import { Server as SocketServer } from 'socket.io';

import { filterValidSessionIds, requireSession } from '#features/auth/sessions';
import { requireMembership } from '#features/workspaces/membership';
import { HOUR_MS } from '#infrastructure/clock';
import type { Authenticator, ServiceContext } from '#infrastructure/context';
import { createDatabase } from '#infrastructure/database/database';
import { createHttpApp } from '#infrastructure/http/http-app';
import { createMetricsServer } from '#infrastructure/metrics/metrics-server';
import { createRateLimiter } from '#infrastructure/rate-limiter';
import { createRealtime } from '#infrastructure/realtime/realtime';
import type { RedisConnection } from '#infrastructure/realtime/redis-connection';
import { startSessionCheck } from '#infrastructure/realtime/session-check';
import { registerSocketHandlers } from '#infrastructure/realtime/socket-server';

import { routes, socketHandlers } from './features';

/** The caller owns these and closes them after `ParaphServer.close`. */
export interface ServerDependencies extends Omit<ServiceContext, 'database' | 'rateLimiter' | 'realtime'> {
  pool: Pool;
  redis?: RedisConnection;
}

export interface ParaphServer {
  services: ServiceContext;
  /** Listens on PORT and METRICS_PORT, and returns the port that PORT was bound to. */
  listen(): Promise<number>;
  /** Disconnects sockets and waits for the requests in progress. */
  close(): Promise<void>;
}

/** Above the 60 seconds for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Node's default of 5 minutes would end a 100 MB upload that is slower than 2.8 Mbit/s. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Every phone reconnects at once after a restart, and the kernel drops connections beyond Node's default of 511. */
const LISTEN_BACKLOG = 4096;
const IDLE_CHECK_INTERVAL_MS = 50;

const authenticator: Authenticator = { requireSession, requireMembership };

export function createServer({ pool, redis, ...dependencies }: ServerDependencies): ParaphServer {
  const io = new SocketServer({ maxHttpBufferSize: MAX_PAYLOAD_BYTES, serveClient: false });
  redis?.attachAdapter(io);
  const services: ServiceContext = {
    ...dependencies,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, dependencies),
    realtime: createRealtime(io),
  };
  const httpServer = createHttpServer(createHttpApp(services, authenticator, routes));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  io.attach(httpServer);
  const stopSessionCheck = startSessionCheck(io, services, filterValidSessionIds);
  registerSocketHandlers(io, services, authenticator, socketHandlers);

  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = services.configuration;
  const metricSources = { database: services.database, httpServer, io, pool, redis };
  const metricsServer = METRICS_PORT ? createMetricsServer(metricSources) : undefined;

  return {
    services,
    async listen() {
      if (metricsServer) await once(metricsServer.listen(METRICS_PORT, METRICS_HOST), 'listening');
      await once(httpServer.listen({ port: PORT, host: HOST, backlog: LISTEN_BACKLOG }), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      metricsServer?.close().closeAllConnections();
      // Node closes only the connections that are idle now. The others would stay open for KEEP_ALIVE_TIMEOUT_MS.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await io.close();
      clearInterval(timer);
      stopSessionCheck();
      services.rateLimiter.close();
    },
  };
}
