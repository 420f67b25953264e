import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { ScreenFooter, useContentPadding } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { TimelineRow } from '../../shared/components/timeline-row';
import { StepButtons, type EditorStepProps } from '../editor/editor-step';
import { AddEventButton } from './add-event-button';
import { EventCard } from './event-card';
import { OrphanedDraftNotices } from './orphaned-draft-notices';
import { useEventOrder } from './timeline-queries';

const PROMPTS = [
  { period: 'Early years', question: 'Where did they grow up?' },
  { period: 'Work and family', question: 'Which days changed their life?' },
  { period: 'Later years', question: 'What were they proudest of?' },
];

export function TimelineStep({
  memorial,
  heading,
  nextLabel,
  leaveStep,
}: EditorStepProps): ReactNode {
  const padding = useContentPadding();
  const { events, moveEvent } = useEventOrder(memorial);

  function moveToIndex(eventId: string, newIndex: number): void {
    const otherEvents = events.filter(({ id }) => id !== eventId);
    moveEvent({ eventId, afterId: otherEvents[newIndex - 1]?.id ?? null });
    AccessibilityInfo.announceForAccessibility(`Moved to ${newIndex + 1} of ${events.length}`);
  }

  return (
    <>
      <FlashList
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <EventCard
            event={item}
            isFirst={index === 0}
            isLast={index === events.length - 1}
            onMove={(offset) => moveToIndex(item.id, index + offset)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {heading}
            <OrphanedDraftNotices memorial={memorial} />
            <AddEventButton variant="secondary" memorialId={memorial.id} />
            {events.length === 0 && <PromptCard />}
          </View>
        }
        // Anchoring would scroll the list along with a moved event.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...padding, paddingBottom: spacing.xxl }}
      />
      <ScreenFooter>
        <StepButtons
          nextLabel={nextLabel}
          onPress={(destination) => leaveStep(destination, memorial.id)}
        />
      </ScreenFooter>
    </>
  );
}

function PromptCard(): ReactNode {
  return (
    <>
      <Text color="textSecondary">
        Begin with any moment you remember. We’ll put them in order.
      </Text>
      <Card style={styles.prompts}>
        {PROMPTS.map(({ period, question }, index) => (
          <TimelineRow
            key={period}
            isUpcoming
            isFirst={index === 0}
            isLast={index === PROMPTS.length - 1}
          >
            <Text variant="overline" color="accentText">
              {period}
            </Text>
            <Text variant="lead" color="textSecondary">
              {question}
            </Text>
          </TimelineRow>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  prompts: { padding: spacing.xl },
});
