import { useCurrentUser } from '../../infrastructure/session/session-store';

/** Welcome takes the place of Home while Home has nothing to list. */
export function useShowsWelcome(): boolean {
  return useCurrentUser() === null;
}
