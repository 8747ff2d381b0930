import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { dirname, join } from 'node:path';

import express, { type Router } from 'express';
import { createProxyMiddleware, type Options, type RequestHandler } from 'http-proxy-middleware';

import { type Listener, startListener } from './network';

export const API_PATH_PREFIX = '/api';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** The exported preview, or the Metro server that bundles it on demand. */
export type PreviewSource = { directory: string } | { metroUrl: string };

/** Serves the browser preview and the API from one origin, so that the server needs no CORS. */
export function startGateway(apiUrl: string, preview: PreviewSource, port?: number): Promise<Listener> {
  const app = express();
  const server = createServer(app);
  const apiProxy = createProxy({
    target: apiUrl,
    pathFilter: isApiPath,
    pathRewrite: (path) => path.slice(API_PATH_PREFIX.length),
  });
  const proxies = [apiProxy];
  if ('metroUrl' in preview) {
    proxies.push(createProxy({ target: preview.metroUrl, pathFilter: (path) => !isApiPath(path) }));
  }

  app.use('/pdf-fonts', express.static(join(PDFJS_DIRECTORY, 'standard_fonts')));
  app.use('/pdf-scripts', express.static(join(PDFJS_DIRECTORY, 'legacy/build')));
  for (const proxy of proxies) {
    app.use(proxy);
    server.on('upgrade', (request, socket: Socket, head) => proxy.upgrade(request, socket, head));
  }
  if ('directory' in preview) app.use(createSinglePageRouter(preview.directory));
  return startListener(server, port);
}

export function isApiPath(path: string): boolean {
  return path.startsWith(`${API_PATH_PREFIX}/`);
}

function createProxy(options: Options): RequestHandler {
  return createProxyMiddleware({
    ...options,
    on: {
      // Otherwise the upstream connection outlives an aborted WebSocket, and delays the server's shutdown by 30 seconds.
      proxyReqWs: (proxyRequest, _request, socket) => socket.on('close', () => proxyRequest.socket?.destroy()),
    },
  });
}

function createSinglePageRouter(directory: string): Router {
  return express
    .Router()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }));
}
