import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../shared/components/choice';
import { Field } from '../../shared/components/field';
import { Text } from '../../shared/components/text';
import { PLAQUE_FONTS, usePlaqueFonts, type PlaqueFont } from '../plaques/plaque-fonts';
import { changeDesign, type Design } from './design-draft';

// Sizes at which the four names look equally large.
const FONT_SIZES: Record<PlaqueFont, number> = { roman: 17, classic: 19, script: 24, modern: 16 };
// Larger names no longer share one row.
const MAX_NAME_SCALE = 1.2;

export function FontPicker({ design }: { design: Design }): ReactNode {
  const areFontsLoaded = usePlaqueFonts();
  return (
    <Field label="Font">
      <View role="radiogroup" aria-label="Font" style={styles.group}>
        {design.product.fonts.map((font) => {
          const { name, family } = PLAQUE_FONTS[font];
          const fontStyle = { fontFamily: family, fontSize: FONT_SIZES[font], lineHeight: 30 };
          return (
            <Choice
              key={font}
              label={name}
              isSelected={font === design.options.font}
              onPress={() => changeDesign(design, { font })}
              style={styles.choice}
            >
              <Text
                isCentered
                maxFontSizeMultiplier={MAX_NAME_SCALE}
                style={areFontsLoaded && fontStyle}
              >
                {name}
              </Text>
            </Choice>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, paddingHorizontal: 2, justifyContent: 'center' },
});
