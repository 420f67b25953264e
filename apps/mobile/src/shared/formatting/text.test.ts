import { forceLeftToRight } from './text';

test.each(['فاطمة', 'מרים'])('marks a sentence that starts with %s as left-to-right', (name) => {
  expect(forceLeftToRight(`${name} has joined.`)).toBe(`\u200e${name} has joined.`);
});

test.each(['Noor', '山田'])('adds no mark to a sentence that starts with %s', (name) => {
  expect(forceLeftToRight(`${name} has joined.`)).toBe(`${name} has joined.`);
});
