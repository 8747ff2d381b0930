import { useColorScheme } from 'react-native';

import { COLORS, type Colors } from '@/constants/theme';

/** Colour values of the current theme, for props that take no class name. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
