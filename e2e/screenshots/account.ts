import { createWorkspace, inviteMember, signInUser } from '@paraph/dev/api-actors';

import { captureSubmissionStates } from '../support/common-states';
import { captureScreen, test } from '../support/screenshot-fixtures';

test('sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByLabel('Work e-mail').fill('dana@');
  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByText('Enter an e-mail address like').waitFor();
  await captureScreen(page, 'sign-in', 'rejected');

  await page.getByLabel('Work e-mail').fill('dana@kestrel.example');
  await captureScreen(page, 'sign-in', 'default');
  await captureSubmissionStates(page, 'sign-in', 'Send code', 'requestSignInCode');

  await page.getByRole('button', { name: 'Send code' }).tap();
  await page.getByLabel('Sign-in code').fill('481');
  await captureScreen(page, 'code', 'default');

  await page.getByLabel('Sign-in code').fill('000000');
  await page.getByText('That code is not right').waitFor();
  await captureScreen(page, 'code', 'rejected');
});

test('a new user', async ({ stack, openPhone }) => {
  const page = await openPhone(await signInUser(stack, 'sol@tindra.example'));
  await page.getByRole('button', { name: 'Create a workspace' }).waitFor();
  await captureScreen(page, 'workspaces', 'empty');

  await page.getByRole('button', { name: 'Create a workspace' }).tap();
  await page.getByLabel('Company name').fill('Tindra Marine');
  await captureScreen(page, 'new-workspace', 'default');

  await page.getByRole('button', { name: /^Country/ }).tap();
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'new-workspace', 'country');
});

test('the workspace picker', async ({ stack, demo, openPhone }) => {
  const { sofia } = demo.members;
  await inviteMember(await createWorkspace(stack, { name: 'Nordic Cycling Industries Association' }), {
    email: sofia.email,
  });
  const page = await openPhone(sofia);
  await page.getByText('Nordic Cycling').waitFor();
  await captureScreen(page, 'workspaces', 'default');

  await page.getByText('Nordic Cycling').tap();
  await page.getByRole('button', { name: 'Join workspace' }).waitFor();
  await captureScreen(page, 'invitation', 'default');
  await captureSubmissionStates(page, 'invitation', 'Join workspace', 'acceptInvitation');
});

test('settings', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.ingrid, '/more');
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await captureScreen(page, 'more', 'admin');

  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await captureScreen(page, 'settings', 'admin');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings', 'admin-end');

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('button', { name: 'Sign out now' }).waitFor();
  await captureScreen(page, 'settings', 'sign-out');

  await page.goto('/settings/profile');
  await page.getByLabel('Your name').waitFor();
  await captureScreen(page, 'profile', 'default');
  await captureSubmissionStates(page, 'profile', 'Save', 'updateProfile');
});

test('a partner’s settings', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.viktor, '/partner-settings');
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  await captureScreen(page, 'settings', 'partner');
});

test('members', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.ingrid, '/settings/members');
  const memberRow = page.getByRole('button', { name: demo.members.bram.displayName });
  await memberRow.waitFor();
  await captureScreen(page, 'members', 'default');

  await memberRow.tap();
  await page.getByText('Remove from workspace').waitFor();
  await captureScreen(page, 'member', 'default');

  await page.getByText('Remove from workspace').tap();
  await page.getByText('Who takes over their work?').waitFor();
  await captureScreen(page, 'member', 'removal');

  await page.goto('/settings/members/invite');
  await page.getByLabel('E-mail addresses').fill('Ana Berg <ana@kestrel.example>; ben@kestrel');
  await page.getByRole('button', { name: 'Send invitations' }).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'invite', 'rejected');

  await page.getByLabel('E-mail addresses').fill('ana@kestrel.example');
  await captureSubmissionStates(page, 'invite', 'Send invitations', 'inviteMembers');
});
