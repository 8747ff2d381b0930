import type { UserActor } from '@paraph/dev/api-actors';
import { type DevStack, startDevStack } from '@paraph/dev/dev-stack';
import { dropDatabase } from '@paraph/dev/postgres';
import { deleteData, type ServerData } from '@paraph/dev/server-data';
import { createMigratedDatabase, createTestData } from '@paraph/dev/testing/test-data';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { createPhonePage } from './phone';

interface Fixtures {
  /** The real server with a database for this test alone. */
  stack: DevStack;
  /** Opens the app at `path` on a new phone, signed in as `actor` or else signed out. */
  openPhone(actor?: UserActor, path?: string): Promise<Page>;
  /** As `openPhone`, but the app starts only with `page.goto`, so that its first requests can be intercepted. */
  createPhone(actor?: UserActor): Promise<Page>;
}

interface WorkerFixtures {
  /** What the data of each `stack` is copied from; by default a migrated database without rows. */
  templateData: Partial<ServerData>;
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  templateData: [
    // Playwright reads a fixture's dependencies from this pattern, even when there is none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const databaseUrl = await createMigratedDatabase();
      await provide({ databaseUrl });
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],

  async stack({ templateData }, provide) {
    const data = await createTestData(templateData);
    try {
      const stack = await startDevStack(data);
      await provide(stack);
      await stack.stop();
    } finally {
      await deleteData(data);
    }
  },

  async createPhone({ browser, stack }, provide) {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    await provide(async (actor) => {
      const page = await createPhonePage(browser, stack.previewUrl, actor);
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  async openPhone({ createPhone }, provide) {
    await provide(async (actor, path = '/') => {
      const page = await createPhone(actor);
      await page.goto(path);
      return page;
    });
  },
});

export { expect };
