import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { useDraftStore } from '../editor/draft-store';
import type { MemorialDetail } from '../memorials/memorial';
import { getEventDraftKey } from './timeline-event';

/** Leads to each draft whose event another device has deleted. */
export function OrphanedDraftNotices({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const keyPrefix = getEventDraftKey(memorial.id, '');
  return Object.keys(useDraftStore(({ drafts }) => drafts))
    .filter((key) => key.startsWith(keyPrefix) && key !== getEventDraftKey(memorial.id))
    .map((key) => key.slice(keyPrefix.length))
    .filter((eventId) => !memorial.timelineEvents.some(({ id }) => id === eventId))
    .map((eventId) => (
      <Notice
        key={eventId}
        message="You have unsaved changes to an event that has been deleted."
        action={{
          label: 'See your changes',
          onPress: () => router.navigate(`/memorials/${memorial.id}/timeline/${eventId}/edit`),
        }}
      />
    ));
}
