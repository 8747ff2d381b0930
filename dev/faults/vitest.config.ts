import { defineConfig } from 'vitest/config';

// These tests run the output of `npm run build` for minutes, so `npm test` does not include them.
export default defineConfig({
  test: {
    name: 'faults',
    globalSetup: 'support/global-setup.ts',
    maxWorkers: 2,
    testTimeout: 360_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
