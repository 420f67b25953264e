/** Serves the seeded in-memory server over HTTP, with its switches at /dev/switches. */
import type { Server } from 'node:http';

import { serve, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { FakeServer } from './fake-server';
import { LiveSockets } from './live-sockets';
import { PAYMENT_PAGE_PATH } from './orders';
import { seedFakeServer } from './seed';

const server = new FakeServer();
seedFakeServer(server);
const liveSockets = new LiveSockets();
const switchNames = Object.keys(server.switches) as (keyof FakeServer['switches'])[];

const app = new Hono<{ Bindings: HttpBindings }>();
app.use(cors({ origin: '*' }));

app.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', async (context, next) => {
  await next();
  if (context.res.ok) liveSockets.publishChange();
});

app.get('/dev/switches', (context) => {
  const rows = switchNames.map(
    (name) =>
      `<p><label><input type="checkbox" name="${name}" ${server.switches[name] ? 'checked' : ''}> ${name}</label>`,
  );
  return context.html(
    `<!doctype html><title>Switches</title><meta name="viewport" content="width=device-width">
    <form method="post" onchange="this.submit()" style="margin: 40px; font: 20px system-ui">
    <h1>In-memory server</h1>${rows.join('')}</form>`,
  );
});

app.post('/dev/switches', async (context) => {
  const form = await context.req.parseBody();
  switchNames.forEach((name) => (server.switches[name] = name in form));
  return context.redirect('/dev/switches');
});

app.get(PAYMENT_PAGE_PATH, (context) => {
  const isApproved = context.req.query('approved') !== undefined;
  server.orders.paymentResult = isApproved ? 'paid' : 'payment_failed';
  return context.html(
    `<!doctype html><title>Payment</title><meta name="viewport" content="width=device-width">
    <form onchange="this.submit()" style="margin: 40px; font: 20px system-ui"><h1>Test payment</h1>
    <p><label><input type="checkbox" name="approved" ${isApproved ? 'checked' : ''}> Approve the card</label>
    <p>Close this page to finish.</form>`,
  );
});

app.all('*', async (context) => {
  if (server.switches.offline) {
    context.env.incoming.socket.destroy();
    return context.body(null);
  }
  const blob = server.files.blobByUrl.get(context.req.path);
  return blob ? new Response(blob) : server.fetch(context.req.raw);
});

const httpServer = serve({
  fetch: app.fetch,
  port: Number(process.argv[2]),
  hostname: process.argv[3],
});
liveSockets.acceptConnections(httpServer as Server);
