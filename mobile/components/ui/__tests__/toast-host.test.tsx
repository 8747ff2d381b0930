import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { showToast } from '@/stores/toast-store';

import { BottomBar } from '../bottom-bar';
import { Sheet } from '../sheet';
import { SheetProvider } from '../sheet-stack';
import { Text } from '../text';
import { ToastHost } from '../toast-host';

const mockIsFocused = jest.fn();
jest.mock('expo-router', () => ({ useIsFocused: () => mockIsFocused() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function renderToast(content: ReactNode) {
  showToast('Copied');
  render(
    <>
      <SheetProvider>{content}</SheetProvider>
      <ToastHost />
    </>,
  );
}

function renderToastWithBars(heights: number[]) {
  renderToast(
    heights.map((height) => (
      <BottomBar key={height}>
        <Text>{height}</Text>
      </BottomBar>
    )),
  );
  for (const height of heights)
    fireEvent(screen.getByText(`${height}`), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsFocused.mockReturnValue(true);
});

afterEach(() => jest.useRealTimers());

it('is 8 points above the stacked bottom bars', () => {
  renderToastWithBars([90, 60]);

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 158 });
});

it('ignores the bars of a screen that is not focused', () => {
  mockIsFocused.mockReturnValue(false);

  renderToastWithBars([90]);

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 8 });
});

it('is at the top while a sheet is open', () => {
  renderToast(
    <Sheet isOpen onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 8 });
});
