import { zodResolver } from '@hookform/resolvers/zod';
import { textStyles } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { createTextSchema } from '../../shared/validation';
import { DraftNotice } from './draft-notice';
import { StepButtons, useStepSubmit, type EditorStepProps } from './editor-step';
import { saveMemorialFields } from './save-memorial-fields';
import { useDraftForm } from './use-draft-form';

const MAX_BIO_LENGTH = 500;
const MAX_OBITUARY_LENGTH = 20_000;

const schema = z.object({
  bio: createTextSchema(MAX_BIO_LENGTH),
  obituary: createTextSchema(MAX_OBITUARY_LENGTH),
});

export function StoryStep({ memorial, heading, nextLabel, leaveStep }: EditorStepProps): ReactNode {
  const { form, baseValues, isRestored, discardDraft, markSaved } = useDraftForm(
    `${memorial.id}/story`,
    { bio: memorial.bio, obituary: memorial.obituary },
    zodResolver(schema),
  );
  const buttonProps = useStepSubmit(form, async (values, destination) => {
    await saveMemorialFields(memorial.id, values, baseValues);
    markSaved(values);
    leaveStep(destination, memorial.id);
  });

  return (
    <FormLayout footer={<StepButtons nextLabel={nextLabel} {...buttonProps} />}>
      {heading}
      {isRestored && <DraftNotice onDiscard={discardDraft} />}
      <FormTextField
        control={form.control}
        name="bio"
        label="Short biography"
        placeholder="How would you describe them to someone who never met them?"
        characterLimit={MAX_BIO_LENGTH}
        multiline
        scrollEnabled={false}
        style={styles.bio}
      />
      <FormTextField
        control={form.control}
        name="obituary"
        label="Obituary"
        placeholder="Where they grew up, what they loved, who they leave behind."
        hint="Take your time. What you write stays on this phone until you save it."
        characterLimit={MAX_OBITUARY_LENGTH}
        multiline
        style={styles.obituary}
      />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  bio: { ...textStyles.reading, minHeight: 116 },
  obituary: { ...textStyles.reading, height: 260 },
});
