import type { ColorName } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface RowTextProps {
  label: string;
  detail?: string;
  color?: ColorName;
}

/** The label of a row, above its optional detail. */
export function RowText({ label, detail, color }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <Text color={color}>{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
