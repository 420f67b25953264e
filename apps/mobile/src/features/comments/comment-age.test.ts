import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { formatCommentAge } from './comment-age';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2024-11-12T12:00:00Z'));
});

test.each([
  ['2024-11-12T12:03:00Z', 'Just now'],
  ['2024-11-12T11:59:01Z', 'Just now'],
  ['2024-11-12T11:59:00Z', '1 minute ago'],
  ['2024-11-12T11:00:00Z', '1 hour ago'],
  ['2024-11-11T12:00:01Z', '23 hours ago'],
  ['2024-11-11T12:00:00Z', formatTimestampDate('2024-11-11T12:00:00Z')],
])('formats %s as %s', (createdAt, expectedText) => {
  expect(formatCommentAge(createdAt)).toBe(expectedText);
});
