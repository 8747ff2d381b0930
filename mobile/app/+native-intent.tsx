import { SIGN_ON_REDIRECT_URL } from '@paraph/api-schema';

/** On Android the redirect that ends a sign-on also reaches the router, which must leave the screen as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(SIGN_ON_REDIRECT_URL)) return path;
  return initial ? '/' : null;
}
