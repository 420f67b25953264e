import { fixedColors, radii, spacing } from '@rosemary/tokens';
import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View, type ViewInstance } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { heroCorners } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';
import { formatLifeYears, type MemorialSummary } from '../memorials/memorial';
import { buildMemorialLink, formatSlug } from '../memorials/memorial-link';
import { MemorialPortrait } from '../memorials/memorial-portrait';

const MAX_CODE_SIZE = 256;
const QUIET_ZONE_MODULE_COUNT = 4;
// The shortest possible link needs 29 modules at level H. A longer one gets a wider quiet zone.
const MIN_MODULE_COUNT = 29;

interface QrCardProps {
  memorial: MemorialSummary;
  ref: Ref<ViewInstance>;
}

/** The card that is shown, shared and saved as an image. */
export function QrCard({ memorial, ref }: QrCardProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_CODE_SIZE, width - 2 * (spacing.screen + spacing.xl));
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <MemorialPortrait memorial={memorial} width={68} isFramed />
      <Text role="heading" variant="title" isCentered style={styles.name}>
        {memorial.fullName}
      </Text>
      <Text variant="numeric" color="textSecondary">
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
      <Text selectable variant="numeric" color="textSecondary" style={styles.slug}>
        {formatSlug(memorial.qrSlug)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    ...heroCorners,
    padding: spacing.xl,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { marginTop: spacing.md, fontSize: 28, lineHeight: 32 },
  code: { marginVertical: spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
  slug: { fontSize: 17, lineHeight: 24, letterSpacing: 2 },
}));
