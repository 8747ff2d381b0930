import { type Href, router } from 'expo-router';

import { getCurrentMembership, type SessionState } from '@/lib/session/session';

import { useAppServices } from './use-app-services';

/** Returns a function that closes every screen above the first one that the session allows. */
export function useNavigateHome(): () => void {
  const { session } = useAppServices();
  return () => router.dismissTo(getHomePath(session.store.getState()));
}

function getHomePath(state: SessionState): Href {
  if (state.status !== 'signedIn') return '/sign-in';
  return getCurrentMembership(state) ? '/' : '/workspaces';
}
