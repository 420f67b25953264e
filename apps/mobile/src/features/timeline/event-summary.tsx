import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { formatEventDate, type TimelineEvent } from './timeline-event';

interface EventSummaryProps {
  event: TimelineEvent;
  descriptionLineLimit?: number;
}

export function EventSummary({ event, descriptionLineLimit }: EventSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <Text variant="overline" color="accentText">
        {formatEventDate(event)}
      </Text>
      <Text role="heading" variant="heading" style={styles.title}>
        {event.title}
      </Text>
      {event.description !== '' && (
        <Text color="textSecondary" numberOfLines={descriptionLineLimit}>
          {event.description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  title: { marginTop: spacing.xs, fontSize: 22, lineHeight: 26 },
});
