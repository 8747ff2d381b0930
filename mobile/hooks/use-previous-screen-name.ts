import { useRoute } from 'expo-router';
import { getFocusedRouteNameFromRoute, useNavigationState } from 'expo-router/react-navigation';

import { getScreenName } from '@/lib/navigation/screen-names';

/** The name of the screen beneath this one in its stack, if it has one. */
export function usePreviousScreenName(): string | undefined {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    return previousRoute && getScreenName(getFocusedRouteNameFromRoute(previousRoute) ?? previousRoute.name);
  });
}
