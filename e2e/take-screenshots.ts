import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { AXE_REPORT_NAME, LAYOUT_REPORT_NAME } from './support/screenshot-reports';

const USAGE =
  'Usage: npm run screenshots -- <directory> [<scenario file name>...] [--grep <title>] [--scale <factor>] [--axe] [--workers <count>]';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    grep: { type: 'string', default: '.' },
    scale: { type: 'string', default: '1' },
    axe: { type: 'boolean' },
    workers: { type: 'string', default: '1' },
  },
});
const [outputDirectory, ...scenarioNames] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(1);
}

// npm runs scripts in the repository root, and sets INIT_CWD to the directory in which it was called.
const screenshotDirectory = path.resolve(process.env.INIT_CWD ?? '.', outputDirectory);
const axeReportPath = values.axe ? path.join(screenshotDirectory, AXE_REPORT_NAME) : undefined;
mkdirSync(screenshotDirectory, { recursive: true });
writeFileSync(path.join(screenshotDirectory, LAYOUT_REPORT_NAME), '');
if (axeReportPath) writeFileSync(axeReportPath, '');

const playwrightArguments = [
  createRequire(import.meta.url).resolve('@playwright/test/cli'),
  'test',
  ...scenarioNames.map((name) => `screenshots/${name}`),
  '--project=screenshots',
  `--grep=${values.grep}`,
  `--workers=${values.workers}`,
];
const { status } = spawnSync(process.execPath, playwrightArguments, {
  cwd: import.meta.dirname,
  env: {
    ...process.env,
    SCREENSHOT_DIRECTORY: screenshotDirectory,
    SCREENSHOT_SCALE: values.scale,
    SCREENSHOT_AXE: values.axe ? '1' : undefined,
  },
  stdio: 'inherit',
});
const violations = axeReportPath ? readFileSync(axeReportPath, 'utf8') : '';
if (violations) console.error(`axe found serious violations; see ${axeReportPath}`);
process.exit(violations ? 1 : (status ?? 1));
