import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { mobileDirectory } from './commands';

/** Build tools and Firebase's browser SDK are dependencies, although no part of them is shipped. */
const UNSHIPPED_PACKAGE = new RegExp(
  [
    '^@babel/(?!runtime$)',
    '^@expo/(cli|config|env|fingerprint|image-utils|plist|prebuild|schema|local-build|metro$|metro-config)',
    '^@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '^(@firebase/|@types/|@jest/|jest-|babel-|hermes-|metro-source-map|expo-modules-autolinking|yargs)',
  ].join('|'),
);

export interface InstalledPackage {
  directory: string;
  manifest: {
    name: string;
    license?: string;
    private?: boolean;
    dependencies?: Record<string, string>;
  };
}

function readPackage(directory: string): InstalledPackage {
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return { directory, manifest };
}

// `require.resolve` cannot find a package.json that `exports` omits.
function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find((candidate) => existsSync(path.join(candidate, 'package.json')));
  if (!directory) throw new Error(`${name}, required by ${parentDirectory}, is not installed.`);
  return directory;
}

/** Returns the app's direct and transitive dependencies, one version of each, ordered by name. */
export function listProductionPackages(): InstalledPackage[] {
  const directories = new Set([mobileDirectory]);
  const packageByName = new Map<string, InstalledPackage>();
  for (const directory of directories) {
    const installedPackage = readPackage(directory);
    const { name, dependencies = {} } = installedPackage.manifest;
    if (!packageByName.has(name)) packageByName.set(name, installedPackage);
    for (const dependency of Object.keys(dependencies)) {
      if (!UNSHIPPED_PACKAGE.test(dependency))
        directories.add(findPackageDirectory(dependency, directory));
    }
  }
  return [...packageByName.values()].sort((first, second) =>
    first.manifest.name < second.manifest.name ? -1 : 1,
  );
}
