import type { TestProject } from 'vitest/node';

import { dropDatabase } from '../postgres';
import { createMigratedDatabase } from './test-data';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Vitest's global setup: migrates one database, which every test file then copies. */
export default async function createTemplateDatabase(project: TestProject): Promise<() => Promise<void>> {
  const databaseUrl = await createMigratedDatabase();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
