import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { type Endpoint, errorBodySchema, getPathParameterNames, WORKSPACE_HEADER } from '@paraph/api-schema';
import { z } from 'zod';

import packageJson from '../../../package.json' with { type: 'json' };

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

export function buildOpenApiDocument(endpoints: Endpoint[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'workspace', { type: 'apiKey', in: 'header', name: WORKSPACE_HEADER });
  for (const endpoint of endpoints) registry.registerPath(describeEndpoint(endpoint));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Paraph API', version: packageJson.version },
    servers: [{ url: publicUrl }],
  });
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const content =
    endpoint.transfer === 'download'
      ? { '*/*': { schema: BINARY_SCHEMA } }
      : { 'application/json': { schema: endpoint.output } };
  return {
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: `Access level: ${endpoint.access}`,
    security: describeSecurity(endpoint),
    request: describeRequest(endpoint),
    responses: {
      200: { description: 'Success', content },
      default: { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
    },
  };
}

function describeSecurity({ access }: Endpoint): RouteConfig['security'] {
  if (access === 'public') return [];
  return access === 'user' ? [{ token: [] }] : [{ token: [], workspace: [] }];
}

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const pathParameterNames = getPathParameterNames(endpoint.path);
  const fields = Object.entries<z.ZodType>(endpoint.input.shape);
  const params = z.object(Object.fromEntries(fields.filter(([name]) => pathParameterNames.includes(name))));
  const otherFields = fields.filter(([name]) => !pathParameterNames.includes(name));

  if (endpoint.transfer === 'upload') {
    const schema = { type: 'object', properties: { file: BINARY_SCHEMA } } as const;
    return { params, body: { content: { 'multipart/form-data': { schema } } } };
  }
  if (otherFields.length === 0) return { params };
  const schema = z.object(Object.fromEntries(otherFields));
  if (endpoint.method === 'GET') return { params, query: schema };
  return { params, body: { content: { 'application/json': { schema } } } };
}
