/** The files that the in-memory server shares with the real one. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeServer } from './fake-server';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../../server');

function readServerFile(relativePath: string, type: string): Blob {
  return new Blob([readFileSync(path.join(SERVER_DIRECTORY, relativePath))], { type });
}

export function readSeedPhoto(name: string): Blob {
  return readServerFile(`dev/seed/media/${name}.jpg`, 'image/jpeg');
}

/** Adds the plaque artworks, and the poster that every video gets. */
export function seedFiles(server: FakeServer): void {
  for (const { imageUrl } of server.plaques.products.flatMap(({ artworks }) => artworks)) {
    const artwork = readServerFile(`src/rosemary/plaques${imageUrl}`, 'image/svg+xml');
    server.files.blobByUrl.set(imageUrl, artwork);
  }
  server.media.videoPoster = readSeedPhoto('hills-at-dawn');
}
