/** Starts the API, workers, scheduler, SMTP inbox and Expo. Options: `--reset`, `--no-app`. */
import { findServerPython, runCommand, serverDirectory } from './commands';
import { apiHost, apiPort, appPort, startProcesses } from './processes';

const python = findServerPython();
const resetArguments = process.argv.includes('--reset') ? ['--reset'] : [];
runCommand(python, ['-m', 'dev.prepare', ...resetArguments], { cwd: serverDirectory });

const apiOptions = process.argv.includes('--no-app')
  ? '--no-access-log'
  : `--host ${apiHost} --reload --reload-dir src --reload-dir dev`;
const worker = 'celery --quiet --app dev.worker worker --without-mingle --without-gossip';
const scheduler = '--beat --scheduler celery.beat:Scheduler';
const moduleByName = {
  api: `uvicorn dev.main:app --port ${apiPort} --timeout-graceful-shutdown 2 ${apiOptions}`,
  worker: `${worker} --queues default --concurrency 2 --hostname default@%h ${scheduler}`,
  transcode: `${worker} --queues transcode --concurrency 1 --hostname transcode@%h`,
  inbox: 'dev.smtp_server',
};

console.log(`Browser preview  http://localhost:${appPort}`);
console.log(`Mail inbox       http://localhost:${apiPort}/dev/inbox`);
console.log('Test logins      server/dev/README.md');
startProcesses(
  Object.entries(moduleByName).map(([name, module]) => ({
    name,
    command: `exec "${python}" -m ${module}`,
    cwd: serverDirectory,
  })),
);
