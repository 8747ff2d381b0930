import { endpoints, signOnCallbackEndpoint } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRawRoute, defineRoute } from '#infrastructure/http/route';

import { finishSignOn, testSignOn } from './finish-sign-on';
import { handleCallback } from './handle-callback';
import { linkSignOnIdentity } from './link-identity';
import { deleteSignOnProvider, getSignOnSettings, saveSignOnProvider } from './provider-settings';
import { startSignOn } from './start-sign-on';

export const ssoFeature: Feature = {
  routes: [
    defineRoute(endpoints.startSignOn, startSignOn),
    defineRawRoute(signOnCallbackEndpoint, handleCallback),
    defineRoute(endpoints.finishSignOn, finishSignOn),
    defineRoute(endpoints.linkSignOnIdentity, linkSignOnIdentity),
    defineRoute(endpoints.getSignOnSettings, getSignOnSettings),
    defineRoute(endpoints.saveSignOnProvider, saveSignOnProvider),
    defineRoute(endpoints.deleteSignOnProvider, deleteSignOnProvider),
    defineRoute(endpoints.testSignOn, testSignOn),
  ],
};
