import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet } from '../sheet';
import { SheetProvider } from '../sheet-stack';
import { Text } from '../text';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const onClose = jest.fn();

function buildScreen(openSheetCount: number) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      <Sheet isOpen={openSheetCount >= 1} onClose={onClose} title="First sheet">
        <Sheet isOpen={openSheetCount >= 2} onClose={jest.fn()} title="Second sheet">
          {null}
        </Sheet>
      </Sheet>
    </SheetProvider>
  );
}

async function openFirstSheet() {
  render(buildScreen(1));
  return screen.findByText('First sheet');
}

afterEach(() => onClose.mockClear());

it('hides the screen from screen readers', async () => {
  await openFirstSheet();

  expect(screen.queryByText('Screen')).toBeNull();
});

it('shows the screen to screen readers again after closing', async () => {
  await openFirstSheet();

  screen.rerender(buildScreen(0));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

it('hides a lower sheet from screen readers', async () => {
  await openFirstSheet();

  screen.rerender(buildScreen(2));

  await screen.findByText('Second sheet');
  expect(screen.queryByText('First sheet')).toBeNull();
});

it("closes on VoiceOver's escape gesture", async () => {
  fireEvent(await openFirstSheet(), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFirstSheet();

  act(() => void addEventListener.mock.lastCall?.[1]({} as never));

  expect(onClose).toHaveBeenCalledTimes(1);
});
