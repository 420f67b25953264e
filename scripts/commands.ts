import { execSync, spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '..');
export const mobileDirectory = path.join(rootDirectory, 'apps/mobile');
export const devAppDirectory = path.join(mobileDirectory, 'dev');
export const serverDirectory = path.join(rootDirectory, 'server');
/** Stops the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` and returns its captured output. Exits this process if the command fails. */
export function runCommand(command: string, args: string[], options: SpawnSyncOptions): string {
  const result = spawnSync(command, args, { stdio: 'inherit', maxBuffer: Infinity, ...options });
  if (result.error) exitWithError(`Cannot run ${command}: ${result.error.message}`);
  if (result.status !== 0) process.exit(result.status ?? 1);
  return String(result.stdout ?? '');
}

/** Returns the Python interpreter of the server's virtual environment. */
export function findServerPython(): string {
  const python = path.join(serverDirectory, '.venv/bin/python');
  if (spawnSync(python, ['-c', 'import rosemary']).status !== 0) {
    exitWithError("The server's packages are not installed. Run: poetry -C server install");
  }
  return python;
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? String(execSync('command -v chromium')).trim();
}
