import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import { execa } from 'execa';

import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 250;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// With these, Expo CLI calls no Expo service, downloads nothing and opens no window.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export interface MetroOptions {
  /** The prefix of this process's output lines. */
  label: string;
  projectUrl: URL;
  port: number;
  host: 'lan' | 'localhost';
}

export interface MetroProcess {
  /** Rejects with `SetupError` when Metro exits with a non-zero code. */
  waitForExit(): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves when Metro answers requests. execa ends the subprocess if this process exits first. */
export async function startMetro({ label, projectUrl, port, host }: MetroOptions): Promise<MetroProcess> {
  function* prefixLine(line: unknown): Generator<string> {
    if (line) yield `[${label}] ${String(line)}`;
  }

  const subprocess = execa(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port), '--host', host], {
    cwd: projectUrl,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    stdio: ['ignore', [prefixLine, 'inherit'], [prefixLine, 'inherit']],
    buffer: false,
    reject: false,
  });

  async function waitForExit(): Promise<void> {
    const { exitCode } = await subprocess;
    if (exitCode) throw new SetupError(`Metro exited with code ${exitCode}; see the [${label}] lines above.`);
  }

  await Promise.race([waitUntilListening(port), waitForExit()]);
  return {
    waitForExit,
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}

async function waitUntilListening(port: number): Promise<void> {
  const fetchStatus = (): Promise<Response | null> => fetch(`http://localhost:${port}/status`).catch(() => null);
  while (!(await fetchStatus())) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}
