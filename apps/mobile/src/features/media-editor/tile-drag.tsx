/** Reordering by a long press and a drag in the editor's grid. */
import { spacing } from '@rosemary/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { filterSection, type MediaItem } from '../media/media-item';
import { useMoveMediaItem } from '../media/media-queries';
import { MediaThumbnail, TILE_GAP } from '../media/media-thumbnail';
import { runAction } from '../requests/run-action';

export const COLUMN_COUNT = 3;
const LONG_PRESS_DURATION_MS = 400;

interface Translation {
  translationX: number;
  translationY: number;
}

export interface TileDrag {
  item?: MediaItem;
  targetId?: string;
  cellSize: number;
  /** The pointer's position in the window. */
  pointer: SharedValue<{ x: number; y: number }>;
  updateDrag: (item: MediaItem, targetIndex: number) => void;
  finishDrag: (item: MediaItem, targetIndex: number) => void;
}

export function useTileDrag(memorialId: string, items: MediaItem[]): TileDrag {
  const cellSize = (useWindowDimensions().width - 2 * spacing.screen + TILE_GAP) / COLUMN_COUNT;
  const pointer = useSharedValue({ x: 0, y: 0 });
  const [draggedItem, setDraggedItem] = useState<MediaItem>();
  const [targetId, setTargetId] = useState<string>();
  const moveItem = useMoveMediaItem(memorialId);

  function findTarget(item: MediaItem, targetIndex: number): { id?: string; index: number } {
    const section = filterSection(items, item.kind);
    const index = Math.min(Math.max(targetIndex, 0), section.length - 1);
    return { id: section[index]?.id, index };
  }

  return {
    item: draggedItem,
    targetId,
    cellSize,
    pointer,
    updateDrag(item, targetIndex) {
      setDraggedItem(item);
      setTargetId(findTarget(item, targetIndex).id);
    },
    finishDrag(item, targetIndex) {
      setDraggedItem(undefined);
      setTargetId(undefined);
      const target = findTarget(item, targetIndex);
      if (target.id !== item.id) void runAction(() => moveItem(item, target.index));
    },
  };
}

export function useDragGesture(
  item: MediaItem,
  index: number,
  drag: TileDrag,
): ReturnType<typeof usePanGesture> {
  function calculateTargetIndex({ translationX, translationY }: Translation): number {
    const rowOffset = Math.round(translationY / drag.cellSize);
    return index + rowOffset * COLUMN_COUNT + Math.round(translationX / drag.cellSize);
  }

  function trackPointer(event: Translation & { absoluteX: number; absoluteY: number }): void {
    drag.pointer.set({ x: event.absoluteX, y: event.absoluteY });
    drag.updateDrag(item, calculateTargetIndex(event));
  }

  return usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: trackPointer,
    onUpdate: trackPointer,
    onDeactivate: (event) =>
      drag.finishDrag(item, event.canceled ? index : calculateTargetIndex(event)),
  });
}

/** Follows the pointer above the list, whose cells would clip a moving tile. */
export function DragPreview({ drag: { item, pointer, cellSize } }: { drag: TileDrag }): ReactNode {
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - cellSize / 2 },
      { translateY: pointer.get().y - cellSize / 2 },
    ],
  }));
  if (!item) return null;
  return (
    <Animated.View style={[styles.preview, { width: cellSize, height: cellSize }, position]}>
      <MediaThumbnail item={item} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, opacity: 0.9, pointerEvents: 'none' },
});
