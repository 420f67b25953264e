import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { findMail } from './api';
import { doubleTextSize } from './large-text';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
];
const SETTLE_DELAY_MS = 300;

interface CaptureOptions {
  /** Includes the part of a web page that is below the viewport. */
  fullPage?: boolean;
  /** The element to scroll into view, again at each screen and text size. */
  scrollTarget?: Locator;
  scrollAlignment?: 'start' | 'center';
}

async function saveScreenshot(page: Page, name, options: CaptureOptions) {
  const { fullPage, scrollTarget, scrollAlignment = 'center' } = options;
  // A scheme or size change reaches the page at the start of a frame, which load can delay.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await scrollTarget?.evaluate(
    (element, block) => element.scrollIntoView({ block }),
    scrollAlignment,
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage });
}

/** Saves the current screen as `<name>-<width>-<scheme>.png`, in both sizes and colour schemes. */
export async function captureScreen(page: Page, name, options: CaptureOptions = {}) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${width}-${colorScheme}`, options);
    }
  }
  if (process.env.LARGE_TEXT) {
    const restoreTextSize = await doubleTextSize(page);
    await saveScreenshot(page, `${name}-large-text`, { ...options, fullPage: false });
    await restoreTextSize();
  }
}

async function captureErrorState(page: Page, name, title) {
  await page.reload();
  await page.getByRole('heading', { name: title }).waitFor();
  await captureScreen(page, name);
}

/** Captures the loading, error and offline states of the screen whose request matches `url`. */
export async function captureRequestStates(page: Page, name, url) {
  // These states appear only without an offline copy.
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('offline/')) localStorage.removeItem(key);
    }
  });
  await page.route(url, () => undefined);
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(url, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await captureErrorState(page, `${name}-error`, 'This didn’t load');

  await page.route(url, (route) => route.abort());
  await captureErrorState(page, `${name}-offline`, 'No connection');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Captures the screen once `text` is visible. */
export async function captureScreenWithText(page: Page, name, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

/** Captures the HTML part of the mail to `email` whose text matches `pattern`. */
export async function captureMail(page: Page, name, email, pattern) {
  await page.goto('about:blank');
  await page.setContent((await findMail(email, pattern)).html);
  await captureScreen(page, name, { fullPage: true });
}

/** Saves the current web page as `<name>-desktop.png`. */
export async function captureDesktop(page: Page, name) {
  await page.setViewportSize({ width: 1100, height: 844 });
  await saveScreenshot(page, `${name}-desktop`, {});
}
