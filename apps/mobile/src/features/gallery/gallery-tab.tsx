import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { resolveUrl } from '../../infrastructure/api/client';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { Notice } from '../../shared/components/notice';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { useContentPadding } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { formatCount } from '../../shared/formatting/text';
import { useColors } from '../../shared/theme/theme';
import { countGalleryItems, TITLE_BY_KIND, type MediaItem } from '../media/media-item';
import { useGalleryItems } from '../media/media-queries';
import { openMediaStep } from '../media-editor/media-navigation';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { useAudioLifecycle } from '../player/audio-playback';
import { RecordingCard } from '../player/recording-card';
import { ErrorNotice } from '../requests/error-notice';
import { isUploadActive, useMemorialUploads } from '../uploads/upload-store';
import { buildGalleryRows, type GalleryRow } from './gallery-rows';
import { MosaicRow } from './mosaic-row';

/** A longer caption goes below the controls, which it would otherwise push off the screen. */
const MAX_TITLE_LENGTH = 60;

function GalleryRecording({ item, index }: { item: MediaItem; index: number }): ReactNode {
  const { caption } = item;
  const isLongCaption = caption.length > MAX_TITLE_LENGTH;
  return (
    <RecordingCard
      uri={resolveUrl(item.url)}
      title={caption === '' || isLongCaption ? `${TITLE_BY_KIND.audio} ${index + 1}` : caption}
      description={isLongCaption ? caption : undefined}
      durationSec={item.durationSec ?? 0}
    />
  );
}

function renderRow({ item: row }: { item: GalleryRow }): ReactElement {
  if (row.type !== 'title' && row.type !== 'recording') return <MosaicRow row={row} />;
  return (
    <View style={styles.row}>
      {row.type === 'title' ? (
        <SectionTitle title={row.title} count={row.count} />
      ) : (
        <GalleryRecording item={row.item} index={row.index} />
      )}
    </View>
  );
}

function PendingUploadsNotice({ memorialId }: { memorialId: string }): ReactNode {
  const uploads = useMemorialUploads(memorialId);
  if (uploads.length === 0) return null;
  const subject = formatCount(uploads.length, 'file is', 'files are');
  return (
    <View style={styles.notice}>
      {uploads.every(isUploadActive) ? (
        <Notice tone="primary" icon="clock" message={`${subject} still being added.`} />
      ) : (
        <Notice
          message={`${subject} not in the gallery yet.`}
          action={{ label: 'Review', onPress: () => openMediaStep(memorialId) }}
        />
      )}
    </View>
  );
}

function EmptyGallery({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const canEdit = canEditMemorial(memorial);
  return (
    <>
      <View style={styles.emptyHeader}>
        <PendingUploadsNotice memorialId={memorial.id} />
      </View>
      <MessageState
        icon="library"
        title="No photos or recordings yet"
        message={
          canEdit
            ? 'Keep their face and their voice here, for everyone who loved them.'
            : 'When the family adds some, they will be here.'
        }
        onRefresh={() => refreshMemorial(memorial.id)}
      >
        {canEdit && (
          <Button
            label="Add photos and voices"
            icon="add"
            onPress={() => openMediaStep(memorial.id)}
          />
        )}
      </MessageState>
    </>
  );
}

export function GalleryTab({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const colors = useColors();
  const padding = useContentPadding();
  const { data: items, error, hasNextPage, isFetching, fetchNextPage } = useGalleryItems(memorial);
  const rows = useMemo(
    () => buildGalleryRows(memorial.recordings, items ?? [], countGalleryItems(memorial)),
    [memorial, items],
  );
  useAudioLifecycle();

  async function loadNextPage(): Promise<void> {
    // During a refetch, this call only waits for it, so the loaded pages are not left stale.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  if (rows.length === 0) return <EmptyGallery memorial={memorial} />;
  const footer = (
    <View style={styles.footer}>
      {error ? (
        <ErrorNotice error={error} onRetry={loadNextPage} />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      )}
    </View>
  );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      onEndReached={hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<PendingUploadsNotice memorialId={memorial.id} />}
      ListFooterComponent={hasNextPage ? footer : null}
      refreshControl={<PullToRefresh onRefresh={() => refreshMemorial(memorial.id)} />}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  notice: { paddingTop: spacing.sm },
  emptyHeader: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  footer: { paddingTop: spacing.lg },
});
