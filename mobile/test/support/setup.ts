import 'react-native-css-interop/dist/runtime/components';
import '@/global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { useToastStore } from '@/stores/toast-store';

// Transforming a module can block the event loop until the server has closed an idle connection, so none is reused.
globalThis.fetch = (url, options) =>
  globalThis.nodeFetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });
configure({ asyncUtilTimeout: 20_000 });
// React captures a stack trace for each element, and Jest has raised this limit to 100 frames.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  // Responses and socket events from the real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useToastStore.setState({ toasts: [] });
  await AsyncStorage.clear();
});
