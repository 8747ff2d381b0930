import { createWorkspace, enterWorkspace, signInUser } from '@paraph/dev/api-actors';

import { enableAirplaneMode } from '../support/airplane-mode';
import { captureSubmissionStates } from '../support/common-states';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

test('devices', async ({ stack, demo, openPhone }) => {
  const { email, workspaceId } = demo.members.sofia;
  const phone = await signInUser(stack, email, 'iPhone 16');
  await phone.api.revokeOtherSessions({});
  demo.setClockDaysAgo(23, '18:42');
  await signInUser(stack, email, 'Galaxy Tab S10');
  demo.setClockDaysAgo(1, '16:05');
  await signInUser(stack, email, 'Pixel 9');
  stack.clock.resetTime();

  const page = await openPhone(await enterWorkspace(phone, workspaceId), '/settings/devices');
  await page.getByText('Pixel 9').waitFor();
  await captureScreen(page, 'devices', 'default');

  await page.getByRole('button', { name: 'Sign out Pixel 9' }).tap();
  await page.getByRole('button', { name: 'Sign out device' }).waitFor();
  await captureScreen(page, 'devices', 'confirmation');

  await page.getByRole('button', { name: 'Sign out device' }).tap();
  await captureWithText(page, 'Pixel 9 was signed out', 'devices', 'toast');
  await page.getByText('Pixel 9 was signed out').waitFor({ state: 'hidden' });
  await enableAirplaneMode(page);
  await page.getByText('Needs connection').last().waitFor();
  await captureScreen(page, 'devices', 'offline-footer');
});

test('leaving', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings', 'employee');

  await page.getByRole('button', { name: 'Leave workspace' }).tap();
  await page.getByText('Who takes over').waitFor();
  await captureScreen(page, 'leave-workspace', 'default');
  await captureSubmissionStates(page, 'leave-workspace', 'Leave now', 'leaveWorkspace');

  await page.goto('/delete-account');
  await page.getByLabel('Type your e-mail to confirm').waitFor();
  await captureScreen(page, 'delete-account', 'default');
  await page.getByLabel('Type your e-mail to confirm').fill(demo.members.sofia.email);
  await captureSubmissionStates(page, 'delete-account', 'Delete my account', 'deleteAccount');
});

test('the only admin', async ({ demo, openPhone }) => {
  const { ingrid } = demo.members;
  const page = await openPhone(ingrid, '/settings/leave');
  await page.getByText('You are the only admin').waitFor();
  await captureScreen(page, 'leave-workspace', 'last-admin');

  await page.goto('/delete-account');
  await page.getByLabel('Type your e-mail to confirm').fill(ingrid.email);
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByText('You are the only admin').waitFor();
  await captureScreen(page, 'delete-account', 'rejected');
});

test('audit log', async ({ demo, openPhone }) => {
  const { ingrid, bram, viktor } = demo.members;
  await ingrid.api.updateAgentSetting({ agent: 'records', isEnabled: false });
  await viktor.api.leaveWorkspace({});
  await ingrid.api.saveApprovalTemplate({ kind: 'letter', steps: [{ approverId: null, aboveAmount: null }] });
  await ingrid.api.updateMember({ memberId: bram.id, role: 'manager' });
  const page = await openPhone(ingrid, '/settings/audit-log');
  await page.getByText('Employee → Manager').waitFor();
  await captureScreen(page, 'audit-log', 'default');
});

test('an empty audit log', async ({ stack, openPhone }) => {
  const page = await openPhone(await createWorkspace(stack), '/settings/audit-log');
  await page.getByText('No changes yet').waitFor();
  await captureScreen(page, 'audit-log', 'empty');
});
