/** Collects the licences of the app's production dependencies and bundled fonts. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog } from '../apps/mobile/src/features/about/licenses';
import { serverDirectory } from './commands';
import { listProductionPackages, type InstalledPackage } from './production-packages';

const PLAQUE_FONT_DIRECTORY = path.join(serverDirectory, 'src/rosemary/plaques/fonts');
const FONT_LICENSE_SUFFIX = '-OFL.txt';
const LICENSE_FILE = /^(licen[cs]e|copying|notice)/i;

interface LicenseText {
  name: string;
  license: string;
  text: string;
}

function listPlaqueFontLicenses(): LicenseText[] {
  return readdirSync(PLAQUE_FONT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .sort()
    .map((fileName) => ({
      name: fileName.replace(FONT_LICENSE_SUFFIX, '').replace(/\B[A-Z]/g, ' $&'),
      license: 'OFL-1.1',
      text: readFileSync(path.join(PLAQUE_FONT_DIRECTORY, fileName), 'utf8'),
    }));
}

function readPackageLicense({ directory, manifest }: InstalledPackage): LicenseText {
  const { name, license = 'See text' } = manifest;
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  return { name, license, text: text || `Published under https://spdx.org/licenses/${license}` };
}

/** Removes hard line wraps, so that the text reflows on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{5,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

export function buildLicenseCatalog(): LicenseCatalog {
  const packages = listProductionPackages().filter(({ manifest }) => !manifest.private);
  const paragraphs: string[] = [];
  const notices = [...listPlaqueFontLicenses(), ...packages.map(readPackageLicense)].map(
    ({ text, ...notice }) => ({
      ...notice,
      paragraphIndexes: splitParagraphs(text).map((paragraph) => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      }),
    }),
  );
  return { notices, paragraphs };
}
