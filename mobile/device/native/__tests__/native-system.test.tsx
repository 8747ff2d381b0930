import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createNativeAuthSession } from '../native-auth-session';
import { NativeDatePicker } from '../native-date-picker';
import { NativePdfView } from '../native-pdf-view';
import { createNativePushService } from '../native-push-service';
import { nativeTokenStorage } from '../native-token-storage';

// On Android the package requires its native modules on import.
jest.mock('@react-native-community/datetimepicker', () =>
  process.env.EXPO_OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.mock('expo-linking', () => ({ createURL: (path: string) => `paraph://${path}`, openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-web-browser');
jest.mock('react-native-pdf', () => 'Pdf');

beforeEach(() => jest.clearAllMocks());

it('stores the token in a keychain item that backups leave out', async () => {
  await nativeTokenStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('paraph.session-token', 'token', { keychainAccessible: 1 });
});

describe('authSession', () => {
  it('returns the redirect with its query', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: 'paraph://sso?code=1' });

    expect(await createNativeAuthSession().openUrl('https://sso.test')).toBe('paraph://sso?code=1');
  });

  it('returns null when the user closes the sheet', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await createNativeAuthSession().openUrl('https://sso.test')).toBeNull();
  });
});

describe('pushService', () => {
  const data = { path: '/approvals', workspaceId: 'workspace' };
  const notification = { id: 'step', title: 'Contract', body: 'Waiting for you', ...data };
  const request = { identifier: 'step', content: { title: 'Contract', body: 'Waiting for you', data } };

  function mockPermission(status: string, canAskAgain = true) {
    const permission = { status, canAskAgain, granted: status === 'granted' };
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission as never);
  }

  it.each([
    ['undetermined', true, 1],
    ['denied', true, 1],
    ['denied', false, 0],
    ['granted', true, 0],
  ])('with status %s and canAskAgain %s, makes %i requests', async (status, canAskAgain, expectedCount) => {
    mockPermission(status, canAskAgain);

    await createNativePushService().register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  if (Platform.OS === 'android') {
    it('reports a blocked channel as denied', async () => {
      mockPermission('granted');
      jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValueOnce({ importance: 2 } as never);

      expect(await createNativePushService().getPermissionStatus()).toBe('denied');
    });
  }

  it('creates the channel on Android only', async () => {
    mockPermission('granted');

    await createNativePushService().register();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('shows a notification at once', async () => {
    await createNativePushService().showNotification(notification);

    const trigger = Platform.OS === 'android' ? { channelId: 'activity' } : null;
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([{ ...request, trigger }]);
  });

  it('passes a received notification to the handler', () => {
    const handler = jest.fn();
    createNativePushService().onReceive(handler);

    jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall?.[0]({ request } as never);

    expect(handler).toHaveBeenCalledWith(notification);
  });

  it('consumes the tap that started the app', () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification: { request } } as never);
    const handler = jest.fn();

    createNativePushService().onOpen(handler);

    expect(handler).toHaveBeenCalledWith(notification);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('NativePdfView', () => {
  function renderPdfView() {
    const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
    render(<NativePdfView uri="file:///contract.pdf" initialPage={7} {...handlers} />);
    return handlers;
  }

  it('turns trustAllCerts off', () => {
    renderPdfView();

    expect(screen.root).toHaveProp('trustAllCerts', false);
  });

  it('reports initialPage after loading', () => {
    const { onPageChange } = renderPdfView();

    fireEvent(screen.root, 'loadComplete', 12);

    expect(onPageChange).toHaveBeenCalledWith(7, 12);
  });

  it.each([
    ['Password required or incorrect password.', 'passwordRequired'],
    ['Load pdf failed. path=/contract.pdf', 'unreadable'],
  ])('classifies "%s" as %s', (message, expectedFailure) => {
    const { onError } = renderPdfView();

    fireEvent(screen.root, 'error', new Error(message));

    expect(onError).toHaveBeenCalledWith(expectedFailure);
  });

  it('opens web links only', () => {
    renderPdfView();

    fireEvent(screen.root, 'pressLink', 'tel:123');
    fireEvent(screen.root, 'pressLink', 'https://example.com');

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://example.com']]);
  });
});

describe('NativeDatePicker', () => {
  const lateEvening = new Date(2027, 2, 14, 23, 30);

  function renderDatePicker() {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);
    const onChange = jest.fn();
    render(<NativeDatePicker value="2027-03-12" onChange={onChange} onDismiss={jest.fn()} />);
    return { openDialog, onChange };
  }

  if (Platform.OS === 'android') {
    it('opens the dialog once, at local midnight of value', () => {
      const { openDialog } = renderDatePicker();

      screen.rerender(<NativeDatePicker value="2027-03-12" onChange={jest.fn()} onDismiss={jest.fn()} />);

      expect(openDialog.mock.calls).toMatchObject([[{ value: new Date(2027, 2, 12) }]]);
    });

    it('returns the local calendar date of the selection', () => {
      const { openDialog, onChange } = renderDatePicker();

      openDialog.mock.lastCall?.[0].onValueChange?.({} as never, lateEvening);

      expect(onChange).toHaveBeenCalledWith('2027-03-14');
    });
  } else {
    it('reports a selection before Done', () => {
      const onSelect = jest.fn();
      render(<NativeDatePicker value={null} onSelect={onSelect} onChange={jest.fn()} onDismiss={jest.fn()} />);

      fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp: lateEvening.getTime() } });

      expect(onSelect.mock.calls).toEqual([['2027-03-14']]);
    });

    it('returns the local calendar date of the selection on Done', () => {
      const { onChange } = renderDatePicker();

      fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp: lateEvening.getTime() } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onChange.mock.calls).toEqual([['2027-03-14']]);
    });
  }
});
