import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { useContentPadding } from '../../shared/components/screen';
import { TimelineRow } from '../../shared/components/timeline-row';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { AddEventButton } from './add-event-button';
import { EventSummary } from './event-summary';

export function TimelineTab({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const padding = useContentPadding();
  const events = memorial.timelineEvents;
  const canEdit = canEditMemorial(memorial);

  if (events.length === 0) {
    return (
      <MessageState
        title="No life events yet"
        message="The moments that shaped their life will appear here."
        onRefresh={() => refreshMemorial(memorial.id)}
      >
        {canEdit && <AddEventButton memorialId={memorial.id} />}
      </MessageState>
    );
  }
  return (
    <FlashList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <TimelineRow isFirst={index === 0} isLast={index === events.length - 1}>
          <EventSummary event={item} />
        </TimelineRow>
      )}
      ListFooterComponent={
        canEdit ? (
          <Button
            label="Edit timeline"
            icon="edit"
            variant="secondary"
            style={styles.editButton}
            onPress={() => router.navigate(`/memorials/${memorial.id}/edit?step=timeline`)}
          />
        ) : null
      }
      // Anchoring would leave a new first event above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={() => refreshMemorial(memorial.id)} />}
      contentContainerStyle={{ ...padding, paddingTop: spacing.xxl }}
    />
  );
}

const styles = StyleSheet.create({ editButton: { marginTop: spacing.xxl } });
