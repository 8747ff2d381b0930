import { tmpdir } from 'node:os';

import { buildLoopbackUrl, findFreePort, LOOPBACK_HOST } from '../network';
import { type RunningProgram, startProgram } from './program';

export interface RedisServer extends RunningProgram {
  port: number;
  url: string;
}

/** Starts the `redis-server` on PATH without persistence. Pass the `port` of a stopped one to restart it. */
export async function startRedisServer(port?: number): Promise<RedisServer> {
  port ??= await findFreePort();
  const commandArguments = ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', '', '--dir', tmpdir()];
  const program = await startProgram('redis-server', commandArguments, { readyText: 'Ready to accept connections' });
  return { ...program, port, url: buildLoopbackUrl(port, 'redis') };
}
