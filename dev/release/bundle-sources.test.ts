import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DEV_SOURCE_PATTERN = /^(dev|e2e|mobile\/test)\/|@paraph\/(dev|preview|e2e)\//;

/** Returns the paths, relative to the repository, of the sources in every source map in `outputDirectory`. */
function listBundledSources(outputDirectory: string): string[] {
  const directory = path.join(REPOSITORY_DIRECTORY, outputDirectory);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readSourcePaths(path.join(directory, fileName)))
    .map((sourcePath) => resolveSourcePath(outputDirectory, sourcePath));
}

function readSourcePaths(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

/** Metro writes `/<path in the repository>`, and esbuild a path relative to the source map. */
function resolveSourcePath(outputDirectory: string, sourcePath: string): string {
  return sourcePath.startsWith('/') ? sourcePath.slice(1) : path.posix.join(outputDirectory, sourcePath);
}

describe.each([
  { name: 'server', outputDirectory: 'server/dist', entryPath: 'server/src/main.ts' },
  { name: 'iOS', outputDirectory: 'mobile/dist/_expo/static/js/ios', entryPath: 'mobile/index.ts' },
  { name: 'Android', outputDirectory: 'mobile/dist/_expo/static/js/android', entryPath: 'mobile/index.ts' },
])('$name bundle', ({ outputDirectory, entryPath }) => {
  it('contains the production entry point', () => {
    expect(listBundledSources(outputDirectory)).toContain(entryPath);
  });

  it('contains no development or test code', () => {
    expect(listBundledSources(outputDirectory).filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath))).toEqual([]);
  });
});
