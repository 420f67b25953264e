import { spacing } from '@rosemary/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { resolveUrl } from '../../infrastructure/api/client';
import { Choice } from '../../shared/components/choice';
import { Field } from '../../shared/components/field';
import { Text } from '../../shared/components/text';
import { useColors } from '../../shared/theme/theme';
import { changeDesign, type Design } from './design-draft';

const COLUMN_COUNT = 5;
const MAX_LABEL_SCALE = 1.3;

export function ArtworkPicker({ design }: { design: Design }): ReactNode {
  const colors = useColors();
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const size = Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  const choiceStyle = [styles.choice, { width: size, height: size }];
  const { artworks } = design.product;
  const selectedArtwork = artworks.find(({ id }) => id === design.options.artworkId);
  const selectedName = (
    <Text variant="numeric" color="textSecondary">
      {selectedArtwork?.name}
    </Text>
  );
  return (
    <Field label="Artwork" labelAccessory={selectedName}>
      <View role="radiogroup" aria-label="Artwork" style={styles.group}>
        {artworks.map((artwork) => (
          <Choice
            key={artwork.id}
            label={artwork.name}
            isSelected={artwork === selectedArtwork}
            onPress={() => changeDesign(design, { artworkId: artwork.id })}
            style={choiceStyle}
          >
            <Image
              accessible={false}
              accessibilityLabel=""
              source={{ uri: resolveUrl(artwork.imageUrl) }}
              contentFit="contain"
              tintColor={colors.text}
              style={styles.image}
            />
          </Choice>
        ))}
        <Choice
          label="No artwork"
          isSelected={!selectedArtwork}
          onPress={() => changeDesign(design, { artworkId: null })}
          style={choiceStyle}
        >
          <Text
            variant="caption"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            None
          </Text>
        </Choice>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { paddingHorizontal: 5, paddingVertical: 5, justifyContent: 'center' },
  image: { flex: 1 },
});
