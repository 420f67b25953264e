import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '../../shared/components/form-text-field';
import { createTextSchema } from '../../shared/validation';
import type { MediaKind } from './media-item';

const MAX_CAPTION_LENGTH = 500;

export const captionSchema = z.object({ caption: createTextSchema(MAX_CAPTION_LENGTH) });

interface CaptionFieldProps {
  control: Control<z.infer<typeof captionSchema>>;
  kind: MediaKind;
}

export function CaptionField({ control, kind }: CaptionFieldProps): ReactNode {
  return (
    <FormTextField
      control={control}
      name="caption"
      label="Caption"
      placeholder={kind === 'audio' ? 'Who is speaking, and about what?' : 'Who, where and when?'}
      characterLimit={MAX_CAPTION_LENGTH}
      multiline
      scrollEnabled={false}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({ caption: { minHeight: 84 } });
