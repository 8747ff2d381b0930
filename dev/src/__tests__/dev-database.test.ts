import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { ensureSeededDatabase } from '../dev-database';
import { createTemporaryDatabase, dropDatabase, runQuery } from '../postgres';

let databaseUrl: string;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
});
afterEach(() => dropDatabase(databaseUrl));

async function insertLabel(label: string): Promise<void> {
  await runQuery(databaseUrl, 'CREATE TABLE IF NOT EXISTS labels (label text)');
  await runQuery(databaseUrl, 'INSERT INTO labels VALUES ($1)', [label]);
}

async function listLabels(): Promise<string[]> {
  const { rows } = await runQuery(databaseUrl, 'SELECT label FROM labels');
  return rows.map((row: { label: string }) => row.label);
}

describe('ensureSeededDatabase', () => {
  it('creates and seeds a missing database', async () => {
    await dropDatabase(databaseUrl);

    await ensureSeededDatabase(databaseUrl, () => insertLabel('seed'));

    expect(await listLabels()).toEqual(['seed']);
  });

  it('seeds only once', async () => {
    await ensureSeededDatabase(databaseUrl, () => insertLabel('first seed'));

    await ensureSeededDatabase(databaseUrl, () => insertLabel('second seed'));

    expect(await listLabels()).toEqual(['first seed']);
  });

  it('discards the rows of an interrupted seed', async () => {
    const interruptedSeed = ensureSeededDatabase(databaseUrl, async () => {
      await insertLabel('interrupted seed');
      throw new Error('interrupted');
    });
    await expect(interruptedSeed).rejects.toThrow('interrupted');

    await ensureSeededDatabase(databaseUrl, () => insertLabel('second seed'));

    expect(await listLabels()).toEqual(['second seed']);
  });

  it('does not change a database that already has tables', async () => {
    await insertLabel('existing row');

    await ensureSeededDatabase(databaseUrl, () => insertLabel('seed'));

    expect(await listLabels()).toEqual(['existing row']);
  });
});
