import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Colours the native containers that show during a transition between screens. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>{children}</ThemeProvider>
  );
}
