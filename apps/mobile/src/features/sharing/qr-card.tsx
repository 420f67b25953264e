import { colors, fixedColors, radii, spacing } from '@rosemary/tokens';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { heroCorners } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { countCharacters } from '../../shared/formatting/text';
import { formatLifeYears, type MemorialSummary } from '../memorials/memorial';
import { buildMemorialLink, formatSlug } from '../memorials/memorial-link';
import { MemorialPortrait } from '../memorials/memorial-portrait';

const MAX_CODE_SIZE = 256;
const MAX_CODE_TO_WINDOW_HEIGHT_RATIO = 0.36;
const MAX_LARGE_NAME_LENGTH = 24;
const MAX_TEXT_SCALE = 1.3;
const QUIET_ZONE_MODULE_COUNT = 4;
// The shortest possible link needs 29 modules at level H. A longer one gets a wider quiet zone.
const MIN_MODULE_COUNT = 29;

interface QrCardProps {
  memorial: MemorialSummary;
  ref: Ref<ViewInstance>;
}

/** The card that is shown, shared and saved as an image. It is light in both schemes, for printing. */
export function QrCard({ memorial, ref }: QrCardProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    MAX_CODE_SIZE,
    width - 2 * (spacing.screen + spacing.xl),
    Math.round(height * MAX_CODE_TO_WINDOW_HEIGHT_RATIO),
  );
  const isLongName = countCharacters(memorial.fullName) > MAX_LARGE_NAME_LENGTH;
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <MemorialPortrait memorial={memorial} width={68} isFramed />
      <Text
        role="heading"
        variant="title"
        isCentered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.name, isLongName && styles.longName]}
      >
        {memorial.fullName}
      </Text>
      <Text variant="numeric" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.years}>
        {formatLifeYears(memorial)}
      </Text>
      <View accessible role="img" aria-label="QR code" style={styles.code}>
        <QRCode
          value={buildMemorialLink(memorial.qrSlug)}
          ecl="H"
          size={size}
          quietZone={(size * QUIET_ZONE_MODULE_COUNT) / MIN_MODULE_COUNT}
          color={fixedColors.qrModule}
          backgroundColor={fixedColors.qrBackground}
        />
      </View>
      <Text selectable variant="numeric" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.slug}>
        {formatSlug(memorial.qrSlug)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...heroCorners,
    padding: spacing.xl,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.light.border,
    backgroundColor: colors.light.surface,
  },
  name: { marginTop: spacing.md, fontSize: 28, lineHeight: 32, color: colors.light.text },
  longName: { fontSize: 20, lineHeight: 24 },
  years: { color: colors.light.textSecondary },
  code: { marginVertical: spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
  slug: { fontSize: 17, lineHeight: 24, letterSpacing: 2, color: colors.light.textSecondary },
});
