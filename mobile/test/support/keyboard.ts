import { fireEvent, type screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Shrinks the sheet around `field` as the keyboard does, and returns the mock of its `scrollToEnd`. */
export function showKeyboardInSheet(field: ReturnType<typeof screen.getByLabelText>) {
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
  fireEvent(field, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } });
  return scrollToEnd;
}
