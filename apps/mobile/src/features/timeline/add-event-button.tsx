import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { useDraftStore } from '../editor/draft-store';
import { getEventDraftKey } from './timeline-event';

export function AddEventButton({ memorialId }: { memorialId: string }): ReactNode {
  const hasDraft = useDraftStore(({ drafts }) => getEventDraftKey(memorialId) in drafts);
  return (
    <Button
      label={hasDraft ? 'Finish your unsaved event' : 'Add an event'}
      icon={hasDraft ? 'write' : 'add'}
      variant="secondary"
      onPress={() => router.navigate(`/memorials/${memorialId}/timeline/new`)}
    />
  );
}
