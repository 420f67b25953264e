import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

interface InfoRowProps {
  icon: IconName;
  label: string;
  detail?: string;
}

/** A read-only row of a `ListCard`. */
export function InfoRow({ icon, label, detail }: InfoRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
