import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SprigWatermark } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { countCharacters } from '../../shared/formatting/text';
import { createStyleHook } from '../../shared/theme/theme';
import { formatLifeDates, type MemorialSummary } from './memorial';
import { MemorialPortrait } from './memorial-portrait';

export const HERO_PORTRAIT_WIDTH = 136;
const MAX_DISPLAY_NAME_LENGTH = 36;
// On a narrower screen the top bar's buttons would overlap the portrait.
const MIN_WIDTH_BESIDE_BUTTONS = 375;

export function HeroSurface({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_BESIDE_BUTTONS;
  const paddingTop = useSafeAreaInsets().top + (isNarrow ? 52 : spacing.xxl);
  return (
    <View style={[styles.hero, { paddingTop }]}>
      <SprigWatermark height={290} rotation={20} style={styles.leftSprig} />
      <SprigWatermark height={290} rotation={-20} style={styles.rightSprig} />
      {children}
    </View>
  );
}

/** The header of the Memorial view. `caption` goes directly below the dates, then `children`. */
export function MemorialHero({
  memorial,
  caption,
  children,
}: PropsWithChildren<{ memorial: MemorialSummary; caption: ReactNode }>): ReactNode {
  const styles = useStyles();
  const isLongName = countCharacters(memorial.fullName) > MAX_DISPLAY_NAME_LENGTH;
  return (
    <HeroSurface>
      <MemorialPortrait memorial={memorial} width={HERO_PORTRAIT_WIDTH} isFramed />
      <View style={styles.identity}>
        <Text variant="overline" color="heroAccent" isCentered style={styles.overline}>
          In loving memory
        </Text>
        <Text role="heading" variant={isLongName ? 'title' : 'display'} color="onHero" isCentered>
          {memorial.fullName}
        </Text>
        <Text variant="caption" color="onHero" isCentered>
          {formatLifeDates(memorial)}
        </Text>
        {caption}
      </View>
      {children}
    </HeroSurface>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: {
    padding: spacing.screen,
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  leftSprig: { bottom: 50, left: -62 },
  rightSprig: { bottom: 50, right: -62 },
  identity: { alignSelf: 'stretch' },
  overline: { marginBottom: spacing.sm },
}));
