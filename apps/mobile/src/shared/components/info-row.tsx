import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icon-symbols';
import { LineIcon } from './line-icon';
import { RowText } from './row-text';

interface InfoRowProps {
  icon: IconName;
  label: string;
  detail?: string;
}

/** A read-only row of a `ListCard`. */
export function InfoRow({ icon, label, detail }: InfoRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <LineIcon name={icon} size={22} />
      <RowText label={label} detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.md },
});
