import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeServer } from './fake-server';

const PLAQUES_DIRECTORY = path.resolve(__dirname, '../../../../server/src/rosemary/plaques');

export function seedArtworks(server: FakeServer): void {
  for (const { imageUrl } of server.plaques.products.flatMap(({ artworks }) => artworks)) {
    const content = readFileSync(path.join(PLAQUES_DIRECTORY, imageUrl));
    server.files.blobByUrl.set(imageUrl, new Blob([content], { type: 'image/svg+xml' }));
  }
}
