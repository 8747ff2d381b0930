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

/** Copies every table, and returns the function that restores the copies and drops the queued jobs. */
export async function createDatabaseSnapshot(database: Database): Promise<() => Promise<void>> {
  const tables = await listTables(database);
  const copies = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name};`);
  const deletions = tables.map(({ name }) => `delete_${name} AS (DELETE FROM ${name})`);
  const insertions = tables.map(
    ({ name, columns }) => `insert_${name} AS (
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name})`,
  );
  const triggerTables = await database.queryColumn<string>(sql`
    SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal`);
  const setTriggers = (state: 'DISABLE' | 'ENABLE') =>
    triggerTables.map((name) => `ALTER TABLE ${name} ${state} TRIGGER USER;`).join('');

  // Foreign keys are checked at the end of a statement, so the tables within one need no order.
  await database.executeStatement(
    raw(`DO $setup$ BEGIN
      CREATE SCHEMA snapshot;
      ${copies.join('')}
      CREATE PROCEDURE snapshot.restore_tables() LANGUAGE plpgsql AS $$ BEGIN
        SET LOCAL synchronous_commit = off;
        PERFORM graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs;
        ${setTriggers('DISABLE')}
        WITH ${deletions.join()} SELECT true INTO found;
        WITH ${insertions.join()} SELECT true INTO found;
        SET CONSTRAINTS ALL IMMEDIATE;
        ${setTriggers('ENABLE')}
      END $$;
    END $setup$`),
  );

  return async () => {
    await database.executeStatement(sql`CALL snapshot.restore_tables()`);
  };
}
