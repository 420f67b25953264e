import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { reportUnexpectedError } from '../../infrastructure/crash-reports';
import { showToast } from '../../shared/feedback/feedback';
import { CancellationError } from './cancellation-error';

/** Runs what a tap outside a form starts, and shows its failure as a toast. */
export async function runAction(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (error instanceof CancellationError) return;
    reportUnexpectedError(error);
    // An expired session has its own dialog.
    if (!hasErrorCode(error, 'unauthenticated')) showToast(describeError(error));
  }
}
