import { radii } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color: string;
  trackColor: string;
}

/** Illustrates a figure that is also given as text, so screen readers skip it. */
export function ProgressBar({ fraction, color, trackColor }: ProgressBarProps): ReactNode {
  const percentage = Math.min(fraction, 1) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, alignSelf: 'stretch', borderRadius: radii.pill },
});
