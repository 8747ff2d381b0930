import { afterAll, vi } from 'vitest';

import { createPostgresCluster, type PostgresCluster } from './postgres-cluster';
import { startTcpProxy, type TcpProxy } from './tcp-proxy';
import type { ServerHandle } from '../../src/api-actors';
import { startSmtpServer } from '../../src/mail/smtp-server';
import { buildLoopbackUrl, findFreePort } from '../../src/network';
import { createDeployment, type Deployment } from '../../src/production-server';

/** `baseUrl` leads through `clientProxy`. */
export interface FaultEnvironment extends ServerHandle, Pick<Deployment, 'data' | 'mailbox'> {
  cluster: PostgresCluster;
  clientProxy: TcpProxy;
  smtpProxy: TcpProxy;
  getServerPid(): number;
  /** Nothing else restarts the server, so a crash fails the test. */
  killAndRestartServer(): Promise<void>;
}

/** Starts a production server with its own PostgreSQL cluster. Await it at the top level of a test file. */
export async function startFaultEnvironment(): Promise<FaultEnvironment> {
  const cluster = await createPostgresCluster();
  vi.stubEnv('DATABASE_URL', cluster.url);
  const deployment = await createDeployment();
  const smtpServer = await startSmtpServer((email) => deployment.mailbox.addEmail(email));
  const smtpProxy = await startTcpProxy(smtpServer.port);
  const variables = { PORT: String(await findFreePort()), SMTP_URL: buildLoopbackUrl(smtpProxy.port, 'smtp') };
  let server = await deployment.startServer(variables);
  const clientProxy = await startTcpProxy(server.port);

  afterAll(async () => {
    await Promise.allSettled([clientProxy.stop(), smtpProxy.stop(), smtpServer.close(), deployment.close()]);
    await cluster.close();
  });

  return {
    baseUrl: buildLoopbackUrl(clientProxy.port),
    getSignInCode: (email) => server.getSignInCode(email),
    data: deployment.data,
    mailbox: deployment.mailbox,
    cluster,
    clientProxy,
    smtpProxy,
    getServerPid: () => server.pid,
    async killAndRestartServer() {
      await server.stop('SIGKILL');
      server = await deployment.startServer(variables);
    },
  };
}
