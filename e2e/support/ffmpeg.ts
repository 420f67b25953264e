import { execFileSync } from 'node:child_process';

/** Encodes the FFmpeg source `filter` to `outputPath`, and returns that path. */
export function generateMediaFile(filter, outputPath, durationSec = 3) {
  const args = ['-v', 'error', '-f', 'lavfi', '-i', filter, '-t', String(durationSec), outputPath];
  execFileSync('ffmpeg', args);
  return outputPath;
}
