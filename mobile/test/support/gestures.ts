import { act, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// The app loads the library's source, so the utilities must read the handler registry of that copy.
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);

/** Waits for the gesture with `testId`, and sends it `events`. */
export async function fireGesture(testId: string, events: object[]) {
  const gesture = await waitFor(() => getByGestureTestId(testId));
  act(() => fireGestureHandler(gesture, events));
}
