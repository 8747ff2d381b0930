import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './create-app';
import { createNativeDeviceServices } from './device/native/native-device-services';

const DEFAULT_SERVER_PORT = 3000;

/** API_URL from app.config.ts. A development build without it calls the computer that runs Metro. */
function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEFAULT_SERVER_PORT}`;
}

registerRootComponent(createApp({ apiUrl: getApiUrl(), deviceServices: createNativeDeviceServices() }));
