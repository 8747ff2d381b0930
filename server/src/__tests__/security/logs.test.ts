import { MAIL_PASSWORD } from '@paraph/dev/mail/mail-account';
import { startRejectingSmtpServer } from '@paraph/dev/mail/rejecting-smtp-server';
import { extractCode } from '@paraph/dev/mailbox';
import { buildLoopbackUrl } from '@paraph/dev/network';
import { SIGN_ON_CLIENT } from '@paraph/dev/sign-on/client';
import { getSigningToken } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql, { raw } from 'sql-template-tag';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { createLogger } from '#infrastructure/logger';
import { createSmtpMailer } from '#infrastructure/mailer/mailer';

import { listTables } from './support/database-snapshot';
import { createFixture } from './support/fixture';
import { canChangeState, runOperation } from './support/operations';
import { buildValidInputs, getEntitledMember } from './support/valid-inputs';
import { PRIVATE_WORD } from './support/work-records';

let logText = '';
const logger = createLogger('debug', { write: (line) => (logText += line) });
const server = await startTestServer({ dependencies: { logger } });
const fixture = await createFixture(server);
const { configuration, database, mailer } = server.services;
const { owner } = fixture.members;

afterEach(() => (logText = ''));

function findLoggedSecrets(): string[] {
  const { calendarAddress, downloadToken, linkCredentials, members, signOn } = fixture;
  const secrets = [
    ...Object.values(members).map(({ connection }) => connection.token),
    ...server.mailbox.emails.map(extractCode),
    ...[linkCredentials.link.token, downloadToken],
    ...[signOn.state, signOn.linkToken, signOn.grant.code, signOn.grant.codeVerifier],
    ...[configuration.SECRET_KEY, SIGN_ON_CLIENT.clientSecret, MAIL_PASSWORD, calendarAddress],
    PRIVATE_WORD,
  ];
  return secrets.filter((secret): secret is string => secret !== undefined && isLogged(secret));
}

/** The digits of a code can occur by chance as a process id, or inside a timestamp, a duration or a UUID. */
function isLogged(secret: string): boolean {
  if (!/^\d+$/.test(secret)) return logText.includes(secret);
  return new RegExp(`(?<![\\da-f]|\\d\\.|"pid":)${secret}(?![\\da-f])`).test(logText);
}

/** Makes every write fail with an error whose message holds the row. */
async function failEveryWrite(): Promise<void> {
  await database.executeStatement(sql`
    CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE data_exception USING MESSAGE = concat(OLD, NEW), DETAIL = concat(OLD, NEW); END $$`);
  onTestFinished(async () => void (await database.executeStatement(sql`DROP FUNCTION quote_row CASCADE`)));
  for (const { name } of await listTables(database)) {
    if (name === 'rate_limits') continue;
    await database.executeStatement(sql`
      CREATE TRIGGER quote_row BEFORE INSERT OR UPDATE OR DELETE ON ${raw(name)}
      FOR EACH ROW EXECUTE FUNCTION quote_row()`);
  }
}

/** Sends each e-mail to an SMTP server whose rejection repeats the subject and text, as a spam filter's can. */
function rejectEveryEmail(): void {
  vi.spyOn(mailer, 'sendEmail').mockImplementation(async (email) => {
    server.mailbox.addEmail(email);
    const smtpServer = await startRejectingSmtpServer(451, `${email.subject} ${email.text}`.replace(/\s+/g, ' '));
    onTestFinished(() => smtpServer.close());
    await createSmtpMailer({ ...configuration, SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp') }).sendEmail(email);
  });
}

it('logs no secret or user text for any operation or job', async () => {
  for (const [rowName, input] of buildValidInputs(fixture)) {
    const reply = await runOperation(getEntitledMember(fixture, rowName).connection, rowName, input);
    if (canChangeState(rowName, reply)) await fixture.restoreDatabase();
  }

  expect(logText).toContain('"path":"/sign/:token"');
  expect(findLoggedSecrets()).toEqual([]);
});

it('logs the code of a database error, but not the row that it quotes', async () => {
  await failEveryWrite();

  for (const [rowName, input] of buildValidInputs(fixture)) {
    await runOperation(getEntitledMember(fixture, rowName).connection, rowName, input);
  }

  expect(logText).toContain('"code":"22000"');
  expect(findLoggedSecrets()).toEqual([]);
});

it('logs the status of an SMTP rejection, but not the code that it quotes', async () => {
  rejectEveryEmail();

  await expect(owner.api.requestSignInCode({ email: owner.email })).rejects.toMatchObject({ status: 503 });

  expect(logText).toContain('"responseCode":451');
  expect(findLoggedSecrets()).toEqual([]);
});

it('logs a failed job, but not the signing link that its error quotes', async () => {
  rejectEveryEmail();
  await owner.api.resendSignatureRequest({
    documentId: fixture.documents.signing.id,
    signatureId: fixture.linkSignature.id,
  });

  await server.runJobs();

  expect(logText).toContain('job failed');
  expect(logText).not.toContain(getSigningToken(server, fixture.linkSignature.signerEmail));
});
