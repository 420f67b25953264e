/** The pages on which a developer sets the switches and the result of a payment. */
import { Hono } from 'hono';

import type { FakeServer } from './fake-server';
import type { LiveSockets } from './live-sockets';
import { PAYMENT_PAGE_PATH } from './orders';

const SWITCHES_PAGE_PATH = '/dev/switches';

function renderCheckbox(name: string, isChecked: boolean): string {
  return `<p><label><input type="checkbox" name="${name}" ${isChecked ? 'checked' : ''}> ${name}</label>`;
}

function renderForm(title: string, content: string): string {
  return `<!doctype html><title>${title}</title><meta name="viewport" content="width=device-width">
    <form method="post" onchange="this.submit()" style="margin: 40px; font: 20px system-ui">
    <h1>${title}</h1>${content}</form>`;
}

export function createControlPages(server: FakeServer, liveSockets: LiveSockets): Hono {
  const { switches, orders } = server;
  const switchNames = Object.keys(switches) as (keyof typeof switches)[];

  return new Hono()
    .get(SWITCHES_PAGE_PATH, (context) => {
      const checkboxes = switchNames.map((name) => renderCheckbox(name, switches[name]));
      return context.html(renderForm('In-memory server', checkboxes.join('')));
    })
    .post(SWITCHES_PAGE_PATH, async (context) => {
      const form = await context.req.parseBody();
      for (const name of switchNames) switches[name] = name in form;
      if (switches.offline) liveSockets.closeConnections();
      return context.redirect(SWITCHES_PAGE_PATH);
    })
    .get(PAYMENT_PAGE_PATH, (context) => {
      // Closing the page without a choice declines.
      orders.paymentResult = 'payment_failed';
      const buttons = `<button name="result" value="paid" style="font: inherit">Approve</button>
        <button name="result" value="payment_failed" style="font: inherit">Decline</button>`;
      return context.html(renderForm('Test payment', buttons));
    })
    .post(PAYMENT_PAGE_PATH, async (context) => {
      const { result } = await context.req.parseBody<{ result: typeof orders.paymentResult }>();
      orders.paymentResult = result;
      return context.html(renderForm('Test payment', '<p>Close this page to finish.'));
    });
}
