import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run screenshots -- <directory> [<scenario file name>...] [--grep <title>] [--narrow]';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { grep: { type: 'string', default: '.' }, narrow: { type: 'boolean' } },
});
const [outputDirectory, ...scenarioNames] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(1);
}

const playwrightArguments = [
  createRequire(import.meta.url).resolve('@playwright/test/cli'),
  'test',
  ...scenarioNames.map((name) => `screenshots/${name}`),
  `--project=${values.narrow ? 'narrow-screenshots' : 'screenshots'}`,
  `--grep=${values.grep}`,
];
const { status } = spawnSync(process.execPath, playwrightArguments, {
  cwd: import.meta.dirname,
  // npm runs scripts in the repository root, and sets INIT_CWD to the directory in which it was called.
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory) },
  stdio: 'inherit',
});
process.exit(status ?? 1);
