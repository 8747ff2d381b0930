import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;
const SOCKET_TIMEOUT_MS = 15_000;
const PUBLISH_TIMEOUT_MS = 250;

const SHARED_OPTIONS: RedisOptions = { retryStrategy: () => RECONNECT_DELAY_MS, keepAlive: KEEP_ALIVE_DELAY_MS };

/** The adapter delivers an event to local sockets only after its XADD has settled, so XADD must never wait. */
const PUBLISHER_OPTIONS: RedisOptions = {
  ...SHARED_OPTIONS,
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  commandTimeout: PUBLISH_TIMEOUT_MS,
  socketTimeout: SOCKET_TIMEOUT_MS,
};

/** The adapter repeats a failed XREAD without a delay and never catches a failed SUBSCRIBE, so both must wait. */
const READER_OPTIONS: RedisOptions = { ...SHARED_OPTIONS, maxRetriesPerRequest: null };

/** Carries socket events between processes. */
export interface RedisConnection {
  attachAdapter(io: Server): void;
  isConnected(): boolean;
  /** Call it after `io.close`, which ends the adapter's XREAD loop. */
  close(): void;
}

export function createRedisConnection(redisUrl: string, logger: Logger): RedisConnection {
  const clients: Redis[] = [];
  const isConnected = (): boolean => clients.every((client) => client.status === 'ready');

  function attachAdapter(io: Server): void {
    let isInterrupted = false;

    function handleInterruption(error?: Error): void {
      if (!isInterrupted) logger.warn({ reason: error?.message }, 'redis connection lost');
      isInterrupted = true;
    }

    function handleReady(): void {
      if (!isInterrupted || !isConnected()) return;
      isInterrupted = false;
      logger.info('redis connection restored');
      // Events and session revocations were lost. A socket that reconnects is authenticated again and catches up.
      io.disconnectSockets(true);
    }

    function registerClient(client: Redis): Redis {
      clients.push(client);
      client.on('error', handleInterruption).on('reconnecting', () => handleInterruption());
      return client.on('ready', handleReady);
    }

    // The adapter creates its readers with duplicate(), which would copy PUBLISHER_OPTIONS.
    class Publisher extends Redis {
      override duplicate(): Redis {
        return registerClient(new Redis(redisUrl, READER_OPTIONS));
      }
    }

    const publisher = registerClient(new Publisher(redisUrl, PUBLISHER_OPTIONS));
    io.adapter(createAdapter(publisher, { streamName: 'paraph:events', channelPrefix: 'paraph', onlyPlaintext: true }));
  }

  return { attachAdapter, isConnected, close: () => clients.forEach((client) => client.disconnect()) };
}
