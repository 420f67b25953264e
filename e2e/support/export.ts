import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { pressButton } from './app';

/** Unzips the Export screen's download into `outputDirectory`; returns the URL of index.html. */
export async function downloadArchive(page: Page, outputDirectory) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);
  execFileSync('python3', ['-m', 'zipfile', '--extract', await download.path(), outputDirectory]);
  return pathToFileURL(path.join(outputDirectory, 'index.html')).href;
}
