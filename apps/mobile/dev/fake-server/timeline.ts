import { applyEventMove, type TimelineEvent } from '../../src/features/timeline/timeline-event';
import { createId, createPage, requireItem, type Handlers } from './handlers';
import type { FakeMemorials, StoredMemorial } from './memorials';

/** Events are stored in their memorial. A new one is appended, whatever its date. */
export class FakeTimeline {
  constructor(private readonly memorials: FakeMemorials) {}

  createEvent(memorialId: string, fields: Partial<TimelineEvent> = {}): TimelineEvent {
    const { timelineEvents } = requireItem(this.memorials.items, memorialId);
    const event: TimelineEvent = {
      id: createId(),
      memorialId,
      date: '1962-06-09',
      datePrecision: 'day',
      approximate: false,
      title: 'Married Samuel',
      description: '',
      sortOrder: timelineEvents.length,
      ...fields,
    };
    timelineEvents.push(event);
    return event;
  }

  private requireEvent(eventId: string): TimelineEvent {
    return requireItem(
      this.memorials.items.flatMap(({ timelineEvents }) => timelineEvents),
      eventId,
    );
  }

  private requireMemorialOfEvent(eventId: string): StoredMemorial {
    return requireItem(this.memorials.items, this.requireEvent(eventId).memorialId);
  }

  readonly handlers: Handlers = {
    create_timeline_event: ({ path, body }) => this.createEvent(path.memorial_id, body),
    update_timeline_event: ({ path, body: { previous, ...changes } }) =>
      Object.assign(this.requireEvent(path.event_id), changes),
    move_timeline_event: ({ path: { event_id: eventId }, body: { afterId } }) => {
      const memorial = this.requireMemorialOfEvent(eventId);
      memorial.timelineEvents = applyEventMove(memorial.timelineEvents, { eventId, afterId });
      return createPage(memorial.timelineEvents);
    },
    delete_timeline_event: ({ path }) => {
      const memorial = this.requireMemorialOfEvent(path.event_id);
      memorial.timelineEvents = memorial.timelineEvents.filter(({ id }) => id !== path.event_id);
    },
  };
}
