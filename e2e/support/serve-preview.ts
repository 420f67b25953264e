/** Builds the dev entry for the browser, once for all projects, and serves it. */
import { devAppDirectory, runCommand } from '../../scripts/commands';
import { startPreviewServer } from './preview';

runCommand('expo', ['export', '--platform', 'web', '--no-minify'], { cwd: devAppDirectory });
startPreviewServer(Number(process.env.PREVIEW_PORT));
