import { uploadFile } from '@paraph/dev/api-actors';
import { getAnswer } from '@paraph/dev/assistant-actors';
import { createPolicy, createPolicyPdf } from '@paraph/dev/policy-actors';
import { getLinkCredentials } from '@paraph/dev/signing-actors';
import type { TestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { assert, beforeEach, vi } from 'vitest';

import { createDatabaseSnapshot } from './database-snapshot';
import { createCalendarRecords, createMailRecords, createSignOnRecords } from './external-records';
import { createMembers, type Members } from './members';
import { createChatRecords, createDocumentRecords, createTaskRecords, PRIVATE_WORD } from './work-records';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Creates one record of every type. Await it at the top level of a test file. */
export async function createFixture(server: TestServer) {
  const { database } = server.services;
  const members = await createMembers(server);
  const { owner } = members;
  const chatRecords = await createChatRecords(server, members);
  const documentRecords = await createDocumentRecords(members);
  const records = {
    ...chatRecords,
    ...documentRecords,
    ...(await createTaskRecords(members, chatRecords.sharedMessage.id)),
    ...(await deliverSealedCopyByLink(server, members, documentRecords.documents.signed.id)),
    ...(await createPolicyRecords(server, members)),
    ...(await createMailRecords(server, members)),
    ...(await createCalendarRecords(server, members)),
    ...(await createAccountRecords(server, members)),
    signOn: await createSignOnRecords(server, members),
    linkCredentials: await getLinkCredentials(server, documentRecords.linkSignature),
    assistantAnswer: await getAnswer(owner, `Create a task to call ${PRIVATE_WORD}`),
  };
  await members.admin.api.removeMember({ memberId: members.removed.id });
  // Only a failed run can be retried.
  await database.executeStatement(sql`UPDATE agent_runs SET status = 'failed' WHERE id = ${records.hrRun.id}`);

  const createdAt = server.clock.getCurrentTime();
  const restoreDatabase = await createDatabaseSnapshot(database);
  beforeEach(() => server.clock.setTime(createdAt));

  const { hrRun, mailRun, leave, invoice, calendarConnection, session } = records;
  const privateIds = [hrRun, mailRun, leave, invoice, calendarConnection, session].map(({ id }) => id);
  const privateDataPattern = new RegExp([PRIVATE_WORD, ...privateIds].join('|'), 'i');
  return { ...records, members, privateDataPattern, restoreDatabase };
}

/** The server sends a download link only when SMTP rejects the size of the attached file. */
async function deliverSealedCopyByLink(server: TestServer, { owner }: Members, documentId: string) {
  const sendEmail = vi.spyOn(server.services.mailer, 'sendEmail').mockImplementation(async (email) => {
    if (email.attachments) throw Object.assign(new Error(), { code: 'EMESSAGE', responseCode: 552, response: '552' });
    server.mailbox.addEmail(email);
  });
  await server.runJobs();
  sendEmail.mockRestore();

  const emailText = server.mailbox
    .getEmails(owner.email)
    .map(({ text }) => text)
    .join('\n');
  const downloadToken = /\/sealed-copies\/([\w-]+)/.exec(emailText)?.[1];
  const sealedFile = (await owner.api.getDocumentSignatures({ documentId })).sealedCopy?.attachment;
  assert(downloadToken && sealedFile);
  return { downloadToken, sealedFile };
}

async function createPolicyRecords(server: TestServer, { admin }: Members) {
  const content = await createPolicyPdf();
  const policy = await createPolicy(admin, content);
  await server.runJobs();
  const [policyRule] = (await admin.api.getPolicy({ policyId: policy.id })).rules;
  assert(policyRule);
  return { policy, policyRule, adminFile: await uploadFile(admin, 'Travel policy.pdf', content) };
}

async function createAccountRecords(server: TestServer, { owner }: Members) {
  await owner.api.requestSignInCode({ email: owner.email });
  const [session] = (await owner.api.listSessions({})).items;
  assert(session);
  return { session, signInCode: server.getSignInCode(owner.email) };
}
