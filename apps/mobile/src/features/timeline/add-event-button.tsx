import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../shared/components/button';
import { useDraftStore } from '../editor/draft-store';
import { getEventDraftKey } from './timeline-event';

type AddEventButtonProps = Pick<ButtonProps, 'variant'> & { memorialId: string };

export function AddEventButton({ memorialId, variant }: AddEventButtonProps): ReactNode {
  const hasDraft = useDraftStore(({ drafts }) => getEventDraftKey(memorialId) in drafts);
  return (
    <Button
      label={hasDraft ? 'Finish your unsaved event' : 'Add an event'}
      icon={hasDraft ? 'write' : 'add'}
      variant={variant}
      onPress={() => router.navigate(`/memorials/${memorialId}/timeline/new`)}
    />
  );
}
