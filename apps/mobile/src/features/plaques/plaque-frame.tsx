import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PlaqueFrameProps {
  label: string;
  aspectRatio: number;
}

/** Gives the drawing of a plaque its shadow and label. It fills the width of its parent. */
export function PlaqueFrame({
  label,
  aspectRatio,
  children,
}: PropsWithChildren<PlaqueFrameProps>): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { aspectRatio }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    borderRadius: '2.5%',
    boxShadow: '0 1px 2px rgba(12, 17, 14, 0.25), 0 5px 10px rgba(12, 17, 14, 0.2)',
  },
});
