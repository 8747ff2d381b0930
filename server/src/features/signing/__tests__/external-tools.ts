import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { buildLoopbackUrl, startListener } from '@paraph/dev/network';
import { afterAll, onTestFinished } from 'vitest';

const TIMESTAMP_CONFIGURATION = `
[tsa]
default_tsa = authority
[authority]
serial = serial.txt
signer_cert = timestamp.crt
signer_key = timestamp.key
signer_digest = sha256
default_policy = 1.2.3.4.1
digests = sha256
ess_cert_id_alg = sha256
`;

/** A temporary directory in which programs from PATH run. */
export interface ToolDirectory {
  writeFile(fileName: string, content: Uint8Array | string): Promise<void>;
  readFile(fileName: string): Promise<Buffer>;
  /** Splits `commandLine` at spaces. Returns both output streams, because validators report failures with exit codes. */
  runCommand(commandLine: string): Promise<string>;
}

export async function createToolDirectory(
  registerCleanup: (cleanUp: () => Promise<void>) => void = onTestFinished,
): Promise<ToolDirectory> {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-interop-'));
  registerCleanup(() => rm(directory, { recursive: true }));
  return {
    writeFile: (fileName, content) => writeFile(path.join(directory, fileName), content),
    readFile: (fileName) => readFile(path.join(directory, fileName)),
    runCommand: (commandLine) =>
      new Promise((resolve, reject) => {
        const [program, ...programArguments] = commandLine.split(' ');
        const options = { cwd: directory, encoding: 'latin1', maxBuffer: Infinity } as const;
        execFile(program, programArguments, options, (error, stdout, stderr) =>
          error?.code === 'ENOENT' ? reject(new Error(`program ${program} is not on PATH`)) : resolve(stdout + stderr),
        );
      }),
  };
}

/** Serves `openssl ts` as an RFC 3161 authority on a loopback port. Await it at the top level of a test file. */
export async function startTimestampAuthority(): Promise<{ url: string; certificate: Buffer }> {
  const directory = await createToolDirectory(afterAll);
  await directory.writeFile('timestamp.cnf', TIMESTAMP_CONFIGURATION);
  await directory.runCommand(
    'openssl req -x509 -newkey rsa:2048 -nodes -keyout timestamp.key -out timestamp.crt -subj /CN=Timestamps ' +
      '-addext extendedKeyUsage=critical,timeStamping -addext keyUsage=digitalSignature,nonRepudiation',
  );
  const listener = await startListener(
    createServer(async (request, response) => {
      await directory.writeFile('request.tsq', await buffer(request));
      await directory.runCommand('openssl ts -reply -config timestamp.cnf -queryfile request.tsq -out reply.tsr');
      response.setHeader('Content-Type', 'application/timestamp-reply').end(await directory.readFile('reply.tsr'));
    }),
  );
  afterAll(() => listener.close());
  return { url: buildLoopbackUrl(listener.port), certificate: await directory.readFile('timestamp.crt') };
}
