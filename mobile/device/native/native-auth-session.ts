import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import type { AuthSession } from '../auth-session';

export function createNativeAuthSession(): AuthSession {
  const redirectUrl = Linking.createURL('sso');
  return {
    redirectUrl,
    async openUrl(authorizationUrl) {
      const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, redirectUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
