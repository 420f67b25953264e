import { ApiError } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';
import { confirmAction } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';

/**
 * Offers to restore the account if `error` is `account_closed`, and rethrows any other error.
 * Resolves to `undefined` when the user declines.
 */
export async function offerAccountRestore(
  error: unknown,
  credentials: Schemas['LoginRequest'],
): Promise<Schemas['AuthResponse'] | undefined> {
  if (!(error instanceof ApiError) || error.code !== 'account_closed') throw error;
  const purgeDate = formatTimestampDate(String(error.details.purgeAt));
  const isConfirmed = await confirmAction({
    title: 'Restore your account?',
    message: `This account is closed, and will be erased on ${purgeDate}. Restoring it brings back the memorials that went offline with it.`,
    confirmLabel: 'Restore my account',
    cancelLabel: 'Leave it closed',
  });
  if (!isConfirmed) return undefined;
  return callApi((api) => api.POST('/auth/restore', { body: credentials }));
}
