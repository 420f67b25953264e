import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../infrastructure/connectivity';
import { Card } from '../../shared/components/card';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { ScreenFooter } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { useWakeLock } from '../../shared/hooks/use-wake-lock';
import { StepButtons, type EditorStepProps, type StepDestination } from '../editor/editor-step';
import { filterSection, type MediaItem } from '../media/media-item';
import { useEditableItems, useQuota } from '../media/media-queries';
import { TILE_GAP, TILE_RADIUS } from '../media/media-thumbnail';
import { QuotaMeter } from '../media/quota-meter';
import { refreshMemorial } from '../memorials/memorial-queries';
import { ErrorState } from '../requests/query-view';
import { isUploadActive, useMemorialUploads, type Upload } from '../uploads/upload-store';
import { ItemTile } from './item-tile';
import { openRecorder } from './media-navigation';
import { formatFileCount } from './quota-messages';
import { SourceButtons } from './source-buttons';
import { COLUMN_COUNT, DragPreview, useTileDrag } from './tile-drag';
import { showUploadDialog } from './upload-dialogs';
import { UploadNotices } from './upload-notices';
import { UploadTile } from './upload-tile';

type Tile = { upload: Upload } | { item: MediaItem; index: number };

/** Uploads, then recordings, then photos and videos. A file is its upload until it is ready. */
function buildTiles(uploads: Upload[], items: MediaItem[]): Tile[] {
  const readyIds = new Set(items.filter(({ status }) => status === 'ready').map(({ id }) => id));
  const visibleUploads = uploads.filter(
    ({ status, mediaId = '' }) => status !== 'processing' || !readyIds.has(mediaId),
  );
  const hiddenIds = new Set(visibleUploads.map(({ mediaId }) => mediaId));
  const itemTiles = [filterSection(items, 'audio'), filterSection(items, 'photo')]
    .flatMap((section) => section.map((item, index) => ({ item, index })))
    .filter(({ item }) => !hiddenIds.has(item.id));
  return [...visibleUploads.map((upload) => ({ upload })), ...itemTiles];
}

function GridSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletonGrid}>
      {Array.from({ length: 2 * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton flex={1} borderRadius={TILE_RADIUS} />
        </View>
      ))}
    </View>
  );
}

function EmptyGrid(): ReactNode {
  return (
    <MessageState
      title="Begin with a favourite photo"
      message="Old prints are welcome too. Photograph them with the camera."
    />
  );
}

export function MediaStep({ memorial, heading, nextLabel, leaveStep }: EditorStepProps): ReactNode {
  const { data: quota, isPending: isQuotaPending } = useQuota(memorial.id);
  const { data: items, error } = useEditableItems(memorial.id);
  const uploads = useMemorialUploads(memorial.id);
  const tiles = useMemo(() => buildTiles(uploads, items ?? []), [uploads, items]);
  const drag = useTileDrag(memorial.id, items ?? []);
  const refreshStep = (): Promise<void> => refreshMemorial(memorial.id);
  // A locked screen would suspend the queue while the user waits for it.
  useWakeLock(useIsOnline() && uploads.some(({ status }) => status === 'queued'));

  async function openUpload(upload: Upload): Promise<void> {
    if (upload.status === 'draft') openRecorder(memorial.id);
    else await showUploadDialog(memorial, upload);
  }

  function finishStep(destination: StepDestination): void {
    const activeUploads = uploads.filter(isUploadActive);
    if (activeUploads.length > 0) {
      showToast(`We’ll carry on adding ${formatFileCount(activeUploads)}`);
    }
    leaveStep(destination, memorial.id);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>{heading}</View>
      {isQuotaPending && <Skeleton height={86} />}
      {quota && (
        <Card>
          <QuotaMeter quota={quota} />
        </Card>
      )}
      <SourceButtons memorial={memorial} />
      <UploadNotices memorial={memorial} />
    </View>
  );
  const loadingState = error ? (
    <ErrorState error={error} onRetry={refreshStep} />
  ) : (
    <GridSkeleton />
  );
  const hint = (
    <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
      Tap one to caption, move or delete it. You can also hold and drag it.
    </Text>
  );

  return (
    <>
      <FlashList
        data={tiles}
        numColumns={COLUMN_COUNT}
        keyExtractor={(tile) => ('upload' in tile ? tile.upload.fileKey : tile.item.id)}
        getItemType={(tile) => ('upload' in tile ? 'upload' : 'item')}
        renderItem={({ item: tile }) => (
          <View style={styles.cell}>
            {'upload' in tile ? (
              <UploadTile upload={tile.upload} onPress={() => openUpload(tile.upload)} />
            ) : (
              <ItemTile drag={drag} {...tile} />
            )}
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? <EmptyGrid /> : loadingState}
        ListFooterComponent={tiles.some((tile) => 'item' in tile) ? hint : null}
        refreshControl={<PullToRefresh onRefresh={refreshStep} />}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <StepButtons nextLabel={nextLabel} onPress={finishStep} />
      </ScreenFooter>
      <DragPreview drag={drag} />
    </>
  );
}

const CELL_PADDING = TILE_GAP / 2;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen - CELL_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  header: {
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.lg - CELL_PADDING,
    gap: spacing.md,
  },
  heading: { marginBottom: spacing.xs },
  cell: { aspectRatio: 1, padding: CELL_PADDING },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.3%' },
  hint: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
});
