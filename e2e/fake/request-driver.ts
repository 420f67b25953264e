/**
 * Performs the steps of a flow that send a request, under the project's switch. It asserts what the
 * app must do under that switch, and always ends with a request that succeeds.
 */
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { expect, type Page } from '@playwright/test';

import { pressButton } from '../support/app';
import { getButton, getVisibleText } from './locators';

/** Replaces the three seconds of `npm run dev:fake`. */
const SLOW_DELAY_MS = Number(process.env.SLOW_DELAY_MS ?? 200);
const MESSAGE_BY_SWITCH_NAME = {
  offline: 'This needs a connection',
  refusing: 'Something went wrong on our side',
};

function readInputValues(page: Page) {
  return page
    .locator('input, textarea, [aria-checked]')
    .filter({ visible: true })
    .evaluateAll((inputs) => inputs.map((input) => input.ariaChecked ?? input.value));
}

export function createRequestDriver({ page, server, apiOrigin, switchName }) {
  server.delayRequest = () => waitForDelay(SLOW_DELAY_MS);
  server.switches.slow = switchName === 'slow';

  function setSwitch(isOn) {
    const form = isOn ? { [switchName]: 'on' } : {};
    return page.request.post(`${apiOrigin}/dev/switches`, {
      form,
      headers: { Connection: 'close' },
    });
  }

  /** Blocks every request until the app shows progress, so that machine load cannot hide it. */
  async function expectProgress(startRequest, progress) {
    const { delayRequest } = server;
    const visibleProgress = progress.filter({ visible: true }).first();
    let unblockRequests;
    const unblocked = new Promise((resolve) => (unblockRequests = resolve));
    server.delayRequest = () => unblocked.then(delayRequest);

    await startRequest();

    await expect(visibleProgress, 'the app shows progress').toBeVisible();
    unblockRequests();
  }

  async function expectRecovery(startRequest, retryRequest, message) {
    await expect(getVisibleText(page, message), 'no earlier failure is shown').toBeHidden();
    await setSwitch(true);

    await startRequest();

    await expect(getVisibleText(page, message), 'the app shows the failure').toBeVisible();
    await setSwitch(false);
    await retryRequest();
  }

  /** Calls `retryRequest` only if the switch has made `startRequest` fail with `message`. */
  function sendRequest({
    startRequest,
    retryRequest,
    progress = page.locator('[aria-busy="true"], [role="progressbar"]'),
    message = MESSAGE_BY_SWITCH_NAME[switchName],
  }) {
    if (switchName === null) return startRequest();
    if (switchName === 'slow') return expectProgress(startRequest, progress);
    return expectRecovery(startRequest, retryRequest, message);
  }

  /** For a read, whose failure offers Retry. */
  function loadData(startRequest) {
    const retryButton = getButton(page, 'Retry').first();
    // A reconnected WebSocket can refetch the data, and remove the button, at any moment.
    const retryRequest = () =>
      expect(async () => {
        if (await retryButton.isVisible()) await retryButton.click({ timeout: 2000 });
        await expect(retryButton).toBeHidden({ timeout: 2000 });
      }).toPass({ timeout: 20_000 });
    return sendRequest({ startRequest, retryRequest });
  }

  /**
   * Presses `buttonNames` in order, and expects one request for `operationId`. Under the slow
   * switch a single button gets a double tap; a later one is in a dialog, which one tap closes.
   */
  async function submitRequest(operationId, buttonNames, options = {}) {
    const {
      retryButtonNames = buttonNames,
      clickCount = switchName === 'slow' && buttonNames.length === 1 ? 2 : 1,
      ...expectations
    } = options;
    const countRequests = () =>
      server.requestLog.filter((request) => request.operationId === operationId).length;
    const firstButton = getButton(page, buttonNames[0]);
    await expect(firstButton).not.toHaveAttribute('aria-busy', 'true');
    const expectedValues = await readInputValues(page);
    let expectedCount = countRequests() + 1;
    for (const name of buttonNames.slice(0, -1)) await pressButton(page, name);

    const lastButton = getButton(page, buttonNames.at(-1));
    await lastButton.waitFor();
    await sendRequest({
      ...expectations,
      startRequest: () => lastButton.click({ clickCount }),
      retryRequest: async () => {
        expect(await readInputValues(page), 'the inputs keep their values').toEqual(expectedValues);
        expectedCount = countRequests() + 1;
        for (const name of retryButtonNames) await pressButton(page, name);
      },
    });

    await expect.poll(countRequests, `requests for ${operationId}`).toBe(expectedCount);
  }

  return { isFailing: switchName in MESSAGE_BY_SWITCH_NAME, sendRequest, loadData, submitRequest };
}
