import type { MemberActor, ServerHandle } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';
import { createApprovalTeam, createDocumentInApproval } from '@paraph/dev/document-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import type { Page } from '@playwright/test';

import { disableAirplaneMode, enableAirplaneMode } from '../support/airplane-mode';
import { attachFile, getComposerField, getMessageRows, sendText } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { waitForStoredText } from '../support/storage';

interface OfflineScenario {
  user: MemberActor;
  colleague: MemberActor;
  conversationId: string;
  chatPath: string;
}

/** `user` has one chat with `colleague`, and one document to approve. */
async function createScenario(server: ServerHandle): Promise<OfflineScenario> {
  const { owner: colleague, firstApprover: user } = await createApprovalTeam(server);
  await createDocumentInApproval(colleague, [user], { title: 'Freight contract', content: await createPdf('Terms') });
  const group = await createGroup(colleague, [user], 'Logistics');
  await sendMessage(colleague, group, 'Have a good flight');
  return { user, colleague, conversationId: group.id, chatPath: `/chats/${group.id}` };
}

async function openChat(phone: Page): Promise<void> {
  await phone.getByRole('tab', { name: 'Chats' }).tap();
  await phone.getByRole('button', { name: 'Logistics' }).tap();
  await getMessageRows(phone, 'Have a good flight').waitFor();
}

test('acceptance 11: offline, a message waits and Approve is disabled', async ({ stack, openPhone }) => {
  const { user, colleague, chatPath } = await createScenario(stack);
  const colleaguePhone = await openPhone(colleague, chatPath);
  const phone = await openPhone(user);
  await openChat(phone);
  await enableAirplaneMode(phone);

  await sendText(phone, 'Landing at six');
  await expect(getMessageRows(phone, 'Landing at six')).toContainText('Sending…');
  await phone.getByRole('button', { name: 'Back' }).tap();
  await phone.getByRole('tab', { name: 'Approvals' }).tap();
  await expect(phone.getByRole('button', { name: /^Approve/ })).toBeDisabled();
  await expect(phone.getByText('Needs connection')).toBeVisible();
  await expect(getMessageRows(colleaguePhone)).toHaveCount(1);

  await disableAirplaneMode(phone);
  await expect(getMessageRows(colleaguePhone, 'Landing at six')).toBeVisible();
  await openChat(phone);
  await expect(getMessageRows(phone, 'Landing at six')).not.toContainText('Sending…');
});

test('a cold start without a network shows cached chats and documents', async ({ stack, openPhone }) => {
  const { user, conversationId } = await createScenario(stack);
  const phone = await openPhone(user);

  async function readChatAndDocument(): Promise<void> {
    await openChat(phone);
    await phone.getByRole('button', { name: 'Back' }).tap();
    await phone.getByRole('tab', { name: 'Approvals' }).tap();
    await phone.getByRole('button', { name: /^Freight contract/ }).tap();
    await expect(phone.getByRole('heading', { name: 'Freight contract' })).toBeVisible();
    await phone.getByRole('link', { name: /\.pdf/ }).tap();
    await expect(phone.getByRole('img', { name: 'Page 1' })).toBeVisible();
  }

  await readChatAndDocument();
  await waitForStoredText(phone, 'Have a good flight', `timeline/${conversationId}`);
  await enableAirplaneMode(phone);
  await phone.goto('/');

  await expect(phone.getByText('Offline · showing saved data').first()).toBeVisible();
  await readChatAndDocument();
});

test('a queued file and a draft survive a restart without a network', async ({ stack, openPhone }) => {
  const { user, colleague, chatPath } = await createScenario(stack);
  const phone = await openPhone(user);
  await openChat(phone);
  await enableAirplaneMode(phone);
  await attachFile(phone, { name: 'Boarding pass.pdf', mimeType: 'application/pdf', content: await createPdf('12A') });
  await sendText(phone, 'For the expense report');
  await getMessageRows(phone, 'Sending…').waitFor();
  await getComposerField(phone).fill('One more thing');
  await waitForStoredText(phone, 'One more thing');

  await phone.reload();

  await expect(getMessageRows(phone, 'Boarding pass.pdf')).toContainText('Sending…');
  await expect(getComposerField(phone)).toHaveValue('One more thing');
  await disableAirplaneMode(phone);
  await expect(getMessageRows(await openPhone(colleague, chatPath), 'Boarding pass.pdf')).toBeVisible();
});
