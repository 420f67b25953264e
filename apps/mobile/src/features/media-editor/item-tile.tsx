import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { describeMediaItem, type MediaItem } from '../media/media-item';
import { MediaThumbnail, TILE_RADIUS } from '../media/media-thumbnail';
import { runAction } from '../requests/run-action';
import { openMediaItem } from './media-navigation';
import { useDragGesture, type TileDrag } from './tile-drag';
import { TILE_STATUSES, TileStatus } from './tile-status';
import { showFailedItemDialog } from './upload-dialogs';

const STATUS_BY_ITEM_STATUS = {
  uploading: TILE_STATUSES.processing,
  failed: TILE_STATUSES.failed,
  ready: undefined,
};

interface ItemTileProps {
  item: MediaItem;
  /** The index of `item` in its section. */
  index: number;
  drag: TileDrag;
}

export function ItemTile({ item, index, drag }: ItemTileProps): ReactNode {
  const styles = useStyles();
  const gesture = useDragGesture(item, index, drag);
  const status = STATUS_BY_ITEM_STATUS[item.status];
  const description = describeMediaItem(item, index);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.tile}>
        <Touchable
          aria-label={status ? `${description}, ${status.label}` : description}
          onPress={() =>
            item.status === 'failed'
              ? void runAction(() => showFailedItemDialog(item))
              : openMediaItem(item)
          }
          style={[styles.tile, drag.item?.id === item.id && styles.dragSource]}
        >
          <MediaThumbnail item={item} />
          {status && <TileStatus {...status} />}
        </Touchable>
        {drag.targetId === item.id && <View style={[StyleSheet.absoluteFill, styles.dropTarget]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flex: 1 },
  dragSource: { opacity: 0.3 },
  dropTarget: {
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: TILE_RADIUS,
    pointerEvents: 'none',
  },
}));
