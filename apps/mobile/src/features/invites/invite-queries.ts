import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { useCurrentUser } from '../../infrastructure/session/session-store';

export type SentInvite = Schemas['SentInviteResponse'];
export type ReceivedInvite = Schemas['ReceivedInviteResponse'];

export function useSentInvites(memorialId: string): UseQueryResult<SentInvite[]> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    queryKey: ['memorial', memorialId, 'invites'],
    queryFn: async () =>
      (await callApi((api) => api.GET('/memorials/{memorial_id}/invites', { params }))).items,
  });
}

/** Returns the pending invites to the user's address. An unverified account has none. */
export function useReceivedInvites(): ReceivedInvite[] {
  const enabled = useCurrentUser()?.emailVerified === true;
  const { data } = useQuery({
    queryKey: ['invites'],
    queryFn: () => callApi((api) => api.GET('/me/invites')),
    enabled,
  });
  return enabled && data ? data.items : [];
}

export function refreshReceivedInvites(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['invites'] });
}
