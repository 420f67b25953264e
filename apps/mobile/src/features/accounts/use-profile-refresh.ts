import { useQuery } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import {
  updateCurrentUser,
  useCurrentUser,
  useSessionStore,
  type User,
} from '../../infrastructure/session/session-store';

async function refreshProfile(): Promise<User> {
  const userBeforeRequest = useSessionStore.getState().user;
  const user = await callApi((api) => api.GET('/me'));
  // A change that was saved during the request is newer than this response.
  if (useSessionStore.getState().user === userBeforeRequest) updateCurrentUser(user);
  return user;
}

/** Keeps the stored user current, for example after verification on another device. */
export function useProfileRefresh(): void {
  useQuery({ queryKey: ['me'], queryFn: refreshProfile, enabled: useCurrentUser() !== null });
}
