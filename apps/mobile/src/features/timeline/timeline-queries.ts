/** Changes to a timeline. Its events are read from the memorial's detail query. */
import { useMutation, useMutationState } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { CreateOnce } from '../../infrastructure/api/use-create-once';
import { confirmReuse } from '../editor/confirm-reuse';
import { saveChangedFields, type FieldGroup } from '../editor/save-changed-fields';
import type { MemorialDetail } from '../memorials/memorial';
import { fetchMemorial, getMemorialDetailKey } from '../memorials/memorial-queries';
import { runAction } from '../requests/run-action';
import {
  applyEventMove,
  formatEventDate,
  type EventFields,
  type EventMove,
  type TimelineEvent,
} from './timeline-event';

const FIELD_GROUPS: FieldGroup<EventFields, TimelineEvent>[] = [
  { label: 'title', names: ['title'], formatValue: ({ title }) => title },
  { label: 'date', names: ['date', 'datePrecision', 'approximate'], formatValue: formatEventDate },
  { label: 'description', names: ['description'], formatValue: ({ description }) => description },
];

function refreshTimeline(memorialId: string): void {
  void queryClient.invalidateQueries({ queryKey: getMemorialDetailKey(memorialId) });
}

/** Shows a saved change at once. The refetch brings the order that the server decided. */
function updateCachedEvents(
  memorialId: string,
  updateEvents: (events: TimelineEvent[]) => TimelineEvent[],
): void {
  queryClient.setQueryData<MemorialDetail>(
    getMemorialDetailKey(memorialId),
    (cached) => cached && { ...cached, timelineEvents: updateEvents(cached.timelineEvents) },
  );
  refreshTimeline(memorialId);
}

export async function fetchEvent(memorialId: string, eventId: string): Promise<TimelineEvent> {
  const { timelineEvents } = await fetchMemorial(memorialId);
  const event = timelineEvents.find(({ id }) => id === eventId);
  if (!event) throw new ApiError(404, 'not_found');
  return event;
}

async function postEvent(
  memorialId: string,
  body: EventFields,
  header: { 'Idempotency-Key': string },
): Promise<TimelineEvent> {
  const params = { path: { memorial_id: memorialId }, header };
  const saved = await callApi((api) =>
    api.POST('/memorials/{memorial_id}/timeline-events', { params, body }),
  );
  // A live event can deliver the new event before this response does.
  updateCachedEvents(memorialId, (events) =>
    events.some(({ id }) => id === saved.id) ? events : [...events, saved],
  );
  return saved;
}

export async function createEvent(
  memorialId: string,
  fields: EventFields,
  createOnce: CreateOnce,
): Promise<void> {
  await createOnce({
    postResource: (header) => postEvent(memorialId, fields, header),
    async reuseResource(event, isRestored) {
      if (isRestored && !(await confirmReuse('event', event.title, fields.title))) return false;
      await updateEvent(event, fields, event);
      return true;
    },
  });
}

export function updateEvent(
  { id: eventId, memorialId }: TimelineEvent,
  fields: EventFields,
  baseFields: EventFields,
): Promise<void> {
  async function patchResource(body: Partial<EventFields>): Promise<void> {
    const params = { path: { event_id: eventId } };
    const saved = await callApi((api) =>
      api.PATCH('/timeline-events/{event_id}', { params, body }),
    );
    updateCachedEvents(memorialId, (events) =>
      events.map((event) => (event.id === eventId ? saved : event)),
    );
  }

  return saveChangedFields(
    { groups: FIELD_GROUPS, patchResource, fetchResource: () => fetchEvent(memorialId, eventId) },
    fields,
    baseFields,
  );
}

export async function deleteEvent({ id: eventId, memorialId }: TimelineEvent): Promise<void> {
  const params = { path: { event_id: eventId } };
  try {
    await callApi((api) => api.DELETE('/timeline-events/{event_id}', { params }));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  updateCachedEvents(memorialId, (events) => events.filter(({ id }) => id !== eventId));
}

interface EventOrder {
  /** Includes the moves that are still being saved. One that fails is undone. */
  events: TimelineEvent[];
  moveEvent: (move: EventMove) => void;
}

export function useEventOrder(memorial: MemorialDetail): EventOrder {
  const mutationKey = ['moveTimelineEvent', memorial.id];
  const { mutateAsync } = useMutation({
    mutationKey,
    // Mutations of one scope run in the order of the taps.
    scope: { id: mutationKey.join() },
    mutationFn: ({ eventId, afterId }: EventMove) =>
      callApi((api) =>
        api.POST('/timeline-events/{event_id}/move', {
          params: { path: { event_id: eventId } },
          body: { afterId },
        }),
      ),
    onSuccess: ({ items }) => updateCachedEvents(memorial.id, () => items),
    onError: () => refreshTimeline(memorial.id),
  });
  const pendingMoves = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as EventMove,
  });
  return {
    events: pendingMoves.reduce(applyEventMove, memorial.timelineEvents),
    moveEvent: (move) => void runAction(() => mutateAsync(move)),
  };
}
