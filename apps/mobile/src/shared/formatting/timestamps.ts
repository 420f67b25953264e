/** Formats the day of an ISO `timestamp` in the device's locale and time zone. */
export function formatTimestampDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
