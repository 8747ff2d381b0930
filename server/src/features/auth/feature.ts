import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { acceptSignOnSession, defineRoute } from '#infrastructure/http/route';

import { requestSignInCode } from './request-sign-in-code';
import { signOut } from './sessions';
import { verifySignInCode } from './verify-sign-in-code';

export const authFeature: Feature = {
  routes: [
    defineRoute(endpoints.requestSignInCode, requestSignInCode),
    defineRoute(endpoints.verifySignInCode, verifySignInCode),
    acceptSignOnSession(defineRoute(endpoints.signOut, signOut)),
  ],
};
