import type { Account, ApiClient } from '@paraph/api-schema';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DeviceServices } from '@/device/device-services';
import type { AppServices } from '@/lib/session/app-services';
import type { SessionState } from '@/lib/session/session';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const appServices = use(AppServicesContext);
  if (!appServices) throw new Error('useAppServices was called outside AppServicesContext');
  return appServices;
}

export function useDeviceServices(): DeviceServices {
  return useAppServices().deviceServices;
}

export function useSessionState(): SessionState {
  return useStore(useAppServices().session.store);
}

/** Undefined while a screen closes after sign-out. */
export function useAccount(): Account | undefined {
  const state = useSessionState();
  return state.status === 'signedIn' ? state.account : undefined;
}

/** The API client for screens outside a workspace. */
export function useAccountApi(): ApiClient {
  const state = useSessionState();
  return useAppServices().createApi(state.status === 'signedIn' ? state.token : undefined);
}
