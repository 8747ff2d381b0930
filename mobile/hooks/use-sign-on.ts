import type { SignOnGrant } from '@paraph/api-schema';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { useAppServices } from './use-app-services';

/** Returns a function that opens a workspace's provider in the browser. It gives null if the user closes that. */
export function useSignOn(): (name: string) => Promise<SignOnGrant | null> {
  const { createApi, deviceServices } = useAppServices();
  const { authSession } = deviceServices;

  return async (name) => {
    const codeVerifier = randomUUID() + randomUUID();
    const codeChallenge = await calculateCodeChallenge(codeVerifier);
    const { redirectUrl } = authSession;
    const { authorizationUrl } = await createApi().startSignOn({ name, codeChallenge, redirectUrl });
    const code = (await authSession.openUrl(authorizationUrl))?.match(/[?&]code=([\w-]+)/)?.[1];
    return code ? { code, codeVerifier } : null;
  };
}

/** The S256 method of RFC 7636. */
async function calculateCodeChallenge(codeVerifier: string): Promise<string> {
  const options = { encoding: CryptoEncoding.BASE64 };
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, options);
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
