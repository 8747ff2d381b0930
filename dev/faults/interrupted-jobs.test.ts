import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createWorkspace, inviteMember } from '../src/api-actors';
import { startSmtpServer } from '../src/mail/smtp-server';
import { buildLoopbackUrl } from '../src/network';
import { createDeployment } from '../src/production-server';

const JOB_TIMEOUT_MS = 5 * 60_000;
/** One for each worker of the default group. */
const LIVE_RECIPIENTS = [1, 2, 3, 4].map((number) => `live-${number}@stalled.example`);
const KILLED_RECIPIENT = 'killed@stalled.example';

const deployment = await createDeployment();
const stalledRecipients: string[] = [];
const smtpServer = await startSmtpServer((email) => deployment.mailbox.addEmail(email), {
  disabledCommands: ['AUTH', 'STARTTLS'],
  socketTimeout: 2 * JOB_TIMEOUT_MS,
  onRcptTo({ address }, _session, callback) {
    if (address.endsWith('@stalled.example')) stalledRecipients.push(address);
    else callback();
  },
});

afterAll(async () => {
  await smtpServer.close();
  await deployment.close();
});

function countAttempts(recipient: string): number {
  return stalledRecipients.filter((address) => address === recipient).length;
}

describe('when one of two processes is killed during a job', () => {
  beforeAll(async () => {
    const SMTP_URL = `${buildLoopbackUrl(smtpServer.port, 'smtp')}?socketTimeout=${2 * JOB_TIMEOUT_MS}`;
    const admin = await createWorkspace(await deployment.startServer({ SMTP_URL }));
    await admin.api.inviteMembers({ emails: LIVE_RECIPIENTS, role: 'employee' });
    await vi.waitUntil(() => LIVE_RECIPIENTS.every(countAttempts), JOB_TIMEOUT_MS);

    const killedServer = await deployment.startServer({ SMTP_URL });
    await inviteMember(admin, { email: KILLED_RECIPIENT });
    await vi.waitUntil(() => countAttempts(KILLED_RECIPIENT), JOB_TIMEOUT_MS);
    await killedServer.stop('SIGKILL');
    await deployment.startServer({ SMTP_URL });
  });

  it('its job runs again within 5 minutes, and the older jobs of the live process do not', async () => {
    const getAttemptCounts = () => [KILLED_RECIPIENT, ...LIVE_RECIPIENTS].map(countAttempts);

    await expect.poll(getAttemptCounts, { timeout: JOB_TIMEOUT_MS, interval: 1000 }).toEqual([2, 1, 1, 1, 1]);
  });
});
