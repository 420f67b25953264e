export const MAX_BLOCK_LENGTH = 1200;

/** In order of preference: the rest of a line, or up to a sentence end, a space or the limit. */
const BLOCK_PATTERN = new RegExp(
  ['$', '[.!?؟][”’"]? |[。！？]」?', ' ', '']
    .map((boundary) => `.{1,${MAX_BLOCK_LENGTH}}(?:${boundary})`)
    .join('|'),
  'gmu',
);

/** Splits `paragraph` into its lines, and a line over `MAX_BLOCK_LENGTH` into several blocks. */
export function splitIntoBlocks(paragraph: string): string[] {
  return paragraph.match(BLOCK_PATTERN) ?? [];
}
