import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { captureSubmissionStates } from '../support/common-states';
import { getComposerField, getMessageRows } from '../support/conversation';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, expect, test } from '../support/screenshot-fixtures';

async function getDetailsPath(actor: MemberActor, title: string | null): Promise<string> {
  const { items } = await actor.api.listConversations({});
  return `/chats/${items.find((conversation) => conversation.title === title)?.id}/details`;
}

test('chats', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/chats');
  await page.getByRole('button', { name: /^Ingrid Vermeer/ }).tap();
  await getComposerField(page).fill('Can we move the review to');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Draft:')).toBeVisible();
  await page.getByRole('button', { name: /^Battery supply deal/ }).evaluate((row) => row.scrollIntoView(false));
  await captureScreen(page, 'chats', 'all');

  await page.getByRole('radio', { name: /Threads/ }).tap();
  await expect(page.getByText(/Voltaro sent a new draft/)).toBeVisible();
  await captureScreen(page, 'chats', 'threads');

  await page.getByRole('radio', { name: 'Unread' }).tap();
  await expect(page.getByText(/Voice message/)).toBeVisible();
  await enableAirplaneMode(page);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen(page, 'chats', 'unread-offline');
});

test('chats of a partner', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.viktor);
  await expect(page.getByText('Voltaro Cells')).toBeVisible();
  await captureScreen(page, 'chats', 'partner');

  await page.getByRole('radio', { name: 'Unread' }).tap();
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'chats', 'no-unread');

  await page.getByRole('radio', { name: 'All' }).tap();
  await page.getByText('Voltaro Cells').tap();
  await getMessageRows(page, 'battery samples').waitFor();
  await captureScreen(page, 'conversation', 'as-partner');

  await page.goto(await getDetailsPath(demo.members.viktor, 'Voltaro Cells'));
  await expect(page.getByText('Sofia Marchetti')).toBeVisible();
  await captureScreen(page, 'chat-details', 'partner');
});

test('chats while loading, failed and empty', async ({ stack, createPhone }) => {
  const page = await createPhone(await createWorkspace(stack));
  const releaseRequests = await holdRequests(page, 'listConversations');
  await page.goto('/chats');
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  await captureScreen(page, 'chats', 'loading');

  const stopFailing = await failRequests(page, 'listThreads');
  await page.getByRole('radio', { name: 'Threads' }).tap();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'chats', 'failed');

  await stopFailing();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText('No threads yet')).toBeVisible();
  await captureScreen(page, 'chats', 'no-threads');

  await page.getByRole('radio', { name: 'All' }).tap();
  await releaseRequests();
  await expect(page.getByText('No chats yet — start one')).toBeVisible();
  await captureScreen(page, 'chats', 'empty');

  await page.getByRole('button', { name: 'New chat' }).tap();
  await expect(page.getByText('Nobody to add yet')).toBeVisible();
  await captureScreen(page, 'new-chat', 'empty');
});

test('chats with long names and large counts', async ({ stack, demo, openPhone }) => {
  const { ingrid } = demo.members;
  const displayName = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';
  const partner = await addMember(stack, ingrid, { role: 'partner', displayName });
  const title = 'Northern Europe distribution and warehousing steering committee';
  const group = await createGroup(ingrid, [partner], title);
  await Promise.all(
    Array.from({ length: 101 }, () => sendMessage(partner, group, '@Ingrid Vermeer is the schedule final?')),
  );

  const page = await openPhone(ingrid, '/chats');
  await expect(page.getByText('99+')).toBeVisible();
  await captureScreen(page, 'chats', 'extremes');

  await page.goto(`/chats/${group.id}/details`);
  await expect(page.getByText('Leave group')).toBeVisible();
  await captureScreen(page, 'chat-details', 'extremes');
});

test('new chat', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/chats/new');
  await expect(page.getByText('Claire Dubois', { exact: true })).toBeVisible();
  await captureScreen(page, 'new-chat', 'direct');

  await page.getByRole('tab', { name: 'Group' }).tap();
  await page.getByRole('checkbox', { name: /Claire Dubois/ }).tap();
  await page.getByRole('checkbox', { name: /Helen Okafor/ }).tap();
  await captureScreen(page, 'new-chat', 'group');

  await page.getByRole('button', { name: 'Next' }).tap();
  await expect(page.getByRole('button', { name: 'Create group' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'new-chat', 'group-name');

  await page.getByRole('textbox').last().fill('Spring launch');
  await captureSubmissionStates(page, 'new-chat', 'Create group', 'createGroup');
});

test('chat details', async ({ demo, openPhone }) => {
  const { omar } = demo.members;
  const page = await openPhone(omar, await getDetailsPath(omar, 'Battery supply deal'));
  await expect(page.getByText('claire@kestrel.example')).toBeVisible();
  await captureScreen(page, 'chat-details', 'group');

  await page.getByRole('button', { name: 'Pinned messages' }).tap();
  await expect(page.getByText(/Our target/)).toBeVisible();
  await captureScreen(page, 'chat-pins', 'list');
  await page.goBack();

  await page.getByRole('button', { name: 'Shared files' }).tap();
  await expect(page.getByText('Battery supply agreement.pdf')).toBeVisible();
  await captureScreen(page, 'chat-files', 'list');
  await page.goBack();

  await page.getByRole('button', { name: 'Add people' }).tap();
  await page.getByRole('checkbox', { name: /Viktor/ }).tap();
  await captureScreen(page, 'chat-add-members', 'partner-selected');
  await page.goBack();

  await page.getByRole('button', { name: /claire@kestrel/ }).tap();
  await expect(page.getByRole('button', { name: 'Remove from group' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chat-details', 'member');
});

test('direct chat details', async ({ demo, openPhone }) => {
  const { omar } = demo.members;
  const page = await openPhone(omar, await getDetailsPath(omar, null));
  await expect(page.getByText(/@kestrel/)).toBeVisible();
  await captureScreen(page, 'chat-details', 'direct');

  await page.getByRole('button', { name: 'Pinned messages' }).tap();
  await expect(page.getByText('Nothing pinned yet')).toBeVisible();
  await captureScreen(page, 'chat-pins', 'empty');
  await page.goBack();

  await page.getByRole('button', { name: 'Shared files' }).tap();
  await expect(page.getByText('No files yet')).toBeVisible();
  await captureScreen(page, 'chat-files', 'empty');
});
