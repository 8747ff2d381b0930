import { NetworkError, UnexpectedResponseError } from '@paraph/api-schema';
import { afterEach, expect, it } from 'vitest';

import { reportConnected, reportUnreachable, useConnectionStore } from '../connection-store';

afterEach(reportConnected);

it.each([
  [true, new UnexpectedResponseError()],
  [false, new NetworkError()],
])('sets isIntercepted to %s after %s', async (isIntercepted, error) => {
  await reportUnreachable({ getHealth: () => Promise.reject(error) });

  expect(useConnectionStore.getState()).toMatchObject({ isOnline: false, isIntercepted });
});

it('ignores a result that arrives after the socket has connected', async () => {
  const report = reportUnreachable({ getHealth: () => Promise.reject(new UnexpectedResponseError()) });

  reportConnected();
  await report;

  expect(useConnectionStore.getState()).toMatchObject({ isOnline: true, isIntercepted: false });
});
