import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../shared/components/touchable';
import { describeMediaItem } from '../media/media-item';
import { MediaThumbnail, TILE_GAP } from '../media/media-thumbnail';
import { openPlayer } from '../player/player-navigation';
import { TILES_PER_ROW, type MosaicRowData } from './gallery-rows';

export function MosaicRow({ row: { type, items, startIndex } }: { row: MosaicRowData }): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const smallSize = (rowWidth + TILE_GAP) / TILES_PER_ROW - TILE_GAP;
  const largeSize = 2 * smallSize + TILE_GAP;
  const largeIndex = { equal: undefined, largeFirst: 0, largeLast: TILES_PER_ROW - 1 }[type];

  const tiles = items.map((item, index) => {
    const size = index === largeIndex ? largeSize : smallSize;
    return (
      <Touchable
        // An index key lets a recycled row reuse its views.
        key={index}
        aria-label={describeMediaItem(item, startIndex + index)}
        onPress={() => openPlayer(item.memorialId, startIndex + index)}
        style={{ width: size, height: size }}
      >
        <MediaThumbnail item={item} />
      </Touchable>
    );
  });
  if (largeIndex === undefined) return <View style={styles.row}>{tiles}</View>;
  return (
    <View style={styles.row}>
      {type === 'largeFirst' && tiles[largeIndex]}
      <View style={styles.column}>{tiles.filter((_, index) => index !== largeIndex)}</View>
      {type === 'largeLast' && tiles[largeIndex]}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: TILE_GAP, flexDirection: 'row', gap: TILE_GAP },
  column: { gap: TILE_GAP },
});
