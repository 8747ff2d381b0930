import sql, { raw } from 'sql-template-tag';

import type { Database } from '#infrastructure/database/database';

/** Returns each table with the comma-separated names of its writable columns. */
export function listTables(database: Database): Promise<{ name: string; columns: string }[]> {
  return database.queryRows(sql`
    SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);
}

/** Copies every table, and returns the function that restores the rows that differ and drops the queued jobs. */
export async function createDatabaseSnapshot(database: Database): Promise<() => Promise<void>> {
  const tables = await listTables(database);
  const copies = tables.map(
    ({ name }) => `CREATE TABLE snapshot.${name} AS SELECT *, ${name}.*::text AS row_text FROM ${name};`,
  );
  const deletions = tables.map(
    ({ name }) => `DELETE FROM ${name} WHERE ${name}.*::text NOT IN (SELECT row_text FROM snapshot.${name});`,
  );
  const insertions = tables.map(
    ({ name, columns }) => `
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM snapshot.${name} WHERE row_text NOT IN (SELECT ${name}.*::text FROM ${name});`,
  );
  // Only the procedure defers these foreign keys, so that its tables need no order. The server's checks stay immediate.
  const foreignKeyChanges = await database.queryColumn<string>(sql`
    SELECT format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE;', conrelid::regclass, conname)
    FROM pg_constraint WHERE contype = 'f' AND NOT condeferrable AND connamespace = 'public'::regnamespace`);
  const triggerTables = await database.queryColumn<string>(sql`
    SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal`);
  const setTriggers = (state: 'DISABLE' | 'ENABLE') =>
    triggerTables.map((name) => `ALTER TABLE ${name} ${state} TRIGGER USER;`).join('');

  await database.executeStatement(
    raw(`DO $setup$ BEGIN
      CREATE SCHEMA snapshot;
      ${copies.join('')}
      ${foreignKeyChanges.join('')}
      CREATE PROCEDURE snapshot.restore_tables() LANGUAGE plpgsql AS $$ BEGIN
        -- The rate limiter writes its batched counts on a timer, also during a restore.
        LOCK TABLE rate_limits IN EXCLUSIVE MODE;
        PERFORM graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs;
        ${setTriggers('DISABLE')}
        SET CONSTRAINTS ALL DEFERRED;
        ${deletions.join('')}
        ${insertions.join('')}
        SET CONSTRAINTS ALL IMMEDIATE;
        ${setTriggers('ENABLE')}
      END $$;
    END $setup$`),
  );

  return async () => {
    await database.executeStatement(sql`CALL snapshot.restore_tables()`);
  };
}
