import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';

export type Reminders = Schemas['ReminderResponse'];

function getRemindersKey(memorialId: string): readonly unknown[] {
  return ['memorial', memorialId, 'reminders'];
}

export function useReminders(memorialId: string): UseQueryResult<Reminders> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    queryKey: getRemindersKey(memorialId),
    queryFn: () => callApi((api) => api.GET('/memorials/{memorial_id}/reminders', { params })),
  });
}

/** Saves `selection` with the device's time zone. */
export async function saveReminders(
  memorialId: string,
  selection: Pick<Reminders, 'birthday' | 'anniversary'>,
): Promise<void> {
  const params = { path: { memorial_id: memorialId } };
  const body = { ...selection, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  const reminders = await callApi((api) =>
    api.PUT('/memorials/{memorial_id}/reminders', { params, body }),
  );
  queryClient.setQueryData(getRemindersKey(memorialId), reminders);
}
