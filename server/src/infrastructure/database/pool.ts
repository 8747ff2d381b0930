import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTIONS = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  // JIT compilation costs hundreds of milliseconds on the visibility views and never pays back on such short queries.
  'jit=off',
  // Starting a parallel worker also takes longer than most queries.
  'max_parallel_workers_per_gather=0',
  // The default assumes a spinning disk, and makes the planner scan a whole table for a few thousand rows.
  'random_page_cost=1.1',
  // A machine that loses power closes no connection, and its transactions would keep their row locks for hours.
  'idle_in_transaction_session_timeout=60s',
];

export function createPool(databaseUrl: string, logger: Logger, maxConnections = MAX_CONNECTIONS): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    // A statement is sent without waiting for the previous one's result. PostgreSQL still runs them in order.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without TCP keep-alive, a query waits forever for a database host that has disappeared.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });

  function logConnectionError(error: Error): void {
    // pool.end() resolves before the sockets have closed, so a database that is dropped next still reaches them.
    if (!pool.ending) logger.warn({ reason: error.message }, 'database connection lost');
  }

  // Without both listeners, a dropped connection is an unhandled 'error' event that ends the process.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', () => logger.debug('idle database connection removed'));
  return pool;
}
