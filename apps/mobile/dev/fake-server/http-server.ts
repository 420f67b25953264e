/** Adds what only a network client needs: CORS, files, live updates and the control pages. */
import type { Server } from 'node:http';

import { serve, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createControlPages } from './control-pages';
import type { FakeServer } from './fake-server';
import { LiveSockets } from './live-sockets';

/** Players need the `range` header to seek, and the iOS player does not start without it. */
function createFileResponse(blob: Blob, range = ''): Response {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(range) ?? [];
  if (!first) return new Response(blob);
  const content = blob.slice(Number(first), last ? Number(last) + 1 : blob.size, blob.type);
  const contentRange = `bytes ${first}-${Number(first) + content.size - 1}/${blob.size}`;
  return new Response(content, { status: 206, headers: { 'Content-Range': contentRange } });
}

/** Serves `server` over HTTP. Returns a function that stops. */
export function startHttpServer(server: FakeServer, port: number, hostname: string): () => void {
  const liveSockets = new LiveSockets(server.switches);
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use(cors({ origin: '*' }));
  app.route('/', createControlPages(server, liveSockets));

  app.all('*', async (context) => {
    if (server.switches.offline) {
      context.env.incoming.socket.destroy();
      return context.body(null);
    }
    const blob = server.files.blobByUrl.get(context.req.path);
    if (blob) return createFileResponse(blob, context.req.header('Range'));
    const response = await server.fetch(context.req.raw);
    if (response.ok && context.req.method !== 'GET') liveSockets.publishChange();
    return response;
  });

  const httpServer = serve({ fetch: app.fetch, port, hostname }) as Server;
  liveSockets.acceptConnections(httpServer);
  return () => {
    liveSockets.closeConnections();
    httpServer.close().closeAllConnections();
  };
}
