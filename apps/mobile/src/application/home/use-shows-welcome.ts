import { useRecentMemorials } from '../../features/offline/memorial-cache';
import { useCurrentUser } from '../../infrastructure/session/session-store';

/** Welcome replaces Home while Home has nothing to list. */
export function useShowsWelcome(): boolean {
  const hasRecentMemorials = useRecentMemorials().length > 0;
  return useCurrentUser() === null && !hasRecentMemorials;
}
