import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { COLORS, type Colors } from '@/constants/theme';

/** For props that take a colour value instead of a class. */
export function useColors(): Colors {
  return useSyncExternalStore(subscribeToAppearance, getColors);
}

function getColors(): Colors {
  return Appearance.getColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
