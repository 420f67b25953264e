import { spawn } from 'node:child_process';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { APP_PORT_OFFSET } from '../apps/mobile/dev/ports';
import { devAppDirectory, EXPO_ENVIRONMENT } from './commands';

export const apiPort = process.env.API_PORT ?? '8000';
export const appPort = String(Number(apiPort) + APP_PORT_OFFSET);
// Every interface by default, so that a phone can connect.
export const apiHost = process.env.API_HOST ?? '0.0.0.0';

const polyfillPath = JSON.stringify(require.resolve('./node-20-polyfill.js'));
const expoNodeOptions = `${process.env.NODE_OPTIONS ?? ''} --require ${polyfillPath}`;

/** Runs `commands`, and Expo unless `--no-app` is given. When one process ends, all are stopped. */
export function startProcesses(commands: ConcurrentlyCommandInput[]): void {
  const group = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  // Expo inherits the terminal, which it needs for its QR code and key commands.
  const expo = process.argv.includes('--no-app')
    ? undefined
    : spawn('expo', ['start', '--port', appPort, '--dev-client', '--scheme', 'rosemary'], {
        cwd: devAppDirectory,
        stdio: 'inherit',
        env: { ...EXPO_ENVIRONMENT, ...process.env, NODE_OPTIONS: expoNodeOptions },
      });
  expo?.on('exit', () => group.commands.forEach((command) => command.kill()));
  group.result
    .catch(() => {
      // Expo receives Ctrl-C as a key, and exits with 0 before the commands are killed.
      if (expo?.exitCode !== 0) process.exitCode = 1;
    })
    .finally(() => expo?.kill());
}
