import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { useColors } from '../../shared/theme/theme';
import { MEDIA_KINDS, type MediaKind, type Quota } from './media-item';
import { ProgressBar } from './progress-bar';

const COLUMN_TITLES: Record<MediaKind, string> = {
  photo: 'Photos',
  video: 'Videos',
  audio: 'Audio',
};
const MIN_COLUMN_WIDTH = 64;

/** One column for each media kind. The columns wrap at large font scales. */
export function QuotaMeter({ quota }: { quota: Quota }): ReactNode {
  const colors = useColors();
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {MEDIA_KINDS.map((kind) => {
        const { used, limit } = quota[kind];
        const usage = `${used} of ${limit}`;
        const isFull = used >= limit;
        return (
          <View
            key={kind}
            accessible
            aria-label={`${COLUMN_TITLES[kind]}, ${usage}`}
            style={[styles.column, { minWidth }]}
          >
            <Text variant="caption" color="textSecondary">
              {COLUMN_TITLES[kind]}
            </Text>
            <Text variant="numeric" color={isFull ? 'accentText' : 'text'} style={styles.usage}>
              {usage}
            </Text>
            <ProgressBar
              fraction={used / limit}
              color={isFull ? colors.accentText : colors.primary}
              trackColor={colors.surfaceMuted}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flex: 1, gap: 2 },
  usage: { flexGrow: 1, marginBottom: spacing.xs },
});
