import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#CC4A14';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.paraph.workspace';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

/** In development the app derives the address from the Metro host. Expo sets NODE_ENV for a release bundle. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs API_URL to be the server's https:// address; received ${apiUrl}`);
  }
  return apiUrl;
}

const config: ExpoConfig = {
  name: 'Paraph',
  slug: 'paraph',
  scheme: 'paraph',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet needs this text.
      NSPhotoLibraryAddUsageDescription: 'Paraph saves the photos that you choose to your library.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera requires it below Android 10.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-web-browser',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR, dark: '#FF8A5C' } } } },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Paraph uses the microphone to record your voice messages.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Paraph uses the camera to photograph what you attach to a chat or document.',
        photosPermission: 'Paraph attaches the photos that you choose to a chat or document.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: readApiUrl() },
};

export default config;
