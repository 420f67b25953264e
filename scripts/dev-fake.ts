/** Starts the in-memory server and Expo. */
import { mobileDirectory } from './commands';
import { apiHost, apiPort, appPort, startProcesses } from './processes';

console.log(`Browser preview  http://localhost:${appPort}`);
console.log(`Switches         http://localhost:${apiPort}/dev/switches`);
console.log('Test logins      apps/mobile/dev/README.md');
startProcesses([
  {
    name: 'api',
    command: `tsx dev/fake-server/listen.ts ${apiPort} ${apiHost}`,
    cwd: mobileDirectory,
  },
]);
