import { addMember, createWorkspace, generateEmail, inviteMember, signInUser } from '@paraph/dev/api-actors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

async function requestCode(email: string) {
  await fillField('Work e-mail', email);
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
  return server.getSignInCode(email);
}

afterEach(() => jest.restoreAllMocks());

describe('sign-in', () => {
  it('applies native styles to the title', async () => {
    await renderApp(null);

    expect(await screen.findByText('Sign in to Paraph')).toHaveStyle({
      fontSize: 32,
      lineHeight: 38,
      color: '#11181c',
    });
  });

  it('stores the token and opens the Inbox after the code is entered', async () => {
    const { email } = await createWorkspace(server);
    const { deviceServices } = await renderApp(null);

    await fillField('Sign-in code', await requestCode(email));

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
    expect(await deviceServices.tokenStorage.getToken()).toHaveLength(43);
  });

  it('shows the reason for an incorrect code', async () => {
    await renderApp(null);
    const code = await requestCode(generateEmail());

    await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  it('keeps the address when the network is unreachable', async () => {
    await renderApp(null);
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));

    await fillField('Work e-mail', 'dana@paraph.example');
    await pressControl('Send code');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('dana@paraph.example');
  });
});

describe('workspaces', () => {
  it('lets a new user create a workspace', async () => {
    await renderApp(await signInUser(server));

    await pressControl('Create a workspace');
    await fillField('Company name', 'Tindra Marine');
    await pressControl(/^Country/);
    await fillField('Search', 'norw');
    await pressControl('Norway', 'radio');
    await fillField('Your name', 'Sol Berg');
    await pressControl('Create workspace');

    expect(await screen.findByLabelText('Tindra Marine, switch workspace')).toBeOnTheScreen();
  });

  it('lets an invitee join', async () => {
    const { email } = await inviteMember(await createWorkspace(server, { name: 'Tindra Marine' }));
    await renderApp(await signInUser(server, email));

    await pressControl(/Tindra Marine/);
    await pressControl('Join workspace');

    expect(await screen.findByLabelText('Tindra Marine, switch workspace')).toBeOnTheScreen();
  });

  it('switches between two workspaces', async () => {
    const admin = await createWorkspace(server, { name: 'First Co' });
    await admin.api.createWorkspace({ name: 'Second Co', country: 'SE' });
    await renderApp(admin);
    await pressControl(/First Co/);

    await pressControl('First Co, switch workspace');
    await pressControl(/Second Co/);

    expect(await screen.findByLabelText('Second Co, switch workspace')).toBeOnTheScreen();
  });

  it('opens a link in the workspace that it names', async () => {
    const admin = await createWorkspace(server, { name: 'First Co' });
    const workspace = await admin.api.createWorkspace({ name: 'Second Co', country: 'SE' });

    await renderApp(admin, `/open/${workspace.id}?path=/settings`);

    expect(await screen.findByText('Admin · Second Co')).toBeOnTheScreen();
  });

  it('explains a link that matches no route', async () => {
    await renderApp(null, '/unknown');

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves a new display name', async () => {
    await renderApp(await createWorkspace(server), '/more');
    await pressControl('Profile of Ada Admin');

    await fillField('Your name', 'Ada Lind');
    await pressControl('Save');

    expect(await screen.findByLabelText('Profile of Ada Lind')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await renderApp(await createWorkspace(server), '/settings/profile');

    await fillField('Your name', 'Ada Lind');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('erases the member’s data on sign-out', async () => {
    const admin = await createWorkspace(server);
    await AsyncStorage.setItem(`data:${admin.id}:example`, '1');
    await renderApp(admin, '/settings');

    await pressControl('Sign out');
    await pressControl('Sign out now');

    await screen.findByText('Sign in to Paraph');
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(admin.id));
  });

  it('gives a partner the tabs Chats, To sign and Settings', async () => {
    const partner = await addMember(server, await createWorkspace(server), { role: 'partner' });

    await renderApp(partner, '/partner-settings');

    const tabs = await screen.findAllByRole('tab');
    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(['Chats', 'To sign', 'Settings']);
  });
});
