import { createWorkspace } from '@paraph/dev/api-actors';
import { createApprovalTeam, createDocumentInApproval, returnPendingStep } from '@paraph/dev/document-actors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';
import { pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

const NOTIFICATION = { id: '1', title: 'Due today', body: '', path: '/settings' };

async function createTwoWorkspaces() {
  const admin = await createWorkspace(server, { name: 'First Co' });
  const { id: workspaceId } = await admin.api.createWorkspace({ name: 'Second Co', country: 'SE' });
  return { admin, workspaceId };
}

it('lists a return with its comment behind the bell', async () => {
  const { owner, firstApprover } = await createApprovalTeam(server);
  await returnPendingStep(firstApprover, await createDocumentInApproval(owner, [firstApprover]), 'Cap the liability.');
  await renderApp(owner);

  await pressControl('Notifications, 1 unread');

  expect(await screen.findByText('“Cap the liability.”')).toBeOnTheScreen();
});

it('raises a local notification for a step to decide', async () => {
  const { owner, firstApprover } = await createApprovalTeam(server);
  const { deviceServices } = await renderApp(firstApprover);
  await screen.findByLabelText('Pending approvals: 0');

  const { id } = await createDocumentInApproval(owner, [firstApprover]);

  await waitFor(() =>
    expect(deviceServices.pushService.notifications).toMatchObject([
      { title: 'Mira Kovač needs your approval', body: 'Supply agreement', path: `/documents/${id}` },
    ]),
  );
});

it('opens the workspace and screen of the notification that started the app', async () => {
  const { admin, workspaceId } = await createTwoWorkspaces();
  const deviceServices = createFakeDeviceServices();
  deviceServices.pushService.openNotification({ ...NOTIFICATION, workspaceId });

  await renderApp(admin, '/', { deviceServices });

  expect(await screen.findByText('Admin · Second Co')).toBeOnTheScreen();
});

it('switches the workspace for a tapped notification', async () => {
  const { admin, workspaceId } = await createTwoWorkspaces();
  const { deviceServices } = await renderApp(admin);
  await pressControl(/First Co/);
  await screen.findByLabelText('Pending approvals: 0');

  act(() => deviceServices.pushService.openNotification({ ...NOTIFICATION, workspaceId }));

  expect(await screen.findByText('Admin · Second Co')).toBeOnTheScreen();
});

it('links from the Inbox to the system settings when the permission is denied', async () => {
  const deviceServices = createFakeDeviceServices();
  deviceServices.pushService.permissionResponse = 'denied';
  await renderApp(await createWorkspace(server), '/', { deviceServices });

  await pressControl('Turn on');

  expect(deviceServices.systemSettingsOpenCount).toBe(1);
});

it('saves a switch', async () => {
  const admin = await createWorkspace(server);
  await renderApp(admin, '/settings/notifications');

  fireEvent(await screen.findByLabelText('By e-mail: Mentions'), 'valueChange', false);

  await waitFor(async () =>
    expect(await admin.api.getNotificationSettings({})).toEqual({
      optOuts: [{ category: 'mentions', channel: 'email' }],
    }),
  );
});
