import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTIONS = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs hundreds of milliseconds on the visibility views and never pays back on such short queries.
    options: '-c jit=off',
  });
  // Without both listeners, a dropped connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error: Error): void => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
