import type { NotificationType, RecordType, ServerEvents } from '@paraph/api-schema';
import { runAgent } from '@paraph/dev/agent-actors';
import type { MemberActor } from '@paraph/dev/api-actors';
import { askAssistant } from '@paraph/dev/assistant-actors';
import { markRead, sendMessage } from '@paraph/dev/chat-actors';
import { approvePendingStep, getPendingStepInput, returnPendingStep } from '@paraph/dev/document-actors';
import { createDrawnMark, requestSignatures, signInApp } from '@paraph/dev/signing-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { connectSocket, type TestSocket } from '@paraph/dev/testing/test-socket';
import { createAssignment, getProcessTaskId, startSupport } from '@paraph/dev/work-actors';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';

import { createDailyReminders } from '#features/notification-digest/daily-reminders';
import { queueNotificationEmails } from '#features/notification-digest/notification-email';
import { HOUR_MS } from '#infrastructure/clock';

import { createFixture } from './support/fixture';
import { emitEvent, runOperation } from './support/operations';

/** The names of the recipients, in the order of `createMembers`, and the action that reaches them. */
type Case = [recipientNames: string, runAction: () => Promise<unknown>];

const server = await startTestServer();
const fixture = await createFixture(server);
const { database } = server.services;
const { members, privateChat, privateMessage, sharedChat, earlyMessage, linkSignature, partnerSignature } = fixture;
const { invited, partner, employee, manager, admin, owner, colleague } = members;
const { draft, submitted, approved, signing } = fixture.documents;

const mentionEveryone = Object.values(members)
  .map(({ displayName }) => `@${displayName}`)
  .join(' ');
const cancelSigning = () => owner.api.cancelSigning({ documentId: signing.id });
const sendReminder = (itemId: string) => manager.api.sendReminder({ itemId });

async function completeSigning(): Promise<void> {
  await signInApp(partner, partnerSignature);
  await admin.api.signDocument({ ...fixture.linkCredentials, mark: createDrawnMark(), hasConsented: true });
  await server.runJobs();
}

async function runDueDateReminders(): Promise<void> {
  await createAssignment(owner, colleague, { dueDate: fixture.today });
  server.clock.setTime(`${fixture.today}T23:00Z`);
  await createDailyReminders(server.services);
}

const EVENT_CASES: Record<Exclude<keyof ServerEvents, 'record:changed'>, Case> = {
  'message:new': ['owner colleague', () => sendMessage(owner, privateChat)],
  'message:updated': [
    'employee manager admin owner',
    () => owner.api.editMessage({ messageId: earlyMessage.id, text: 'Edited' }),
  ],
  typing: ['colleague', () => runOperation(owner.connection, 'typing', { conversationId: privateChat.id })],
  read: ['owner colleague', async () => markRead(colleague, await sendMessage(owner, privateChat))],
  'agent:reply': ['owner colleague', () => runAgent(server, owner, privateMessage, '@hr hello')],
  'approval:changed': ['manager owner colleague', cancelSigning],
  'notification:new': ['colleague', () => sendMessage(owner, privateChat, mentionEveryone)],
};

/** The server announces no change of the other record types. */
const RECORD_CHANGE_CASES: Partial<Record<RecordType, Case>> = {
  member: ['employee manager admin owner colleague', () => colleague.api.updateProfile({ displayName: 'Tomas' })],
  conversation: ['owner colleague', () => owner.api.renameGroup({ conversationId: privateChat.id, title: 'Fair' })],
  document: ['partner manager owner colleague', cancelSigning],
  task: ['manager owner', () => owner.api.completeTask({ taskId: fixture.openTask.id })],
  notification: ['colleague', () => colleague.api.markNotificationsRead({})],
  mail: ['owner', () => owner.api.disconnectMailbox({})],
  calendar: ['owner', () => owner.api.disconnectCalendar({ connectionId: fixture.calendarConnection.id })],
  agent_setting: [
    'employee manager admin owner colleague',
    () => admin.api.updateAgentSetting({ agent: 'hr', isEnabled: false }),
  ],
  agent_run: ['owner', () => runAgent(server, owner, sharedChat, '@hr hello')],
  policy: ['employee manager admin owner colleague', () => admin.api.deletePolicy({ policyId: fixture.policy.id })],
  assistant_message: ['owner', () => askAssistant(owner, 'My tasks')],
};

const NOTIFICATION_CASES: Record<NotificationType, Case> = {
  approval_requested: [
    'colleague',
    () => owner.api.submitDocument({ documentId: draft.id, approverIds: [colleague.id, employee.id] }),
  ],
  approval_reminder: ['colleague', () => sendReminder(submitted.id)],
  document_registered: [
    'colleague',
    () =>
      owner.api.registerProposal({
        agentRunId: fixture.mailRun.id,
        kind: 'letter',
        title: 'Letter',
        ownerId: colleague.id,
      }),
  ],
  document_returned: ['owner', () => returnPendingStep(colleague, submitted)],
  document_rejected: [
    'owner',
    () => colleague.api.rejectDocument({ ...getPendingStepInput(submitted), comment: 'No' }),
  ],
  document_approved: ['owner', () => approvePendingStep(colleague, submitted)],
  document_reminder: ['owner', () => sendReminder(draft.id)],
  signature_requested: ['partner', () => requestSignatures(owner, approved, [partner, employee], { isOrdered: true })],
  signature_reminder: ['partner', () => sendReminder(signing.id)],
  signature_declined: ['owner', () => admin.api.declineSignature(fixture.linkCredentials)],
  signature_completed: ['owner', completeSigning],
  task_assigned: ['colleague', () => createAssignment(owner, colleague)],
  task_completed: [
    'colleague',
    async () => owner.api.completeTask({ taskId: (await createAssignment(colleague, owner)).id }),
  ],
  task_due: ['colleague', runDueDateReminders],
  task_reminder: ['owner', async () => sendReminder(getProcessTaskId(await startSupport(colleague, owner)))],
  mention: ['colleague', () => sendMessage(owner, privateChat, mentionEveryone)],
  direct_message: [
    'partner',
    async () => sendMessage(owner, await owner.api.openDirectConversation({ memberId: partner.id })),
  ],
};

const EMAIL_CASES: Record<string, Case> = {
  'sign-in code': ['owner', () => admin.api.requestSignInCode({ email: owner.email })],
  invitation: ['invited', () => admin.api.resendInvitation({ memberId: invited.id })],
  'signing link': [
    'counterparty',
    () => owner.api.resendSignatureRequest({ documentId: signing.id, signatureId: linkSignature.id }),
  ],
  'signing code': ['counterparty', () => admin.api.requestSigningCode(fixture.linkCredentials.link)],
  'closed signature request': ['partner counterparty', cancelSigning],
  'sealed copy': ['partner owner counterparty', completeSigning],
  'notification digest': [
    'colleague',
    async () => {
      await database.executeStatement(sql`DELETE FROM notifications`);
      await sendMessage(owner, privateChat, mentionEveryone);
      server.clock.advanceTime(HOUR_MS);
      await queueNotificationEmails(server.services);
    },
  ],
};

/** `removed` and `invited` get a socket too, as if its disconnect had been lost. */
async function listSocketRecipients(runAction: Case[1], hasEvent: (socket: TestSocket) => boolean): Promise<string> {
  await database.executeStatement(sql`UPDATE members SET status = 'active', invitation_expires_at = NULL`);
  const connectMember = async ([name, member]: [string, MemberActor]) => ({ name, ...(await connectSocket(member)) });
  const sockets = await Promise.all(Object.entries(members).map(connectMember));
  await fixture.restoreDatabase();

  await runAction();
  // An acknowledgement arrives after every event that was emitted before it.
  await Promise.all(sockets.map(({ socket }) => emitEvent(socket, 'read', {})));
  return sockets
    .filter(hasEvent)
    .map(({ name }) => name)
    .join(' ');
}

/** An address that belongs to nobody in the fixture is returned as it is. */
function formatRecipients(emails: string[]): string {
  const recipients = Object.entries({ ...members, counterparty: { email: linkSignature.signerEmail } });
  const names = recipients.filter(([, { email }]) => emails.includes(email)).map(([name]) => name);
  const unknownEmails = emails.filter((email) => !recipients.some(([, recipient]) => recipient.email === email));
  return [...names, ...unknownEmails].join(' ');
}

beforeEach(() => fixture.restoreDatabase());

describe('socket event', () => {
  it.each(Object.entries(EVENT_CASES))('%s', async (eventName, [expectedNames, runAction]) => {
    const hasEvent = (socket: TestSocket) => socket.getEvents(eventName as keyof ServerEvents).length > 0;

    expect(await listSocketRecipients(runAction, hasEvent)).toBe(expectedNames);
  });

  it.each(Object.entries(RECORD_CHANGE_CASES))('record:changed of %s', async (type, [expectedNames, runAction]) => {
    const hasEvent = (socket: TestSocket) =>
      socket.getEvents('record:changed').some(({ recordType }) => recordType === type);

    expect(await listSocketRecipients(runAction, hasEvent)).toBe(expectedNames);
  });
});

it.each(Object.entries(NOTIFICATION_CASES))('notification %s', async (type, [expectedNames, runAction]) => {
  await database.executeStatement(sql`DELETE FROM notifications`);

  await runAction();

  const emails = await database.queryColumn<string>(sql`
    SELECT email FROM users JOIN members ON members.user_id = users.id
    WHERE members.id IN (SELECT recipient_id FROM notifications WHERE type = ${type})`);
  expect(formatRecipients(emails)).toBe(expectedNames);
});

it.each(Object.entries(EMAIL_CASES))('e-mail with the %s', async (_name, [expectedNames, runAction]) => {
  const previousCount = server.mailbox.emails.length;

  await runAction();
  await server.runJobs();

  expect(formatRecipients(server.mailbox.emails.slice(previousCount).map(({ to }) => to))).toBe(expectedNames);
});
