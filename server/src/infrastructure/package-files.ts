import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved through the package name, because this module is in src/ during development and in dist/ after the build.
const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@paraph/server/package.json'));

/** Returns the absolute path of a file that ships beside the code, such as a migration or a template. */
export function resolvePackagePath(relativePath: string): string {
  return path.join(packageDirectory, relativePath);
}
