import type { IncomingMessage } from 'node:http';

import { createProxyServer } from 'http-proxy-3';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

const PROXY_PATH = /^\/loopback\/(\d+)(\/.*)$/;

/** Rewrites the request's path and returns its target, or undefined for Vite's own requests. */
function routeRequest(request: IncomingMessage): string | undefined {
  const [, port, hostPath] = PROXY_PATH.exec(request.url ?? '') ?? [];
  if (port === undefined) {
    return undefined;
  }
  request.url = hostPath;
  return `http://127.0.0.1:${port}`;
}

function attachProxy(server: ViteDevServer | PreviewServer): void {
  const proxy = createProxyServer();
  // Without a listener, a connection that the host resets would end the server.
  proxy.on('error', () => {});
  server.middlewares.use((request, response, next) => {
    const target = routeRequest(request);
    if (target === undefined) {
      next();
    } else {
      proxy.web(request, response, { target }, () => response.destroy());
    }
  });
  proxy.on('proxyReqWs', proxyRequest => {
    proxyRequest.prependListener('upgrade', response => {
      response.headers['sec-websocket-protocol'] = 'bearer';
    });
  });
  server.httpServer?.on('upgrade', (request, socket, head) => {
    const target = routeRequest(request);
    if (target !== undefined) {
      socket.on('error', () => socket.destroy());
      const token = request.headers['sec-websocket-protocol']?.split(', ')[1];
      delete request.headers['sec-websocket-protocol'];
      request.headers.authorization = `Bearer ${token}`;
      proxy.ws(request, socket, head, { target }, () => socket.destroy());
    }
  });
}

/**
 * A browser can neither call another origin nor set WebSocket headers. This forwards
 * /loopback/PORT/... to that local port, and moves the token from the subprotocol to its header.
 */
export function createHostProxy(): Plugin {
  return { name: 'host-proxy', configureServer: attachProxy, configurePreviewServer: attachProxy };
}
