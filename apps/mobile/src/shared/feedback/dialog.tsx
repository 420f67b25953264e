import { fixedColors, motion, radii, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../components/button';
import { Text } from '../components/text';
import { forceLeftToRight } from '../formatting/text';
import { useAndroidBack } from '../hooks/use-android-back';
import { createStyleHook } from '../theme/theme';
import type { OpenDialog } from './feedback';
import { ModalTitle } from './modal-title';

export function Dialog({ dialog }: { dialog: OpenDialog }): ReactNode {
  const styles = useStyles();
  const { title, message, quotation, choices, cancelLabel = 'Cancel', close } = dialog;
  // The text and the buttons scroll separately, so that both stay visible at large font scales.
  const maxButtonsHeight = useWindowDimensions().height / 2;
  useAndroidBack(true, close);
  return (
    <Animated.View
      entering={FadeIn.duration(motion.fast)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View
        role="dialog"
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={() => close()}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <ModalTitle title={title} variant="title" />
          {message !== undefined && <Text color="textSecondary">{forceLeftToRight(message)}</Text>}
          {quotation !== undefined && (
            <ScrollView nestedScrollEnabled tabIndex={0} style={styles.quotationBox}>
              <Text selectable style={styles.quotation}>
                {quotation}
              </Text>
            </ScrollView>
          )}
        </ScrollView>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ flexShrink: 0, maxHeight: maxButtonsHeight }}
          contentContainerStyle={styles.buttons}
        >
          {choices.map(({ label, variant }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => close(index)} />
          ))}
          <Button
            label={cancelLabel}
            variant={choices.length > 0 ? 'text' : 'secondary'}
            onPress={() => close()}
          />
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    padding: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, gap: spacing.sm },
  quotationBox: { maxHeight: 160, borderRadius: radii.control, backgroundColor: colors.background },
  quotation: { padding: spacing.md },
  buttons: { padding: spacing.xl, gap: spacing.sm },
}));
