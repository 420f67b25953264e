import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { FieldSkeleton } from '../../shared/components/skeleton';
import { goBack } from '../../shared/navigation';
import { getDraft } from '../editor/draft-store';
import { EditorGate } from '../editor/editor-gate';
import type { MemorialDetail } from '../memorials/memorial';
import { EventForm } from './event-form';
import { getEventDraftKey } from './timeline-event';

export default function TimelineEventScreen(): ReactNode {
  const { id, eventId } = useLocalSearchParams<{ id: string; eventId?: string }>();
  const skeleton = (
    <>
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton height={120} />
    </>
  );
  return (
    <Screen>
      <StackHeader title={eventId ? 'Edit event' : 'New event'} leadingIcon="close" />
      <EditorGate memorialId={id} skeleton={skeleton}>
        {(memorial) => <EventEditor key={eventId} memorial={memorial} eventId={eventId} />}
      </EditorGate>
    </Screen>
  );
}

interface EventEditorProps {
  memorial: MemorialDetail;
  eventId: string | undefined;
}

function EventEditor({ memorial, eventId }: EventEditorProps): ReactNode {
  const currentEvent = memorial.timelineEvents.find(({ id }) => id === eventId);
  // Keeps the form and its text on screen when another device deletes the event.
  const [initialEvent] = useState(currentEvent);
  const [hasInitialDraft] = useState(() =>
    Boolean(getDraft(getEventDraftKey(memorial.id, eventId))),
  );
  const event = currentEvent ?? initialEvent;

  if (eventId && !event && !hasInitialDraft) {
    return (
      <MessageState title="This event has been deleted">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </MessageState>
    );
  }
  return <EventForm memorial={memorial} eventId={eventId} event={event} />;
}
