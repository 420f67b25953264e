import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePendingFileUri } from '../../infrastructure/use-pending-file-uri';
import { Icon } from '../../shared/components/icon';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { TITLE_BY_KIND } from '../media/media-item';
import { TILE_RADIUS } from '../media/media-thumbnail';
import { runAction } from '../requests/run-action';
import { useProgressStore, type Upload } from '../uploads/upload-store';
import { TILE_STATUSES, TileStatus, type TileStatusProps } from './tile-status';
import { canRetryUpload } from './upload-dialogs';

function selectTileStatus(upload: Upload, percentage: number | undefined): TileStatusProps {
  if (percentage !== undefined) return { label: `${percentage}%`, percentage };
  return TILE_STATUSES[canRetryUpload(upload) ? 'retryable' : upload.status];
}

interface UploadTileProps {
  upload: Upload;
  /** Replaces the status that follows from `upload`. */
  fixedStatus?: TileStatusProps;
  onPress: () => Promise<void>;
}

export function UploadTile({ upload, fixedStatus, onPress }: UploadTileProps): ReactNode {
  const styles = useStyles();
  const { fileKey, kind } = upload;
  const photoUri = usePendingFileUri(kind === 'photo' ? fileKey : undefined);
  const percentage = useProgressStore((percentages) => percentages[fileKey]);
  const status = fixedStatus ?? selectTileStatus(upload, percentage);
  return (
    <Touchable
      aria-label={`${TITLE_BY_KIND[kind]} upload, ${status.label}`}
      onPress={() => void runAction(onPress)}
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
      {kind !== 'photo' && status !== TILE_STATUSES.draft && (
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
