import { startCalendarServer } from '@paraph/dev/calendar/calendar-server';
import { buildCalendar } from '@paraph/dev/calendar/icalendar';
import { connectIcsAddress } from '@paraph/dev/calendar-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { getMailAccount } from '@paraph/dev/mail/mail-account';
import { startMailProvider } from '@paraph/dev/mail/mail-provider';
import { startIdentityProvider } from '@paraph/dev/sign-on/identity-provider';
import { enableSignOn, obtainGrant, obtainLinkToken, startSignOn } from '@paraph/dev/sign-on-actors';
import type { TestServer } from '@paraph/dev/testing/test-server';
import { afterAll, assert } from 'vitest';

import type { Members } from './members';
import { PRIVATE_WORD } from './work-records';

export async function createMailRecords(server: TestServer, { owner }: Members) {
  const provider = await startMailProvider(server.network, (email) => server.mailbox.addEmail(email));
  afterAll(() => provider.close());
  const mailAccount = getMailAccount(`${PRIVATE_WORD}@fjord.example`);
  const attachments = [{ filename: `${PRIVATE_WORD}.docx`, content: Buffer.from(createDocx()) }];
  await provider.addAccount(mailAccount.emailAddress, [
    { from: 'jonas@brandt.example', subject: PRIVATE_WORD, text: PRIVATE_WORD, attachments },
  ]);
  await owner.api.connectMailbox(mailAccount);
  await server.runJobs();

  const [mailItem] = (await owner.api.listMailItems({})).items;
  assert(mailItem);
  await owner.api.startMailRun({ mailItemId: mailItem.id });
  await server.runJobs();
  const { run: mailRun } = await owner.api.getMailRun({ mailItemId: mailItem.id });
  assert(mailRun?.attachment);
  return { mailAccount, mailItem, mailRun, mailFile: mailRun.attachment };
}

export async function createCalendarRecords(server: TestServer, { owner }: Members) {
  const calendarServer = await startCalendarServer(server.network);
  afterAll(() => calendarServer.close());
  const today = server.clock.getCurrentTime().toISOString().slice(0, 10);
  const eventLines = [`SUMMARY:${PRIVATE_WORD}`, `DTSTART;VALUE=DATE:${today.replaceAll('-', '')}`];
  const calendarAddress = calendarServer.publishFile(buildCalendar([eventLines]));
  const calendarConnection = await connectIcsAddress(owner, calendarAddress);
  await server.runJobs();

  const { events } = await owner.api.listCalendarEvents({ firstDay: today, lastDay: today, timeZone: 'UTC' });
  const [calendarEvent] = events;
  assert(calendarEvent);
  return { today, calendarAddress, calendarConnection, calendarEvent };
}

/** Leaves one sign-on of the owner unfinished at each of its steps. */
export async function createSignOnRecords(server: TestServer, { admin, owner }: Members) {
  const provider = await startIdentityProvider(server.network, server.services.configuration);
  afterAll(() => provider.close());
  const name = await enableSignOn(admin);
  const { authorizationUrl } = await startSignOn(server, name);
  const grant = await obtainGrant(server, name, owner.email);
  const linkToken = await obtainLinkToken(server, name, owner.email);
  return { name, grant, linkToken, state: authorizationUrl.searchParams.get('state') ?? '' };
}
