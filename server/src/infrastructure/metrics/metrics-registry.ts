import type { Server as HttpServer } from 'node:http';

import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server as SocketServer } from 'socket.io';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';
import type { RedisConnection } from '#infrastructure/realtime/redis-connection';

export interface MetricSources {
  database: Queryable;
  httpServer: HttpServer;
  io: SocketServer;
  pool: Pool;
  redis?: RedisConnection;
}

const WAITING_JOBS = sql`graphile_worker.jobs WHERE locked_at IS NULL AND attempts < max_attempts`;

export function createMetricsRegistry({ database, httpServer, io, pool, redis }: MetricSources): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(registry, httpServer);

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    const collect = async (): Promise<void> => gauge.set(await readValue());
    const gauge: Gauge = new Gauge({ name, help, collect, registers: [registry] });
  }

  /** A failed query gives `fallbackValue`, so that the other metrics are still served during a database outage. */
  function addQueryGauge(name: string, help: string, statement: Sql, fallbackValue = NaN): void {
    addGauge(name, help, async () => {
      const [value] = await database.queryColumn(statement).catch(() => [fallbackValue]);
      return Number(value);
    });
  }

  addGauge('paraph_sockets', 'Authenticated sockets.', () => io.sockets.sockets.size);
  addGauge('paraph_database_waiting_queries', 'Queries that wait for a connection.', () => pool.waitingCount);
  if (redis) addGauge('paraph_redis_up', '1 while Redis is connected.', () => Number(redis.isConnected()));
  addQueryGauge('paraph_database_up', '1 while PostgreSQL answers.', sql`SELECT 1`, 0);
  addQueryGauge(
    'paraph_jobs_due',
    'Jobs that wait for a worker.',
    sql`SELECT count(*) FROM ${WAITING_JOBS} AND run_at <= now()`,
  );
  addQueryGauge(
    'paraph_jobs_retrying',
    'Jobs whose last attempt failed.',
    sql`SELECT count(*) FROM ${WAITING_JOBS} AND attempts > 0`,
  );
  addQueryGauge(
    'paraph_job_delay_seconds',
    'Time for which the oldest due job has waited.',
    sql`SELECT greatest(extract(epoch FROM now() - min(run_at)), 0) FROM ${WAITING_JOBS}`,
  );
  return registry;
}

function observeRequests(registry: Registry, httpServer: HttpServer): void {
  const histogram = new Histogram({
    name: 'paraph_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  httpServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer({ method: request.method });
    response.on('close', () => {
      // Express sets `route`. Its path is the pattern and not the URL, which can hold a signing token.
      const { route } = request as { route?: { path: string } };
      stopTimer({ route: route?.path ?? 'other', status: response.statusCode });
    });
  });
}
