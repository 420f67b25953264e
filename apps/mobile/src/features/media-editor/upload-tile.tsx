import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePendingFileUri } from '../../infrastructure/use-pending-file-uri';
import { Icon } from '../../shared/components/icon';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { TITLE_BY_KIND } from '../media/media-item';
import { TILE_RADIUS } from '../media/media-thumbnail';
import type { MemorialDetail } from '../memorials/memorial';
import { runAction } from '../requests/run-action';
import { useProgressStore, type Upload } from '../uploads/upload-store';
import { openRecorder } from './media-navigation';
import { TILE_STATUSES, TileStatus, type TileStatusProps } from './tile-status';
import { canRetryUpload, showUploadDialog } from './upload-dialogs';

function selectTileStatus(upload: Upload, percentage: number | undefined): TileStatusProps {
  if (percentage !== undefined) return { label: `${percentage}%`, percentage };
  return TILE_STATUSES[canRetryUpload(upload) ? 'retryable' : upload.status];
}

interface UploadTileProps {
  memorial: MemorialDetail;
  upload: Upload;
}

export function UploadTile({ memorial, upload }: UploadTileProps): ReactNode {
  const styles = useStyles();
  const { fileKey, kind } = upload;
  const photoUri = usePendingFileUri(kind === 'photo' ? fileKey : undefined);
  const percentage = useProgressStore((percentages) => percentages[fileKey]);
  const status = selectTileStatus(upload, percentage);
  const isDraft = upload.status === 'draft';
  return (
    <Touchable
      aria-label={`${TITLE_BY_KIND[kind]} upload, ${status.label}`}
      onPress={() =>
        isDraft
          ? openRecorder(memorial.id)
          : void runAction(() => showUploadDialog(memorial, upload))
      }
      style={styles.tile}
    >
      {photoUri !== undefined && (
        <Image
          accessibilityLabel=""
          source={{ uri: photoUri }}
          recyclingKey={fileKey}
          cachePolicy="memory"
          autoplay={false}
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      <TileStatus {...status} />
      {kind !== 'photo' && !isDraft && (
        <View style={styles.kindIcon}>
          <Icon name={kind === 'video' ? 'video' : 'microphone'} size={18} color="heroAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.borderStrong,
    overflow: 'hidden',
  },
  kindIcon: { position: 'absolute', top: 6, start: 6 },
}));
