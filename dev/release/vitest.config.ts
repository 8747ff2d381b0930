import { defineConfig } from 'vitest/config';

// These tests read the output of `npm run build` and `npm run export:mobile`, so `npm test` does not include them.
export default defineConfig({
  test: { name: 'release', testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } },
});
