import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { usePendingFileUri } from '../../infrastructure/use-pending-file-uri';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle } from '../../shared/components/headers';
import { confirmAction } from '../../shared/feedback/feedback';
import { goBack } from '../../shared/navigation';
import { useDraftForm } from '../editor/use-draft-form';
import { captionSchema, MAX_CAPTION_LENGTH } from '../media/caption-schema';
import { useAudioLifecycle } from '../player/audio-playback';
import { RecordingCard } from '../player/recording-card';
import { runAction } from '../requests/run-action';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { enqueueDraft } from '../uploads/enqueue-files';
import { removeUpload, type Upload } from '../uploads/upload-store';

/** Plays a `draft` recording, and queues or deletes it. */
export function RecordingReview({ draft }: { draft: Upload }): ReactNode {
  const uri = usePendingFileUri(draft.fileKey);
  const { form, markSaved, discardDraft } = useDraftForm(
    `${draft.memorialId}/recording`,
    { caption: '' },
    zodResolver(captionSchema),
  );
  const submission = useSubmit(form, async (values) => {
    markSaved(values);
    goBack();
    enqueueDraft(draft, values.caption.trim());
  });
  useAudioLifecycle();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this recording?',
      message: 'This is the only copy, so it can’t be brought back.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    await removeUpload(draft);
  }

  return (
    <FormLayout footer={<SubmitButton label="Add to the memorial" submission={submission} />}>
      <PageTitle
        overline="In your own voice"
        title="Listen back"
        description="Take your time. Your recording is kept on this phone, even if you leave."
      />
      {uri !== undefined && (
        <RecordingCard
          uri={uri}
          title="Your recording"
          durationSec={draft.durationSec ?? 0}
          // Android's player cannot seek in an ADTS stream.
          isSeekable={Platform.OS !== 'android'}
        />
      )}
      <FormTextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="Who is speaking, and about what?"
        characterLimit={MAX_CAPTION_LENGTH}
        returnKeyType="done"
      />
      <Button
        label="Delete and record again"
        icon="retry"
        variant="text"
        onPress={() => void runAction(confirmDeletion)}
      />
    </FormLayout>
  );
}
