/**
 * Loads each URL of the arguments in Chromium, with a cold cache and a throttled network, and
 * prints one line of JSON for each. `server/benchmarks/bench_page.py` runs it.
 */
import { chromium, type Browser } from '@playwright/test';

import { findChromium } from './commands';

const BYTES_PER_SECOND = 400_000 / 8;
const LATENCY_MS = 400;
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 3, isMobile: true };

/** Runs in the page. */
function readPaintMetrics(): { paintMs: number | undefined; layoutShift: number } {
  const observer = new PerformanceObserver(() => undefined);
  observer.observe({ type: 'layout-shift', buffered: true });
  return {
    paintMs: performance.getEntriesByName('first-contentful-paint')[0]?.startTime,
    layoutShift: observer.takeRecords().reduce((sum, entry) => sum + entry.toJSON().value, 0),
  };
}

async function measurePage(browser: Browser, url: string): Promise<object> {
  const context = await browser.newContext(PHONE);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const responseSizes: number[] = [];
  session.on('Network.loadingFinished', (event) => responseSizes.push(event.encodedDataLength));
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: LATENCY_MS,
    downloadThroughput: BYTES_PER_SECOND,
    uploadThroughput: BYTES_PER_SECOND,
  });
  const failedUrls: string[] = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));
  page.on('response', (response) => response.ok() || failedUrls.push(response.url()));
  await page.goto(url, { waitUntil: 'networkidle' });
  if (failedUrls.length > 0) throw new Error(`Requests failed: ${failedUrls.join(', ')}`);
  const metrics = await page.evaluate(readPaintMetrics);
  await context.close();
  return { ...metrics, responseSizes };
}

async function measurePages(urls: string[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const url of urls) console.log(JSON.stringify(await measurePage(browser, url)));
  } finally {
    await browser.close();
  }
}

void measurePages(process.argv.slice(2));
