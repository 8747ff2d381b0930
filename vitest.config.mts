import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('./mobile', import.meta.url)) };

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias },
        test: {
          name: 'unit',
          include: ['{api-schema/src,mobile/lib,mobile/stores}/**/*.test.ts', 'server/src/**/*.unit.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        resolve: { alias },
        test: {
          name: 'server',
          include: ['{server,dev}/src/**/*.test.ts'],
          exclude: ['**/*.{unit,interop}.test.ts'],
          globalSetup: 'dev/src/testing/template-database.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
          restoreMocks: true,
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
