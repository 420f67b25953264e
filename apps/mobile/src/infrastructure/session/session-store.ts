import { createPersistedStore } from '../../shared/persisted-store';
import type { Schemas } from '../api/types';
import { getServices } from '../services';

export type User = Schemas['UserResponse'];

interface SessionState {
  token: string | null;
  user: User | null;
  /** The user whose drafts and cache are on this phone. It outlasts an expired session. */
  dataOwnerId: string | null;
}

const TOKEN_KEY = 'session-token';

export const useSessionStore = createPersistedStore<SessionState>(
  { token: null, user: null, dataOwnerId: null },
  { name: 'session', version: 1, partialize: ({ user, dataOwnerId }) => ({ user, dataOwnerId }) },
);

export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}

export async function restoreSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // The keychain outlasts a reinstall. Any write here would replace a row that failed to load.
  if (!useSessionStore.getState().user) return;
  // A backup restores `user` without a readable token.
  const token = await getServices()
    .secureStorage.getItem(TOKEN_KEY)
    .catch(() => null);
  useSessionStore.setState(token ? { token } : { token: null, user: null });
}

export async function startSession({ token, user }: Schemas['AuthResponse']): Promise<void> {
  await getServices().secureStorage.setItem(TOKEN_KEY, token);
  useSessionStore.setState({ token, user, dataOwnerId: user.id });
}

/** Stores a newer copy of the signed-in user. A response for an earlier session is ignored. */
export function updateCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** Ends a session whose token the server refused. The user's data stays on the phone. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ token: null, user: null });
  await getServices().secureStorage.removeItem(TOKEN_KEY);
}

/** Ends the session at the user's request, which also clears their data from the phone. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, user: null, dataOwnerId: null });
  await getServices().secureStorage.removeItem(TOKEN_KEY);
}
