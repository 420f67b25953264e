import { showDialog } from '../../shared/feedback/feedback';
import { CancellationError } from '../requests/cancellation-error';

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
  const isSameResource = await showDialog({
    title: `Is this the same ${noun}?`,
    message: 'The one you began earlier was saved after all:',
    quotation: savedName,
    choices: [
      { label: 'Yes, update it', value: true },
      { label: 'No, keep both', value: false, variant: 'secondary' },
    ],
  });
  if (isSameResource === undefined) throw new CancellationError('The dialog was dismissed.');
  return isSameResource;
}
