import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { createApp } from '@/create-app';

import { createBrowserDeviceServices } from './device/browser-device-services';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

registerRootComponent(createApp({ apiUrl: `${location.origin}/api`, deviceServices: createBrowserDeviceServices() }));
