import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { acceptSignOnSession, defineRoute } from '#infrastructure/http/route';

import { listSessions, revokeOtherSessions, revokeSession, signOut } from './manage-sessions';
import { requestSignInCode } from './request-sign-in-code';
import { verifySignInCode } from './verify-sign-in-code';

export const authFeature: Feature = {
  routes: [
    defineRoute(endpoints.requestSignInCode, requestSignInCode),
    defineRoute(endpoints.verifySignInCode, verifySignInCode),
    acceptSignOnSession(defineRoute(endpoints.signOut, signOut)),
    defineRoute(endpoints.listSessions, listSessions),
    defineRoute(endpoints.revokeSession, revokeSession),
    defineRoute(endpoints.revokeOtherSessions, revokeOtherSessions),
  ],
};
