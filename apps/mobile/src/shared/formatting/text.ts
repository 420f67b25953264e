/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts the digits of full-width, Arabic, Persian, Hindi and Bengali keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u0966-\u096f\u09e6-\u09ef]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/**
 * Prefixes a left-to-right mark to an English `sentence` that starts with a right-to-left name.
 * Without it, the first letter sets the direction and the sentence's parts appear in reverse.
 */
export function forceLeftToRight(sentence: string): string {
  return /^[\u0590-\u08ff]/.test(sentence) ? `\u200e${sentence}` : sentence;
}
