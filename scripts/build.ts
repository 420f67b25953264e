/** Exports the iOS and Android production bundles, and fails if one contains a dev module. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithError, EXPO_ENVIRONMENT, mobileDirectory, runCommand } from './commands';

const PLATFORMS = ['ios', 'android'];

function listBundledModules(platform: string): string[] {
  const directory = path.join(mobileDirectory, 'dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler has no Linux build for Arm.
const hermesOptions =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
runCommand('expo', ['export', '--source-maps', ...platformOptions, ...hermesOptions], {
  cwd: mobileDirectory,
  env: { ...EXPO_ENVIRONMENT, ...process.env },
});

for (const platform of PLATFORMS) {
  const ownModules = listBundledModules(platform).filter((name) => !name.includes('node_modules'));
  if (!ownModules.some((name) => name.endsWith('device-services.ts'))) {
    exitWithError(`The ${platform} source map does not list the app's modules.`);
  }
  const devModules = ownModules.filter((name) => /(^|\/)dev\/|\.test\./.test(name));
  if (devModules.length > 0) {
    exitWithError(`The ${platform} bundle contains dev modules: ${devModules.join(', ')}`);
  }
  console.log(`${platform}: ${ownModules.length} modules of the app, none from dev/`);
}
