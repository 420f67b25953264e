import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { goBack } from '../../shared/navigation';
import { createStyleHook } from '../../shared/theme/theme';
import { formatLifeYears, type MemorialSummary } from './memorial';
import { MemorialPortrait } from './memorial-portrait';

const BAR_HEIGHT = 64;
// On a narrower screen the portrait would leave no room for a short name.
const MIN_WIDTH_WITH_PORTRAIT = 375;
// The bar has a fixed height; the hero shows the same text at the full scale.
const MAX_TEXT_SCALE = 1.3;

export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + BAR_HEIGHT;
}

interface MemorialTopBarProps {
  /** Shows the portrait, name and years in the bar. */
  memorial?: MemorialSummary;
  isTransparent?: boolean;
}

/** `children` are the trailing buttons. */
export function MemorialTopBar({
  memorial,
  isTransparent,
  children,
}: PropsWithChildren<MemorialTopBarProps>): ReactNode {
  const styles = useStyles();
  const hasPortrait = useWindowDimensions().width >= MIN_WIDTH_WITH_PORTRAIT;
  const size = { height: useTopBarHeight(), paddingTop: useSafeAreaInsets().top };
  return (
    <View style={[styles.bar, size, !isTransparent && styles.opaqueBar]}>
      <IconButton variant="hero" icon="back" label="Back" onPress={goBack} />
      {memorial && hasPortrait && <MemorialPortrait memorial={memorial} width={34} />}
      <View style={styles.identity}>
        {memorial && (
          <>
            <Text
              variant="heading"
              color="onHero"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {memorial.fullName}
            </Text>
            <Text
              variant="numeric"
              color="onHero"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {formatLifeYears(memorial)}
            </Text>
          </>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  opaqueBar: { backgroundColor: colors.hero },
  identity: { flex: 1, paddingStart: spacing.xs, alignItems: 'flex-start' },
}));
