/**
 * Formats the day of an ISO `timestamp` in the device's locale and time zone.
 * A no-break space keeps the day with its month.
 */
export function formatTimestampDate(timestamp: string): string {
  return new Date(timestamp)
    .toLocaleDateString(undefined, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    })
    .replace(' ', '\u00a0');
}
