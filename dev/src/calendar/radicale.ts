import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { buildLoopbackUrl, findFreePort, LOOPBACK_HOST } from '../network';

export const RADICALE_PASSWORD = 'pässword';

export interface Radicale {
  url: string;
  /** `resourcePath` is relative to the collection of `username`. */
  sendRequest(username: string, method: string, resourcePath: string, body?: string): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the `radicale` on PATH, on a free loopback port and with empty storage. */
export async function startRadicale(usernames: string[]): Promise<Radicale> {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-radicale-'));
  const passwordFile = path.join(directory, 'users');
  await writeFile(passwordFile, usernames.map((username) => `${username}:${RADICALE_PASSWORD}\n`).join(''));
  const port = await findFreePort();
  const url = buildLoopbackUrl(port);
  const commandArguments = [
    '--config=',
    `--server-hosts=${LOOPBACK_HOST}:${port}`,
    `--storage-filesystem-folder=${directory}`,
    '--auth-type=htpasswd',
    `--auth-htpasswd-filename=${passwordFile}`,
    '--auth-htpasswd-encryption=plain',
    '--auth-delay=0',
    '--logging-level=info',
  ];
  const subprocess = execa('radicale', commandArguments, { reject: false });
  await new Promise<void>((resolve, reject) => {
    subprocess.stderr.on('data', (chunk) => String(chunk).includes('server ready') && resolve());
    void subprocess.then(({ stderr }) => reject(new Error(`radicale is not on PATH or exited early. ${stderr}`)));
  });

  return {
    url,
    async sendRequest(username, method, resourcePath, body) {
      const headers = { Authorization: `Basic ${Buffer.from(`${username}:${RADICALE_PASSWORD}`).toString('base64')}` };
      const response = await fetch(`${url}/${username}/${resourcePath}`, { method, headers, body });
      if (!response.ok) throw new Error(`${method} ${resourcePath} returned status ${response.status}`);
    },
    async stop() {
      subprocess.kill();
      await subprocess;
      await rm(directory, { recursive: true });
    },
  };
}
