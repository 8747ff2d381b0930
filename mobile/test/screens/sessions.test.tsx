import { addMember, createWorkspace, signInUser } from '@paraph/dev/api-actors';
import { enableSignOn, linkIdentity } from '@paraph/dev/sign-on-actors';
import { createTask } from '@paraph/dev/work-actors';
import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

describe('Devices', () => {
  it('signs out one device', async () => {
    const admin = await createWorkspace(server);
    await signInUser(server, admin.email, 'Pixel 9');
    await renderApp(admin, '/settings/devices');

    await pressControl('Sign out Pixel 9');
    await pressControl('Sign out device');

    expect(await screen.findByText('Pixel 9 was signed out')).toBeOnTheScreen();
  });

  it('signs out all other devices', async () => {
    const admin = await createWorkspace(server);
    await signInUser(server, admin.email, 'Pixel 9');
    await renderApp(admin, '/settings/devices');

    await pressControl('Sign out all other devices');
    await pressControl('Sign them out');

    await waitFor(() => expect(screen.queryAllByText('Pixel 9').length).toBe(0));
  });

  it('deletes the cached files when another device revokes this one', async () => {
    const admin = await createWorkspace(server);
    const { deviceServices } = await renderApp(admin, '/settings/devices');
    const deleteCachedFiles = jest.spyOn(deviceServices.fileStore, 'deleteCachedFiles');
    await screen.findByText('This device');

    await (await signInUser(server, admin.email)).api.revokeOtherSessions({});

    await waitFor(() => expect(deleteCachedFiles).toHaveBeenCalled());
  });

  it('deletes the cached files on sign-out', async () => {
    const { deviceServices } = await renderApp(await signInUser(server));
    const deleteCachedFiles = jest.spyOn(deviceServices.fileStore, 'deleteCachedFiles');

    await pressControl('Sign out');
    await pressControl('Sign out now');

    await waitFor(() => expect(deleteCachedFiles).toHaveBeenCalled());
  });
});

it('offers neither Devices nor Delete account to a sign-on session', async () => {
  const admin = await createWorkspace(server);
  await renderApp(await linkIdentity(server, await enableSignOn(admin), admin.email), '/settings');

  await screen.findByText('Leave workspace');

  expect(screen.queryByText(/^(Devices|Delete account)$/)).toBeNull();
});

describe('Leave workspace', () => {
  it('shows the work that is handed over, and leaves', async () => {
    const member = await addMember(server, await createWorkspace(server));
    await createTask(member);
    await renderApp(member, '/settings/leave');
    await screen.findByText('1 open task');

    await pressControl('Leave now');

    expect(await screen.findByText('No workspace yet')).toBeOnTheScreen();
  });

  it('stops the only admin', async () => {
    const admin = await createWorkspace(server);
    await addMember(server, admin);

    await renderApp(admin, '/settings/leave');

    expect(await screen.findByText('You are the only admin')).toHaveStyle({ fontSize: 20 });
  });
});

describe('Delete account', () => {
  it('returns to sign-in', async () => {
    const admin = await createWorkspace(server);
    await renderApp(admin, '/settings');
    await pressControl('Delete account');

    await fillField('Type your e-mail to confirm', admin.email);
    await pressControl('Delete my account');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });

  it('shows the rejection of another address to a user without a workspace', async () => {
    const user = await signInUser(server);
    await renderApp(user);
    await pressControl('Delete account');

    await fillField('Type your e-mail to confirm', 'other@fjord.example');
    await pressControl('Delete my account');

    expect(await screen.findByText(`Enter ${user.email} to confirm.`)).toBeOnTheScreen();
  });
});

describe('Audit log', () => {
  it('describes a role change', async () => {
    const admin = await createWorkspace(server);
    await admin.api.updateMember({ memberId: (await addMember(server, admin)).id, role: 'manager' });

    await renderApp(admin, '/settings/audit-log');

    expect(await screen.findByText('Employee → Manager')).toHaveStyle({ fontSize: 14 });
  });

  it('shows the empty state of a category', async () => {
    const admin = await createWorkspace(server);
    await admin.api.updateAgentSetting({ agent: 'hr', isEnabled: false });
    await renderApp(admin, '/settings/audit-log');
    await screen.findByText('Ada Admin turned the HR agent off');

    await pressControl('Policies', 'radio');

    expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
  });
});

it('keeps NetInfo from polling its public reachability server', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
