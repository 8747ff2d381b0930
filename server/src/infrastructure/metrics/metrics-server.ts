import { createServer, type Server } from 'node:http';

import express from 'express';

import { createMetricsRegistry, type MetricSources } from './metrics-registry';

/** Serves `/metrics` without authentication, on a port of its own that the reverse proxy does not forward. */
export function createMetricsServer(sources: MetricSources): Server {
  const registry = createMetricsRegistry(sources);
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return createServer(app);
}
