/** The tests have their own ports, database, Redis keys and files, so `npm run dev` can stay up. */
import path from 'node:path';

import { APP_PORT_OFFSET } from '../../apps/mobile/dev/ports';
import { EXPO_ENVIRONMENT } from '../../scripts/commands';

const apiPort = Number(process.env.API_PORT ?? 8000) + 10;
const previewPort = apiPort + APP_PORT_OFFSET;
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///rosemary_dev');
databaseUrl.pathname += '_e2e';

/** Each worker of `e2e/fake` adds its index to this port. */
export const firstFakeApiPort = apiPort + 30;
export const apiOrigin = `http://localhost:${apiPort}`;
export const previewOrigin = `http://localhost:${previewPort}`;
export const serverEnvironment = {
  API_PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  APP_ORIGIN: apiOrigin,
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: `rosemary-e2e-${apiPort}:`,
  DATA_DIRECTORY: path.resolve(__dirname, '../.data'),
  MEDIA_DIRECTORY: path.resolve(__dirname, '../.data/media'),
  ...EXPO_ENVIRONMENT,
};
