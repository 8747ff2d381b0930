import type { AuthSession } from '@/device/auth-session';

const POLL_INTERVAL_MS = 100;
const REDIRECT_URL = `${location.origin}/sso`;

export const browserAuthSession: AuthSession = {
  redirectUrl: REDIRECT_URL,
  async openUrl(authorizationUrl) {
    const popup = window.open(authorizationUrl, 'sso', 'width=420,height=720');
    while (popup && !popup.closed) {
      const url = readSameOriginUrl(popup);
      if (url?.startsWith(`${REDIRECT_URL}?`)) {
        popup.close();
        return url;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  },
};

/** Reading `location` throws while `popup` shows the identity provider's origin. */
function readSameOriginUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}
