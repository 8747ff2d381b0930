import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

const outputDirectory = 'dist';

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/file-worker.ts'],
  outdir: outputDirectory,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // @paraph/api-schema is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@paraph/api-schema'),
  logLevel: 'info',
});
