import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useErrorAnnouncement } from '../use-error-announcement';

it('announces an error only on iOS, which has no live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  renderHook(() => useErrorAnnouncement('Enter a title.'));

  expect(announce.mock.calls).toEqual(Platform.select({ ios: [['Enter a title.', { queue: true }]], android: [] }));
});
