import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppRoutes } from '@/components/app/app-routes';
import { AppServicesContext } from '@/hooks/use-app-services';
import { setClockFormat } from '@/lib/format/clock-format';
import { type AppOptions, createAppServices } from '@/lib/session/app-services';

export function createApp(options: AppOptions): ComponentType {
  setClockFormat(getCalendars()[0].uses24hourClock === false ? '12-hour' : '24-hour');
  const appServices = createAppServices(options, AsyncStorage);
  void SplashScreen.preventAutoHideAsync();
  void appServices.session.restoreSession().then(SplashScreen.hideAsync);

  return function App(): ReactNode {
    return (
      <AppServicesContext value={appServices}>
        <AppRoutes />
      </AppServicesContext>
    );
  };
}
