/** Tracks whether the code that verifies an email address has expired. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { showToast } from '../../shared/feedback/feedback';
import { createPersistedStore } from '../../shared/persisted-store';

export const CODE_LIFETIME_MS = 15 * 60_000;
export const NEW_CODE_MESSAGE = 'A new code is on its way. Check your junk folder too.';

/** Persisted, because the process can end while the user reads the mail with the code. */
export const useVerificationCodeStore = createPersistedStore<{
  userId: string | null;
  expiresAt: number;
}>({ userId: null, expiresAt: 0 }, { name: 'verification-code', version: 1 });

/** Call after each request that mails a verification code. */
export function recordVerificationCode(userId: string): void {
  useVerificationCodeStore.setState({ userId, expiresAt: Date.now() + CODE_LIFETIME_MS });
}

export async function sendVerificationCode(userId: string): Promise<void> {
  await callApi((api) => api.POST('/auth/resend-code'));
  recordVerificationCode(userId);
}

/** Sends a code unless this phone has recorded an unexpired one. Returns whether it sent one. */
async function renewExpiredCode(userId: string): Promise<boolean> {
  const lastCode = useVerificationCodeStore.getState();
  if (lastCode.userId === userId && Date.now() < lastCode.expiresAt) return false;
  await sendVerificationCode(userId);
  showToast(NEW_CODE_MESSAGE);
  return true;
}

/** Renews an expired code on mount, on reconnection and when the app returns to the foreground. */
export function useCodeRenewal(userId: string): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['codeRenewal', userId],
    queryFn: () => renewExpiredCode(userId),
    staleTime: 0,
    // Each request counts against the hourly limit of codes.
    retry: false,
  });
}
