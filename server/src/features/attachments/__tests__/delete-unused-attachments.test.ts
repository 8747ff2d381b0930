import { createWorkspace } from '@paraph/dev/api-actors';
import { createWav } from '@paraph/dev/fixtures/audio';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { expect, it, vi } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

import { storeAttachment } from '../attachment-content';
import type { StoredAttachment } from '../attachment-queries';
import { createAttachment, writeHashedObject } from '../create-attachment';
import { deleteUnusedAttachments } from '../delete-unused-attachments';

const server = await startTestServer();
const { database, fileStorage } = server.services;
const { id: uploadedBy, workspaceId } = await createWorkspace(server);

function createAudioAttachment() {
  return storeAttachment(server.services, { workspaceId, uploadedBy, fileName: 'memo.wav', content: createWav() });
}

/** Returns the key of an object whose upload never continues after the write, as when its process is killed. */
function createOrphanedObject(): Promise<string> {
  return new Promise((resolve) => {
    void createAttachment(server.services, { workspaceId, uploadedBy }, async (objectKey) => {
      await writeHashedObject(fileStorage, objectKey, [createWav()]);
      resolve(objectKey);
      return new Promise(() => {});
    });
  });
}

async function runCleanupAfterDays(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await deleteUnusedAttachments(server.services);
}

async function getStorageState({ id, objectKey }: StoredAttachment) {
  const rows = await database.queryRows(sql`SELECT id FROM attachments WHERE id = ${id}`);
  return { hasRow: rows.length > 0, hasObject: await fileStorage.hasObject(objectKey) };
}

it('keeps an unused attachment for 6 days', async () => {
  const attachment = await createAudioAttachment();

  await runCleanupAfterDays(6);

  expect(await getStorageState(attachment)).toEqual({ hasRow: true, hasObject: true });
});

it('deletes an attachment that is unused after 7 days', async () => {
  const attachment = await createAudioAttachment();

  await runCleanupAfterDays(7);

  expect(await getStorageState(attachment)).toEqual({ hasRow: false, hasObject: false });
});

it('keeps an attachment that a foreign key references', async () => {
  const attachment = await createAudioAttachment();
  await database.executeStatement(sql`CREATE TABLE attachment_references (attachment_id uuid REFERENCES attachments)`);
  await database.executeStatement(sql`INSERT INTO attachment_references VALUES (${attachment.id})`);

  await runCleanupAfterDays(7);

  expect(await getStorageState(attachment)).toEqual({ hasRow: true, hasObject: true });
});

it('keeps the object of an upload that may still be in progress', async () => {
  const objectKey = await createOrphanedObject();

  await runCleanupAfterDays(0.5);

  expect(await fileStorage.hasObject(objectKey)).toBe(true);
});

it('deletes an object that has no attachment after a day', async () => {
  const objectKey = await createOrphanedObject();

  await runCleanupAfterDays(1);

  expect(await fileStorage.hasObject(objectKey)).toBe(false);
});

it('deletes an object at the next run after storage failed', async () => {
  const attachment = await createAudioAttachment();
  const deleteObjects = vi.spyOn(fileStorage, 'deleteObjects').mockRejectedValue(new Error('EIO'));
  await runCleanupAfterDays(7);
  deleteObjects.mockRestore();

  await runCleanupAfterDays(0);

  expect(await getStorageState(attachment)).toEqual({ hasRow: false, hasObject: false });
});

it('finds a foreign key on every column that holds an attachment id', async () => {
  const unprotectedColumns = await database.queryColumn(sql`
    SELECT relname || '.' || attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relkind = 'r' AND attname LIKE '%attachment_id%' AND NOT EXISTS (
      SELECT FROM pg_constraint WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey))`);

  // An array cannot have a foreign key, so message_attachments has a row with one for each element.
  expect(unprotectedColumns).toEqual(['messages.attachment_ids']);
});
