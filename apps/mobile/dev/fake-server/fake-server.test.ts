import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FakeServer } from './fake-server';
import { OPERATIONS } from './operations';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

test('has a handler for every operation that the app calls', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').replace(/\s/g, ''))
    .join('');
  const calledIds = OPERATIONS.filter(({ method, path }) =>
    source.includes(`${method}('${path}'`),
  ).map(({ id }) => id);

  expect(calledIds).toContain('get_memorial');
  expect(calledIds.filter((id) => !(id in new FakeServer().handlers))).toEqual([]);
});
