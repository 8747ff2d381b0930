import type { Logger } from 'pino';
import sql from 'sql-template-tag';

import type { Queryable } from './database/database';

const FLUSH_DELAY_MS = 1000;

interface WindowCount {
  key: string;
  windowEnd: number;
  count: number;
}

/**
 * Counts in memory, and adds all new counts to `rate_limits` in one statement a second. That statement returns the
 * totals of all processes, so a total is late by at most the attempts of the last two flush intervals.
 */
export class BatchedCounter {
  private readonly totals = new Map<string, WindowCount>();
  private readonly increments = new Map<string, WindowCount>();
  private readonly database: Queryable;
  private readonly logger: Logger;
  private flushTimer: NodeJS.Timeout | undefined;

  constructor(database: Queryable, logger: Logger) {
    this.database = database;
    this.logger = logger;
  }

  /** Counts one attempt in the window of `windowMs` that contains `currentTime`. Both times are epoch milliseconds. */
  incrementCount(key: string, currentTime: number, windowMs: number): WindowCount {
    this.flushTimer ??= setTimeout(() => void this.flushIncrements(currentTime), FLUSH_DELAY_MS);
    const windowEnd = currentTime - (currentTime % windowMs) + windowMs;
    incrementEntry(this.increments, key, windowEnd);
    return incrementEntry(this.totals, key, windowEnd);
  }

  /** Drops the counts that are not stored yet. */
  close(): void {
    clearTimeout(this.flushTimer);
  }

  private async flushIncrements(currentTime: number): Promise<void> {
    this.flushTimer = undefined;
    for (const { key, windowEnd } of this.totals.values()) {
      if (windowEnd <= currentTime) this.totals.delete(key);
    }
    const increments = [...this.increments.values()];
    this.increments.clear();

    try {
      for (const { key, windowEnd, count } of await addStoredCounts(this.database, increments)) {
        const total = this.totals.get(key);
        if (total?.windowEnd !== windowEnd) continue;
        total.count = Math.max(total.count, count + (this.increments.get(key)?.count ?? 0));
      }
    } catch (error) {
      // `totals` still holds this process's own attempts.
      this.logger.warn({ err: error }, 'rate limit counts were not stored');
    }
  }
}

function incrementEntry(entries: Map<string, WindowCount>, key: string, windowEnd: number): WindowCount {
  const previousEntry = entries.get(key);
  const entry = { key, windowEnd, count: previousEntry?.windowEnd === windowEnd ? previousEntry.count + 1 : 1 };
  entries.set(key, entry);
  return entry;
}

/** Rows are locked in key order, so that two processes cannot deadlock. */
function addStoredCounts(database: Queryable, increments: WindowCount[]): Promise<WindowCount[]> {
  return database.queryRows(sql`
    INSERT INTO rate_limits AS stored (key, points, expire)
    SELECT * FROM json_to_recordset(${JSON.stringify(increments)}) AS (key text, count integer, "windowEnd" bigint)
    ORDER BY key
    ON CONFLICT (key) DO UPDATE
    SET points = excluded.points + CASE WHEN stored.expire = excluded.expire THEN stored.points ELSE 0 END,
      expire = excluded.expire
    WHERE stored.expire <= excluded.expire
    RETURNING key, points AS count, expire AS window_end`);
}
