import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { CALDAV_LOGIN, connectDemoCalendar } from '@paraph/dev/calendar-actors';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { State } from 'react-native-gesture-handler';

import { fireGesture } from '../support/gestures';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

async function renderWithCalendar(location: string) {
  const owner = await createWorkspace(server);
  await connectDemoCalendar(owner, 'omar@kestrel.example');
  await renderApp(owner, location);
}

async function submitConnectionForm(password: string) {
  await fillField('Server address', 'calendar.kestrel.example');
  await fillField('Password', password);
  await pressControl('Connect');
}

it('connects a calendar and shows its empty agenda', async () => {
  await renderApp(await createWorkspace(server), '/calendar');

  await pressControl('Connect a calendar');
  await submitConnectionForm(CALDAV_LOGIN.password);

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it('shows that the password was rejected', async () => {
  await renderApp(await createWorkspace(server), '/settings/calendar/connect');

  await submitConnectionForm('wrong');

  expect(await screen.findByText('The calendar server refused this user name or password.')).toBeOnTheScreen();
});

it('clears the errors of the previous protocol', async () => {
  await renderApp(await createWorkspace(server), '/settings/calendar/connect');
  await pressControl('Connect');
  await screen.findByText(/^Enter an address/);

  await pressControl('ICS link', 'tab');

  expect(screen.queryByText(/^Enter an address/)).not.toBeOnTheScreen();
});

it('places overlapping events side by side in the day view', async () => {
  await renderWithCalendar('/calendar');

  await pressControl('Day', 'tab');

  expect(await screen.findByLabelText(/^Cargo bike test ride/)).toHaveStyle({
    left: '50%',
    width: '50%',
    minHeight: 44,
  });
});

it('leaves the current week on a swipe', async () => {
  await renderWithCalendar('/calendar');

  await fireGesture('week-swipe', [{ state: State.END, translationX: -80 }]);

  expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
});

it('stays in the current week when the system cancels a swipe', async () => {
  await renderWithCalendar('/calendar');

  await fireGesture('week-swipe', [{ state: State.CANCELLED, translationX: -80 }]);

  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
});

it('opens the join link from an event’s details', async () => {
  await renderWithCalendar('/calendar');
  await pressControl(/^Voltaro negotiation/);
  await screen.findByText('Organizer');

  await pressControl('Join Voltaro negotiation');

  expect(openURL).toHaveBeenCalledWith('https://meet.kestrel.example/voltaro-supply');
});

it('disconnects a calendar', async () => {
  await renderWithCalendar('/settings/calendar');

  await pressControl('Disconnect omar@kestrel.example');
  await pressControl('Disconnect calendar');

  expect(await screen.findByText('No calendar connected')).toBeOnTheScreen();
});

it('tells a partner that the calendar is not available', async () => {
  await renderApp(await addMember(server, await createWorkspace(server), { role: 'partner' }), '/calendar');

  expect(await screen.findByText('This is not available to partners.')).toBeOnTheScreen();
});
