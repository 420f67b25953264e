/** Builds the dev entry for the browser and serves it on loopback. */
import path from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { devAppDirectory, runCommand } from '../../scripts/commands';

runCommand('expo', ['export', '--platform', 'web', '--no-minify'], { cwd: devAppDirectory });

const root = path.join(devAppDirectory, 'dist');
const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
serve({ fetch: app.fetch, port: Number(process.env.PREVIEW_PORT), hostname: '127.0.0.1' });
