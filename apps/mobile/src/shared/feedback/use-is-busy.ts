import { useFeedbackStore } from './feedback';

/** Returns `isPending`, or false while a dialog is open, because the action then awaits the user. */
export function useIsBusy(isPending: boolean): boolean {
  return useFeedbackStore(({ dialog }) => isPending && dialog === null);
}
