import { confirmAction } from '../../shared/feedback/feedback';

/** The server normalises whitespace, so a difference in it is not an edit. */
function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/**
 * Returns whether a restored draft still describes the resource that its earlier attempt created.
 * Under another name, the user may have typed over the draft to create a second one.
 */
export async function confirmReuse(
  noun: string,
  savedName: string,
  typedName: string,
): Promise<boolean> {
  if (collapseWhitespace(savedName) === collapseWhitespace(typedName)) return true;
  return confirmAction({
    title: `Is this the same ${noun}?`,
    message: 'The one you began earlier was saved after all:',
    quotation: savedName,
    confirmLabel: 'Yes, update it',
    cancelLabel: 'No, keep both',
  });
}
