import { formatCount } from '../../shared/formatting/text';
import { formatTimestampDate } from '../../shared/formatting/timestamps';

/** Formats the ISO timestamp `createdAt` as an elapsed time for 24 hours, and then as a date. */
export function formatCommentAge(createdAt: string): string {
  const minuteCount = Math.floor((Date.now() - Date.parse(createdAt)) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;
  return formatTimestampDate(createdAt);
}
