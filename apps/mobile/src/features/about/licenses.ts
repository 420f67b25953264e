export interface LicenseNotice {
  name: string;
  license: string;
  paragraphs: string[];
}

/** Written by `scripts/licenses.ts`. A paragraph that several licences share is stored once. */
export interface LicenseCatalog {
  notices: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

export function loadLicenseNotices(): LicenseNotice[] {
  // An import would be evaluated at startup.
  const { notices, paragraphs }: LicenseCatalog = require('./licenses.generated.json');
  return notices.map(({ paragraphIndexes, ...notice }) => ({
    ...notice,
    paragraphs: paragraphIndexes.flatMap((index) => paragraphs[index] ?? []),
  }));
}
