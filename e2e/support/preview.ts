import type { Server } from 'node:http';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { devAppDirectory } from '../../scripts/commands';

/** Serves the built browser preview on loopback. Returns a function that stops. */
export function startPreviewServer(port) {
  const root = path.join(devAppDirectory, 'dist');
  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, port, hostname: '127.0.0.1' }) as Server;
  return () => server.close().closeAllConnections();
}
