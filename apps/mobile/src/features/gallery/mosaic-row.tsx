import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../shared/components/touchable';
import { describeMediaItem } from '../media/media-item';
import { MediaThumbnail, TILE_GAP } from '../media/media-thumbnail';
import { openPlayer } from '../player/player-navigation';
import { TILES_PER_ROW, type MosaicRowData } from './gallery-rows';

const LARGE_INDEX_BY_TYPE: Partial<Record<MosaicRowData['type'], number>> = {
  largeFirst: 0,
  largeLast: TILES_PER_ROW - 1,
};

export function MosaicRow({ row: { type, items, startIndex } }: { row: MosaicRowData }): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const smallSize = (rowWidth + TILE_GAP) / TILES_PER_ROW - TILE_GAP;
  const largeSize = 2 * smallSize + TILE_GAP;
  const largeIndex = LARGE_INDEX_BY_TYPE[type];

  function getTileSize(index: number): { width: number; height: number } {
    if (type === 'fullWidth') {
      return { width: (rowWidth + TILE_GAP) / items.length - TILE_GAP, height: largeSize };
    }
    const size = index === largeIndex ? largeSize : smallSize;
    return { width: size, height: size };
  }

  const tiles = items.map((item, index) => (
    <Touchable
      // An index key lets a recycled row reuse its views.
      key={index}
      aria-label={describeMediaItem(item, startIndex + index)}
      onPress={() => openPlayer(item.memorialId, startIndex + index)}
      style={getTileSize(index)}
    >
      <MediaThumbnail item={item} />
    </Touchable>
  ));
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
