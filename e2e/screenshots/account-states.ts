import { addMember, createWorkspace, inviteMember } from '@paraph/dev/api-actors';

import { captureLoadStates, captureQueryStates, captureSubmissionStates } from '../support/common-states';
import { tapButton } from '../support/forms';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

const QUERY_SCREENS = [
  { screen: 'members', path: '/settings/members', endpointName: 'listMembers' },
  { screen: 'devices', path: '/settings/devices', endpointName: 'listSessions' },
  { screen: 'audit-log', path: '/settings/audit-log', endpointName: 'listAuditEvents' },
  { screen: 'leave-workspace', path: '/settings/leave', endpointName: 'getDeparturePlan' },
  { screen: 'sign-on-settings', path: '/settings/sign-on', endpointName: 'getSignOnSettings' },
  { screen: 'notifications', path: '/notifications', endpointName: 'listNotifications' },
  { screen: 'notification-settings', path: '/settings/notifications', endpointName: 'getNotificationSettings' },
  { screen: 'agent-settings', path: '/settings/agents', endpointName: 'getAgentSettings' },
  { screen: 'approval-templates', path: '/settings/approval-templates', endpointName: 'listApprovalTemplates' },
  { screen: 'calendar-settings', path: '/settings/calendar', endpointName: 'listCalendarConnections' },
  { screen: 'mailbox-settings', path: '/settings/mailbox', endpointName: 'getMailbox' },
] as const;

const QUERY_FORMS = [
  { screen: 'approval-template', path: '/settings/approval-templates/invoice', endpointName: 'listApprovalTemplates' },
  { screen: 'calendar-connect', path: '/settings/calendar/connect', endpointName: 'listCalendarConnections' },
  { screen: 'delegation', path: '/settings/delegation', endpointName: 'getDelegation' },
  { screen: 'mailbox-form', path: '/settings/mailbox/connect', endpointName: 'getMailbox' },
  { screen: 'sign-on-provider', path: '/settings/sign-on/provider', endpointName: 'getSignOnSettings' },
] as const;

const ADMIN_SCREENS = [
  { screen: 'members', path: '/settings/members' },
  { screen: 'audit-log', path: '/settings/audit-log' },
  { screen: 'sign-on-settings', path: '/settings/sign-on' },
];

test('loading, failed and offline settings', async ({ demo, createPhone }) => {
  for (const { screen, path, endpointName } of QUERY_SCREENS) {
    const page = await createPhone(screen === 'leave-workspace' ? demo.members.omar : demo.members.ingrid);
    await captureQueryStates(page, screen, path, endpointName);
    await page.close();
  }
});

test('loading and failed settings forms', async ({ demo, createPhone }) => {
  for (const { screen, path, endpointName } of QUERY_FORMS) {
    const page = await createPhone(demo.members.ingrid);
    await captureLoadStates(page, screen, path, endpointName);
    await page.close();
  }
});

test('an employee without access', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.sofia, '/more');
  await captureWithText(page, 'Calendar', 'more', 'employee');

  for (const { screen, path } of ADMIN_SCREENS) {
    await page.goto(path);
    await captureWithText(page, 'Not available', screen, 'no-access');
  }

  await page.goto('/unknown-screen');
  await captureWithText(page, 'This link leads nowhere', 'not-found', 'default');
});

test('long names in settings', async ({ stack, openPhone }) => {
  const displayName = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';
  const admin = await createWorkspace(stack, {
    name: 'Northern Europe Distribution and Warehousing Cooperative',
    displayName,
    email: 'maximiliane.wolfeschlegelsteinhausen@distribution.example',
  });
  const member = await addMember(stack, admin, { role: 'manager', displayName: 'Bartholomew Featherstonehaugh' });
  await admin.api.updateMember({ memberId: member.id, managerId: admin.id });
  const invitee = await inviteMember(admin, { email: 'accounts.payable.northern-europe@distribution.example' });

  const page = await openPhone(admin, '/more');
  await captureWithText(page, displayName, 'more', 'extremes');

  await tapButton(page, /^Profile of/);
  await captureWithText(page, 'A workspace admin sets', 'profile', 'extremes');

  await page.goto('/settings/members');
  await captureWithText(page, member.displayName, 'members', 'extremes');

  await page.getByRole('searchbox').fill('zeppelin');
  await captureWithText(page, 'Nobody matches', 'members', 'empty');

  await page.goto(`/settings/members/${invitee.id}`);
  await captureWithText(page, 'Revoke invitation', 'member', 'invited');

  await page.goto(`/settings/members/${member.id}`);
  await captureWithText(page, displayName, 'member', 'extremes');

  await tapButton(page, 'Remove from workspace');
  await page.getByText('They lose access at once').waitFor();
  await captureScreen(page, 'member', 'removal-without-work');
  await captureSubmissionStates(page, 'member', 'Remove', 'removeMember');
});
