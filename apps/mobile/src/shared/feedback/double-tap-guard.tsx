import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '../hooks/use-has-elapsed';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Briefly covers a new modal, so that the second tap of a double tap does not answer it. */
export function DoubleTapGuard(): ReactNode {
  if (useHasElapsed(DOUBLE_TAP_INTERVAL_MS)) return null;
  return <View style={[StyleSheet.absoluteFill, styles.guard]} />;
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes touches through a view that has no background.
  guard: { backgroundColor: '#00000001' },
});
