import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { refreshMemorial } from '../memorials/memorial-queries';

export type Member = Schemas['MemberResponse'];
export type Ownership = Schemas['OwnershipResponse'];
export type Transfer = Schemas['TransferListItem'];

function buildOptions(memorialId: string): { params: { path: { memorial_id: string } } } {
  return { params: { path: { memorial_id: memorialId } } };
}

/** The offers, nominations and claims that the user made or received. */
export function useTransfers(): UseQueryResult<Transfer[]> {
  return useQuery({
    queryKey: ['transfers'],
    queryFn: async () => (await callApi((api) => api.GET('/transfers'))).items,
    enabled: useCurrentUser() !== null,
  });
}

export function selectIncomingTransfers(transfers: Transfer[], memorialId: string): Transfer[] {
  return transfers.filter(({ memorial, isIncoming }) => isIncoming && memorial.id === memorialId);
}

export function useOwnership(memorialId: string): UseQueryResult<Ownership> {
  return useQuery({
    queryKey: ['memorial', memorialId, 'ownership'],
    queryFn: () =>
      callApi((api) => api.GET('/memorials/{memorial_id}/ownership', buildOptions(memorialId))),
  });
}

export async function refreshOwnership(memorialId: string): Promise<void> {
  await Promise.all([
    refreshMemorial(memorialId),
    queryClient.invalidateQueries({ queryKey: ['transfers'] }),
  ]);
}

async function sendChange(
  memorialId: string,
  callOperation: Parameters<typeof callApi>[0],
): Promise<void> {
  try {
    await callApi(callOperation);
  } catch (error) {
    // A refusal usually means that the other party acted first.
    void refreshOwnership(memorialId);
    throw error;
  }
  await refreshOwnership(memorialId);
}

export function createOffer(id: string, userId: string): Promise<void> {
  return sendChange(id, (api) =>
    api.PUT('/memorials/{memorial_id}/transfer-offer', { ...buildOptions(id), body: { userId } }),
  );
}

export function cancelOffer(id: string): Promise<void> {
  return sendChange(id, (api) =>
    api.DELETE('/memorials/{memorial_id}/transfer-offer', buildOptions(id)),
  );
}

export function acceptOffer(id: string): Promise<void> {
  return sendChange(id, (api) =>
    api.POST('/memorials/{memorial_id}/transfer-offer/accept', buildOptions(id)),
  );
}

export function declineOffer(id: string): Promise<void> {
  return sendChange(id, (api) =>
    api.POST('/memorials/{memorial_id}/transfer-offer/decline', buildOptions(id)),
  );
}

export function nominateSuccessor(id: string, userId: string): Promise<void> {
  return sendChange(id, (api) =>
    api.PUT('/memorials/{memorial_id}/successor', { ...buildOptions(id), body: { userId } }),
  );
}

export function removeSuccessor(id: string): Promise<void> {
  return sendChange(id, (api) =>
    api.DELETE('/memorials/{memorial_id}/successor', buildOptions(id)),
  );
}

export function startClaim(id: string): Promise<void> {
  return sendChange(id, (api) => api.POST('/memorials/{memorial_id}/claim', buildOptions(id)));
}

export function withdrawClaim(id: string): Promise<void> {
  return sendChange(id, (api) => api.DELETE('/memorials/{memorial_id}/claim', buildOptions(id)));
}

export function declineClaim(id: string): Promise<void> {
  return sendChange(id, (api) =>
    api.POST('/memorials/{memorial_id}/claim/decline', buildOptions(id)),
  );
}
