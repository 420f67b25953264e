/** Writes the generated files of the server and the app. With `--check`, fails if one is stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { colors, fixedColors, radii, sizes, spacing, sprig, textStyles } from '@rosemary/tokens';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import {
  exitWithError,
  findServerPython,
  rootDirectory,
  runCommand,
  serverDirectory,
} from './commands';
import { buildLicenseCatalog } from './licenses';

function emitFile(relativePath: string, content: string): void {
  const filePath = path.join(rootDirectory, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    exitWithError(`${relativePath} is out of date. Run: npm run generate:api`);
  }
}

async function generateFiles(): Promise<void> {
  const tokens = { colors, fixedColors, radii, sizes, spacing, sprig, textStyles };
  emitFile(
    'server/src/rosemary/core/design_tokens.generated.json',
    `${JSON.stringify(tokens, null, 2)}\n`,
  );

  emitFile(
    'apps/mobile/src/features/about/licenses.generated.json',
    `${JSON.stringify(buildLicenseCatalog())}\n`,
  );

  const openapi = runCommand(findServerPython(), ['-m', 'dev.print_openapi'], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  emitFile('server/openapi.json', openapi);

  const types = await generateTypes(openapi, { defaultNonNullable: false });
  emitFile(
    'apps/mobile/src/infrastructure/api/schema.generated.ts',
    COMMENT_HEADER + astToString(types),
  );
}

void generateFiles();
