import { EMPTY_DATE_PARTS, parseDateParts } from './date-parts';
import { formatPartialDate, isBefore, isInFuture } from './partial-date';

const parseDate = (day, month, year) => parseDateParts({ ...EMPTY_DATE_PARTS, day, month, year });

test.each([
  ['14', '3', '1938'],
  [' 14 ', '03', ' 1938'],
  ['14th', 'march', '1938'],
  ['14.', 'MAR.', '1938'],
  ['１４', '３', '１９３８'],
  ['١٤', '٣', '١٩٣٨'],
  ['१४', '३', '१९३८'],
])('parses %j %j %j as 1938-03-14', (day, month, year) => {
  expect(parseDate(day, month, year)).toMatchObject({ date: '1938-03-14', precision: 'day' });
});

test('parses a year alone with year precision', () => {
  expect(parseDate('', '', '1642')).toMatchObject({ date: '1642-01-01', precision: 'year' });
});

test.each([
  ['30', 'February', '1950', 'The day must be from 1 to 28 in that month.'],
  ['14', 'Ma', '1938', 'Write the month as its name, or from 1 to 12.'],
  ['3', '14', '1938', 'Write the month as its name, or from 1 to 12.'],
  ['14', '', '1938', 'Add the month, or leave the day empty.'],
  ['14', 'March', '38', 'Write the year in full, such as 1938.'],
])('refuses %j %j %j', (day, month, year, error) => {
  expect(parseDate(day, month, year)).toEqual({ error });
});

test('compares dates at the lower precision', () => {
  expect(isBefore(parseDate('', '', '1938'), parseDate('14', '3', '1938'))).toBe(false);
});

test('today in UTC+14 is not in the future', () => {
  jest.useFakeTimers({ now: new Date('2025-06-01T10:30:00Z') });

  expect(isInFuture(parseDate('2', '6', '2025'))).toBe(false);
});

test('prefixes an approximate date with "c."', () => {
  const date = { date: '1899-01-01', precision: 'year', approximate: true };

  expect(formatPartialDate(date)).toBe('c. 1899');
});

test('formats a date before the Gregorian reform with the day that was typed', () => {
  expect(formatPartialDate(parseDate('23', '4', '1564'))).toMatch(/^(23 April|April 23) 1564$/);
});
