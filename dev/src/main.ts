import { fileURLToPath } from 'node:url';

import type { Email } from '@paraph/server/infrastructure/mailer/mailer';

import { DEMO_LOGINS, DEMO_WORKSPACE } from './demo/people';
import { seedDemoCompany } from './demo/seed';
import { ensureSeededDatabase } from './dev-database';
import { startDevStack } from './dev-stack';
import { FAKE_HOSTS } from './fake-hosts';
import { MAIL_PASSWORD } from './mail/mail-account';
import { startMailPage } from './mail/mail-page';
import { extractCode } from './mailbox';
import { startMetro } from './metro';
import { assertPortAvailable, buildLoopbackUrl, findFreePort, getLanHost, WILDCARD_HOST } from './network';
import { getDevDatabaseUrl } from './postgres';
import type { ServerData } from './server-data';
import { exitWithError } from './setup-error';

/** A development build of the app looks for Metro on 8081, and for the API on 3000 of the same host. */
const PORTS = { api: 3000, metro: 8081, preview: 8090, mail: 8025 };

const DATA: ServerData = {
  databaseUrl: getDevDatabaseUrl(),
  storageDirectory: fileURLToPath(new URL('../.data/storage', import.meta.url)),
};
const MOBILE_PROJECT_URL = new URL('../../mobile', import.meta.url);
const PREVIEW_PROJECT_URL = new URL('../preview', import.meta.url);

async function main(): Promise<void> {
  for (const [serviceName, port] of Object.entries(PORTS)) await assertPortAvailable(port, serviceName);
  await ensureSeededDatabase(DATA.databaseUrl, () => {
    console.log(`Seeding the demo company ${DEMO_WORKSPACE.name}…`);
    return seedDemoCompany(DATA);
  });

  const lanHost = getLanHost();
  const previewMetroPort = await findFreePort();
  const stack = await startDevStack(DATA, {
    apiPort: PORTS.api,
    previewPort: PORTS.preview,
    preview: { metroUrl: `http://localhost:${previewMetroPort}` },
    environment: { HOST: WILDCARD_HOST, PUBLIC_URL: `http://${lanHost}:${PORTS.api}` },
    usesDns: true,
    onEmail: printCode,
  });
  const mailPage = await startMailPage(stack.mailbox, PORTS.mail);
  const metroProcesses = await Promise.all([
    startMetro({ label: 'phone', projectUrl: MOBILE_PROJECT_URL, port: PORTS.metro, host: 'lan' }),
    startMetro({ label: 'preview', projectUrl: PREVIEW_PROJECT_URL, port: previewMetroPort, host: 'localhost' }),
  ]);
  printSummary(lanHost);

  try {
    await Promise.race([waitForStopSignal(), ...metroProcesses.map((metro) => metro.waitForExit())]);
  } finally {
    await Promise.all([...metroProcesses.map((metro) => metro.stop()), mailPage.close(), stack.stop()]);
  }
}

function waitForStopSignal(): Promise<unknown> {
  // The listeners stay registered, because one Ctrl-C arrives twice: from the terminal and from npm.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function printSummary(lanHost: string): void {
  const loginLines = DEMO_LOGINS.map(
    ({ role, email, displayName }) => role.padEnd(10) + email.padEnd(26) + displayName,
  );
  console.log(`
Paraph is running. Press Ctrl-C to stop it.

  Browser preview   ${buildLoopbackUrl(PORTS.preview)}
  Sent e-mail       ${buildLoopbackUrl(PORTS.mail)}
  API               http://${lanHost}:${PORTS.api}
  Metro (phone)     http://${lanHost}:${PORTS.metro}

Test logins for ${DEMO_WORKSPACE.name}. Each sign-in code is printed here.

  ${loginLines.join('\n  ')}

Each staff address has a mailbox on ${FAKE_HOSTS.imap}, with the password ${MAIL_PASSWORD}.
`);
}

function printCode(email: Email): void {
  const code = extractCode(email);
  if (code) console.log(`Code for ${email.to}: ${code}`);
}

await main().catch(exitWithError);
