import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../shared/components/badge';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { IconButton } from '../../shared/components/icon-button';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { createStyleHook } from '../../shared/theme/theme';
import { setDraft, useDraftStore } from '../editor/draft-store';
import { runAction } from '../requests/run-action';
import { EventSummary } from './event-summary';
import { getEventDraftKey, type TimelineEvent } from './timeline-event';
import { deleteEvent } from './timeline-queries';

async function confirmDeletion(event: TimelineEvent): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this event?',
    message: 'It will be removed from the timeline for good.',
    quotation: event.title,
    confirmLabel: 'Delete event',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteEvent(event);
  setDraft(getEventDraftKey(event.memorialId, event.id), undefined);
  showToast('Event deleted');
}

interface EventCardProps {
  event: TimelineEvent;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function EventCard({ event, isFirst, isLast, onMove }: EventCardProps): ReactNode {
  const styles = useStyles();
  const { id, memorialId, title } = event;
  const hasDraft = useDraftStore(({ drafts }) => getEventDraftKey(memorialId, id) in drafts);
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <EventSummary event={event} descriptionLineLimit={2} />
        {hasDraft && <Badge label="Unsaved changes" icon="edit" />}
      </View>
      <View style={styles.actions}>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${title}`}
          icon="edit"
          variant="text"
          style={styles.editButton}
          onPress={() => router.navigate(`/memorials/${memorialId}/timeline/${id}/edit`)}
        />
        <IconButton
          variant="plain"
          icon="moveUp"
          label={`Move ${title} up`}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          variant="plain"
          icon="moveDown"
          label={`Move ${title} down`}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          variant="plain"
          icon="delete"
          label={`Delete ${title}`}
          onPress={() => runAction(() => confirmDeletion(event))}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { marginTop: spacing.md, padding: 0 },
  content: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.sm },
  actions: {
    paddingEnd: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  editButton: { marginEnd: 'auto' },
}));
