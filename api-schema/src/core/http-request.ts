import { type Endpoint, getPathParameterNames } from './endpoint';

export const WORKSPACE_HEADER = 'X-Workspace-Id';

/** Also the `auth` payload of the Socket.IO handshake. */
export interface Credentials {
  token?: string;
  workspaceId?: string;
}

export interface ApiConnection extends Credentials {
  baseUrl: string;
}

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export function buildHttpRequest(connection: ApiConnection, endpoint: Endpoint, input: object = {}): HttpRequest {
  const { method } = endpoint;
  const pathParameterNames = getPathParameterNames(endpoint.path);
  const values: Record<string, unknown> = { ...input };
  const fields = Object.entries(values).filter(
    ([name, value]) => value !== undefined && !pathParameterNames.includes(name),
  );
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(values[name])));
  const url = connection.baseUrl + path;
  const headers = buildCredentialHeaders(connection);

  if (fields.length === 0) return { method, url, headers };
  if (method === 'GET') {
    const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
    return { method, url: `${url}?${query}`, headers };
  }
  const body = JSON.stringify(Object.fromEntries(fields));
  return { method, url, headers: { ...headers, 'Content-Type': 'application/json' }, body };
}

function buildCredentialHeaders({ token, workspaceId }: Credentials): Record<string, string> {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (workspaceId) headers[WORKSPACE_HEADER] = workspaceId;
  return headers;
}
