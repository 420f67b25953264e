import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsBusy } from '../feedback/use-is-busy';
import { usePendingAction } from '../hooks/use-pending-action';
import { createStyleHook, useColors } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { RowText } from './row-text';
import { Touchable } from './touchable';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current option of a list with a tick. */
  isSelected?: boolean;
  /** Reduces the vertical padding. */
  isCompact?: boolean;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  onPress: () => unknown;
}

export function ListRow({
  label,
  detail,
  icon,
  isDestructive,
  isSelected,
  isCompact,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = useIsBusy(isPending);
  return (
    <Touchable
      // Without a label, screen readers read the row's content, including `trailing`.
      aria-label={trailing ? undefined : [label, detail].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      accessibilityState={{ selected: isSelected }}
      onPress={handlePress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      {icon && (
        <View style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}>
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.content}>
        <RowText label={label} detail={detail} color={isDestructive ? 'danger' : 'text'} />
        {trailing}
      </View>
      {isSelected && <Icon name="check" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isBusy && trailing === undefined && <Icon name="forward" size={20} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  compactRow: { paddingVertical: spacing.xs },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  destructiveCircle: { backgroundColor: colors.dangerMuted },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
}));
