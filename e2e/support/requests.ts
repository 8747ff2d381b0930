import { ApiError, type EndpointName, endpoints } from '@paraph/api-schema';
import { API_PATH_PREFIX } from '@paraph/dev/gateway';
import type { Page, Route } from '@playwright/test';

type StopInterception = () => Promise<void>;

const SERVER_ERROR = new ApiError('internal_error', 'Something went wrong on the server. Try again in a moment.');

/** Leaves the requests to `endpointName` unanswered, for a loading state, until the returned function is called. */
export async function holdRequests(page: Page, endpointName: EndpointName): Promise<StopInterception> {
  const heldRoutes: Route[] = [];
  const stopInterception = await interceptRequests(page, endpointName, (route) => heldRoutes.push(route));
  return async () => {
    await Promise.all(heldRoutes.map((route) => route.fallback()));
    await stopInterception();
  };
}

/** Answers the requests to `endpointName` with `error` until the returned function is called. */
export function failRequests(page: Page, endpointName: EndpointName, error = SERVER_ERROR): Promise<StopInterception> {
  return interceptRequests(page, endpointName, (route) =>
    route.fulfill({ status: error.status, json: error.toBody() }),
  );
}

async function interceptRequests(
  page: Page,
  endpointName: EndpointName,
  onRequest: (route: Route) => unknown,
): Promise<StopInterception> {
  const { method, path } = endpoints[endpointName];
  const urlPattern = new RegExp(`${API_PATH_PREFIX}${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`);
  const handleRoute = (route: Route): unknown =>
    route.request().method() === method ? onRequest(route) : route.fallback();
  await page.route(urlPattern, handleRoute);
  return () => page.unroute(urlPattern, handleRoute);
}
