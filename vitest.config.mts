import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('./mobile', import.meta.url)) };

// Importing the server takes seconds, so the files that one worker runs share their modules.
const sharedOptions = {
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 60_000,
  expect: { poll: { timeout: 50_000 } },
};

export default defineConfig({
  test: {
    // Each worker's server opens up to 16 of PostgreSQL's 100 connections.
    maxWorkers: 4,
    projects: [
      {
        resolve: { alias },
        test: {
          ...sharedOptions,
          name: 'unit',
          include: ['{api-schema/src,mobile/lib,mobile/stores}/**/*.test.ts', '{server,bench}/src/**/*.unit.test.ts'],
        },
      },
      {
        resolve: { alias },
        test: {
          ...sharedOptions,
          name: 'server',
          include: ['{server,dev}/src/**/*.test.ts'],
          exclude: ['**/*.{unit,interop}.test.ts'],
          globalSetup: 'dev/src/testing/template-database.ts',
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'interop',
          include: ['server/src/**/*.interop.test.ts'],
          globalSetup: 'dev/src/testing/template-database.ts',
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
