/** Makes the server do now what it would otherwise do after hours or days. */
import { execFileSync } from 'node:child_process';

import { findServerPython, serverDirectory } from '../../scripts/commands';
import { serverEnvironment } from './environment';

export function runPeriodicJob(jobName) {
  const command = `-m celery --app dev.worker call run_periodic_job --args ["${jobName}"]`;
  execFileSync(findServerPython(), command.split(' '), {
    cwd: serverDirectory,
    env: { ...process.env, ...serverEnvironment },
  });
}

/** Backdates the deletion of row `id` of `tableName` into the week before its purge, and mails the warning. */
export function sendPurgeWarning(tableName, id) {
  const statement = `UPDATE ${tableName} SET deleted_at = deleted_at - interval '23 days' WHERE id = '${id}'`;
  execFileSync('psql', ['--dbname', serverEnvironment.DATABASE_URL, '--command', statement]);
  runPeriodicJob('send_purge_warnings');
}
