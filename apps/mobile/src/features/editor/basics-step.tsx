import { zodResolver } from '@hookform/resolvers/zod';
import { spacing } from '@rosemary/tokens';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { showDialog } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import { DateField } from '../dates/date-field';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import {
  basicsSchema,
  convertToMemorialFields,
  getBasicsValues,
  type BasicsValues,
} from './basics-values';
import { createMemorial } from './create-memorial';
import { DraftNotice } from './draft-notice';
import { diffValues, rebaseDraft, setDraft } from './draft-store';
import { StepButtons, useStepSubmit, type EditorStepProps } from './editor-step';
import { applyPhotoChange, deletePendingPhoto, isFileRejection } from './profile-photo';
import { ProfilePhotoField } from './profile-photo-field';
import { saveMemorialFields } from './save-memorial-fields';
import { useDraftForm } from './use-draft-form';
import { VisibilityField } from './visibility-field';

function getDraftKey(memorialId = 'new'): string {
  return `${memorialId}/basics`;
}

function showPhotoError(error: unknown): void {
  // An expired session has its own dialog.
  if (hasErrorCode(error, 'unauthenticated')) return;
  const message = `${describeError(error)} Everything else is saved.`;
  void showDialog({ title: 'The photo wasn’t saved', message, choices: [], cancelLabel: 'OK' });
}

/** The first step. Without `memorial`, saving creates one. */
export function BasicsStep({
  memorial,
  heading,
  nextLabel,
  leaveStep,
}: EditorStepProps<MemorialDetail | undefined>): ReactNode {
  const navigation = useNavigation();
  const { form, baseValues, isRestored, discardDraft, markSaved, createOnce } = useDraftForm(
    getDraftKey(memorial?.id),
    getBasicsValues(memorial),
    zodResolver(basicsSchema),
  );

  /** Saves all but the photo, which stays in the memorial's draft. Returns the memorial's id. */
  async function saveFields(values: BasicsValues): Promise<string> {
    const body = convertToMemorialFields(values);
    if (memorial) {
      await saveMemorialFields(memorial.id, body, convertToMemorialFields(baseValues));
      markSaved({ ...values, photoChange: 'none' });
      return memorial.id;
    }
    const id = await createMemorial(body, createOnce);
    setDraft(getDraftKey(id), diffValues(values, { ...values, photoChange: 'none' }));
    markSaved(form.getValues());
    playSuccessHaptic();
    void refreshMemorial(id);
    return id;
  }

  /** Removes the photo of `values` from the draft and from the phone. */
  async function releasePhoto(memorialId: string, { photoChange }: BasicsValues): Promise<void> {
    rebaseDraft(getDraftKey(memorialId), { photoChange });
    await deletePendingPhoto(photoChange);
  }

  const buttonProps = useStepSubmit(form, async (values, destination) => {
    Keyboard.dismiss();
    const memorialId = await saveFields(values);
    try {
      await applyPhotoChange(memorialId, values.photoChange);
    } catch (error) {
      if (isFileRejection(error)) {
        if (memorial) form.setValue('photoChange', 'none');
        await releasePhoto(memorialId, values);
      }
      if (!memorial && navigation.isFocused()) {
        router.replace(`/memorials/${memorialId}/edit?isNew=true`);
      }
      showPhotoError(error);
      return;
    }
    await releasePhoto(memorialId, values);
    leaveStep(destination, memorialId);
  });

  function discardChanges(): void {
    void deletePendingPhoto(form.getValues('photoChange'));
    discardDraft();
  }

  // An edit during a save would go to the draft of the next new memorial, or delete the upload.
  const pointerEvents = buttonProps.pendingDestination ? 'none' : 'auto';
  return (
    <FormLayout footer={<StepButtons nextLabel={nextLabel} {...buttonProps} />}>
      {heading}
      <View style={{ gap: spacing.lg, pointerEvents }}>
        {isRestored && <DraftNotice onDiscard={discardChanges} />}
        <ProfilePhotoField control={form.control} savedPhoto={memorial?.photo} />
        <FormTextField
          control={form.control}
          name="fullName"
          label="Full name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('birthDate')}
        />
        <DateField
          control={form.control}
          name="birthDate"
          label="Born"
          hint={memorial ? undefined : 'The year is enough if you aren’t sure.'}
        />
        <DateField control={form.control} name="passingDate" label="Passed away" />
        {memorial?.role !== 'editor' && <VisibilityField control={form.control} />}
      </View>
    </FormLayout>
  );
}
