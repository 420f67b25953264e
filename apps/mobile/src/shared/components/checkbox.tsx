import { sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';
import { RowText } from './row-text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  detail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, detail, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={18} color="onPrimary" />}
      </View>
      <RowText label={label} detail={detail} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 26,
    height: 26,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: 7,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
