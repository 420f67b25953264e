/** ESLint finds cycles between files, but not two features that import different files of each other. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listImportedFeatures(feature) {
  const directory = path.join(__dirname, feature);
  const source = readdirSync(directory)
    .filter((fileName) => !fileName.includes('.test.'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
  return [...new Set(source.match(/(?<=from '\.\.\/)[\w-]+/g))];
}

function listCycles(importsByFeature, importPath) {
  const lastFeature = importPath.at(-1);
  if (importPath.slice(0, -1).includes(lastFeature)) return [importPath.join(' > ')];
  return importsByFeature[lastFeature].flatMap((feature) =>
    listCycles(importsByFeature, [...importPath, feature]),
  );
}

test('features form no import cycle', () => {
  const features = readdirSync(__dirname).filter((name) => !name.includes('.'));
  const importsByFeature = Object.fromEntries(
    features.map((feature) => [feature, listImportedFeatures(feature)]),
  );

  expect(importsByFeature.editor).toContain('memorials');
  expect(features.flatMap((feature) => listCycles(importsByFeature, [feature]))).toEqual([]);
});
