import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** In its own file, because Fast Refresh runs it again whenever a route is added. */
export function AppRoutes(): ReactNode {
  return <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} />;
}
