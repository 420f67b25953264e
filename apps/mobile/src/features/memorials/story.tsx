import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { useContentPadding } from '../../shared/components/screen';
import { Sprig, SprigDivider } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { canEditMemorial, type MemorialDetail } from './memorial';
import { splitIntoBlocks } from './text-blocks';

export function Story({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const padding = useContentPadding();
  const hasBio = memorial.bio !== '';
  const paragraphs = memorial.obituary.split(/\n\s*\n/).filter(Boolean);

  if (!hasBio && paragraphs.length === 0) {
    return (
      <View style={[padding, styles.emptyStory]}>
        <Sprig height={56} />
        <Text variant="lead" color="textSecondary" isCentered>
          Their story hasn’t been written yet.
        </Text>
        {canEditMemorial(memorial) && (
          <Button
            label="Write their story"
            icon="write"
            variant="secondary"
            onPress={() => router.navigate(`/memorials/${memorial.id}/edit?step=story`)}
          />
        )}
      </View>
    );
  }
  return (
    <View style={[padding, styles.story]}>
      {hasBio && (
        <Text selectable variant="lead">
          {memorial.bio}
        </Text>
      )}
      {hasBio && <SprigDivider />}
      {paragraphs.map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </View>
  );
}

/** One text view for each block, because iOS cannot draw a very tall one. */
function Paragraph({ text }: { text: string }): ReactNode {
  return (
    <View>
      {splitIntoBlocks(text).map((block, index) => (
        <Text key={index} selectable variant="reading">
          {block}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { paddingTop: spacing.xl, gap: spacing.md },
  emptyStory: { paddingTop: spacing.xxxl, alignItems: 'center', gap: spacing.lg },
});
