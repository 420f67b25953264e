import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { resolveUrl } from '../../infrastructure/api/client';
import { usePendingFileUri } from '../../infrastructure/use-pending-file-uri';
import { Arch } from '../../shared/components/arch';
import { Button } from '../../shared/components/button';
import { FieldError } from '../../shared/components/field-error';
import type { ListRowProps } from '../../shared/components/list-row';
import { Portrait } from '../../shared/components/portrait';
import { Sprig } from '../../shared/components/sprig';
import { showActionSheet } from '../../shared/feedback/feedback';
import { useColors } from '../../shared/theme/theme';
import type { MemorialSummary } from '../memorials/memorial';
import { runAction } from '../requests/run-action';
import type { BasicsValues, PhotoChange } from './basics-values';
import { deletePendingPhoto, pickProfilePhoto } from './profile-photo';

const PORTRAIT_WIDTH = 64;

interface ProfilePhotoFieldProps {
  control: Control<BasicsValues>;
  savedPhoto: MemorialSummary['photo'] | undefined;
}

export function ProfilePhotoField({ control, savedPhoto }: ProfilePhotoFieldProps): ReactNode {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name: 'photoChange' });
  const change = field.value;
  const pickedUri = usePendingFileUri(typeof change === 'object' ? change.fileKey : undefined);
  const uri = change === 'none' && savedPhoto ? resolveUrl(savedPhoto.smallUrl) : pickedUri;

  async function replaceChange(newChange: PhotoChange): Promise<void> {
    field.onChange(newChange);
    await deletePendingPhoto(change);
  }

  function pickPhoto(source: 'library' | 'camera'): Promise<void> {
    return runAction(async () => {
      const fileKey = await pickProfilePhoto(source);
      if (fileKey) await replaceChange({ fileKey });
    });
  }

  function showPhotoActions(): void {
    const actions: ListRowProps[] = [
      { label: 'Choose from library', icon: 'library', onPress: () => pickPhoto('library') },
      { label: 'Take a photo', icon: 'camera', onPress: () => pickPhoto('camera') },
    ];
    if (savedPhoto && change !== 'none') {
      actions.push({
        label: 'Keep the earlier photo',
        icon: 'undo',
        onPress: () => replaceChange('none'),
      });
    }
    if (uri) {
      actions.push({
        label: 'Remove photo',
        icon: 'delete',
        isDestructive: true,
        onPress: () => replaceChange(savedPhoto ? 'remove' : 'none'),
      });
    }
    showActionSheet({ title: 'Their photo', actions });
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {uri ? (
          <Portrait name="" uri={uri} width={PORTRAIT_WIDTH} />
        ) : (
          <Arch width={PORTRAIT_WIDTH} backgroundColor={colors.surfaceMuted}>
            <Sprig height={46} />
          </Arch>
        )}
        <Button
          label={uri ? 'Change photo' : 'Add a photo'}
          icon="camera"
          variant="secondary"
          onPress={showPhotoActions}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
});
