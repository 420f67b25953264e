import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaquePreview } from '../plaques/plaque-preview';
import { useEngravingText, type Design } from './design-draft';
import { usePlaqueLayout } from './shop-queries';

/** Draws the last accepted layout of `design`, as large as its parent allows. */
export function LivePreview({ design }: { design: Design }): ReactNode {
  const result = usePlaqueLayout(design.options, useEngravingText(design));
  const layout = result.layout ?? { ...design.product.sampleLayout, artwork: null, lines: [] };
  const label = ['Preview of the plaque', ...layout.lines.map(({ text }) => text)].join(', ');
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.bounds,
          { aspectRatio: layout.width / layout.height },
          result.error && styles.outdated,
        ]}
      >
        <PlaquePreview layout={layout} label={label} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  bounds: { flex: 1, maxWidth: '100%', justifyContent: 'center' },
  outdated: { opacity: 0.6 },
});
