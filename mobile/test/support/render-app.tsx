import path from 'node:path';

import type { UserActor } from '@paraph/dev/api-actors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppServicesContext } from '@/hooks/use-app-services';
import { createAppServices } from '@/lib/session/app-services';
import type { Session } from '@/lib/session/session';

import { server } from './server';
import { createFakeDeviceServices } from '../../../dev/device-fakes/fake-device-services';

export const routeContext = getMockContext(path.join(__dirname, '../../app'));
// With an empty cache, transforming the app takes longer than a test's timeout.
routeContext.keys().forEach((routePath) => routeContext(routePath));

const openSessions: Session[] = [];

// A session that is still signed in would store a late response over the account of the next test.
afterEach(() => {
  for (const session of openSessions.splice(0)) session.store.setState({ status: 'restoring' }, true);
});

/** Starts the whole app at `location`, signed in as `actor` unless that is null. */
export async function renderApp(
  actor: UserActor | null,
  location = '/',
  { deviceServices = createFakeDeviceServices(), apiUrl = server.baseUrl } = {},
) {
  if (actor) await deviceServices.tokenStorage.setToken(actor.connection.token);
  const appServices = createAppServices({ apiUrl, deviceServices }, AsyncStorage);
  openSessions.push(appServices.session);
  await appServices.session.restoreSession();

  render(
    <AppServicesContext value={appServices}>
      <ExpoRoot context={routeContext} location={location} />
    </AppServicesContext>,
  );
  return { appServices, deviceServices };
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
