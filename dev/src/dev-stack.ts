import { fileURLToPath } from 'node:url';

import { createLogger } from '@paraph/server/infrastructure/logger';
import type { Email } from '@paraph/server/infrastructure/mailer/mailer';
import { startServer } from '@paraph/server/start-server';
import createPrettyStream from 'pino-pretty';

import type { ServerHandle } from './api-actors';
import { type CalendarServer, startCalendarServer } from './calendar/calendar-server';
import { addDemoMailAccounts } from './demo/inboxes/demo-inboxes';
import { createFakeNetwork } from './fake-network';
import { type PreviewSource, startGateway } from './gateway';
import { waitForJobs } from './job-queue';
import { type MailProvider, startMailProvider } from './mail/mail-provider';
import { startSmtpServer } from './mail/smtp-server';
import { Mailbox } from './mailbox';
import { buildLoopbackUrl, findFreePort } from './network';
import type { ServerData } from './server-data';
import { createDevDependencies } from './server-dependencies';
import { startIdentityProvider } from './sign-on/identity-provider';
import { TestClock } from './testing/test-clock';

const EXPORTED_PREVIEW: PreviewSource = { directory: fileURLToPath(new URL('../preview/dist', import.meta.url)) };

const logStream = createPrettyStream({ sync: true, ignore: 'pid,hostname' });

/** By default everything listens on a free loopback port, and the gateway serves the exported preview. */
export interface DevStackOptions {
  apiPort?: number;
  previewPort?: number;
  preview?: PreviewSource;
  /** Overrides of the server's configuration. */
  environment?: Record<string, string>;
  /** Lets users connect real mail, calendar and sign-on servers beside the fakes. */
  usesDns?: boolean;
  onEmail?(email: Email): void;
}

export interface DevStack extends ServerHandle {
  previewUrl: string;
  databaseUrl: string;
  clock: TestClock;
  mailbox: Mailbox;
  mailProvider: MailProvider;
  calendarServer: CalendarServer;
  /** Resolves when the queued jobs have run, so that their e-mails are in `mailbox`. */
  waitForJobs(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server on `data`, the fakes of the services that it calls, and the preview's gateway. */
export async function startDevStack(data: ServerData, options: DevStackOptions = {}): Promise<DevStack> {
  const clock = new TestClock();
  const mailbox = new Mailbox();
  const network = await createFakeNetwork({ usesDns: options.usesDns });
  const receiveEmail = (email: Email): void => {
    mailbox.addEmail(email);
    options.onEmail?.(email);
  };
  const smtpServer = await startSmtpServer(receiveEmail);
  const mailProvider = await startMailProvider(network, receiveEmail);
  await addDemoMailAccounts(mailProvider);

  const apiPort = options.apiPort ?? (await findFreePort());
  const baseUrl = buildLoopbackUrl(apiPort);
  const gateway = await startGateway(baseUrl, options.preview ?? EXPORTED_PREVIEW, options.previewPort);
  const previewUrl = buildLoopbackUrl(gateway.port);
  const dependencies = await createDevDependencies({
    DATABASE_URL: data.databaseUrl,
    STORAGE_DIRECTORY: data.storageDirectory,
    SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp'),
    PORT: String(apiPort),
    PUBLIC_URL: baseUrl,
    SIGN_ON_REDIRECT_URLS: `${previewUrl}/sso`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    ...options.environment,
  });
  const calendarServer = await startCalendarServer(network);
  const identityProvider = await startIdentityProvider(network, dependencies.configuration);
  const logger = createLogger(dependencies.configuration.LOG_LEVEL, logStream);
  const server = await startServer({ ...dependencies, clock, logger, outbound: network.outbound });

  return {
    baseUrl,
    previewUrl,
    databaseUrl: data.databaseUrl,
    clock,
    mailbox,
    mailProvider,
    calendarServer,
    getSignInCode: (email) => mailbox.getLatestCode(email),
    waitForJobs: () => waitForJobs(dependencies.pool),
    async stop() {
      await gateway.close();
      await server.stop();
      await calendarServer.close();
      await identityProvider.close();
      await smtpServer.close();
      await mailProvider.close();
    },
  };
}
