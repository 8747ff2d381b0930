import { ApiError, type Endpoint, MAX_PAYLOAD_BYTES, systemEndpoints } from '@paraph/api-schema';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Authenticator, ServiceContext } from '#infrastructure/context';
import { parseInput } from '#infrastructure/errors';
import { resolvePackagePath } from '#infrastructure/package-files';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { createErrorHandler } from './error-handler';
import { createRequestContext } from './request-context';
import type { Route } from './route';

/** Public pages load nothing from another host and run no inline script. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  objectSrc: ["'none'"],
};

const PUBLIC_REQUESTS: RateLimit = { name: 'public-requests-per-ip-address', maxAttempts: 1200, windowMinutes: 1 };

export function createHttpApp(services: ServiceContext, authenticator: Authenticator, routes: Route[]): Express {
  const { configuration, logger } = services;
  const app = express();
  app.set('trust proxy', configuration.TRUST_PROXY);
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } }));
  app.use('/assets', express.static(resolvePackagePath('assets')));
  app.use(express.json({ limit: MAX_PAYLOAD_BYTES }));

  for (const route of routes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    const requestHandler = createRequestHandler(services, authenticator, route);
    app[method](route.endpoint.path, createRequestLogger(logger, route.endpoint), requestHandler);
  }

  const endpoints = routes.map((route) => route.endpoint);
  let openApiDocument: object | undefined;
  app.get('/openapi.json', async (_request, response) => {
    // Imported on demand: few servers are ever asked for the document, and its generator holds 3 MB.
    const { buildOpenApiDocument } = await import('./openapi');
    openApiDocument ??= buildOpenApiDocument(endpoints, configuration.PUBLIC_URL);
    response.json(openApiDocument);
  });

  app.use(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  app.use(createErrorHandler(logger));
  return app;
}

function createRequestHandler(services: ServiceContext, authenticator: Authenticator, route: Route): RequestHandler {
  const { endpoint, acceptsSignOnSession } = route;
  // A load balancer would take a 429 from the health check for an outage.
  const isRateLimited = endpoint.access === 'public' && endpoint !== systemEndpoints.getHealth;
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    if (isRateLimited) services.rateLimiter.consumeBatchedAttempt(PUBLIC_REQUESTS, request.ip ?? '');
    const context = await createRequestContext(services, authenticator, endpoint.access, request, acceptsSignOnSession);
    const fields = endpoint.method === 'GET' ? request.query : (request.body as object | undefined);
    const input = parseInput(endpoint.input, { ...fields, ...request.params });
    await route.handleRequest(context, input, { request, response });
  };
}

/** Logs the path pattern and not the URL, which can hold a signing token or a search text. */
function createRequestLogger(logger: Logger, { method, path }: Endpoint): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request handled');
    });
    next();
  };
}
