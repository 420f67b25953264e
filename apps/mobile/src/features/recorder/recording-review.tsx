import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { PageTitle } from '../../shared/components/headers';
import { confirmAction } from '../../shared/feedback/feedback';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { useDraftForm } from '../editor/use-draft-form';
import { CaptionField, captionSchema } from '../media/caption-field';
import { useAudioLifecycle } from '../player/audio-playback';
import { RecordingCard } from '../player/recording-card';
import { runAction } from '../requests/run-action';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { enqueueDraft } from '../uploads/enqueue-files';
import { removeUpload, type Upload } from '../uploads/upload-store';
import { usePlaybackSource } from './use-playback-source';

/** Plays a `draft` recording, and queues or deletes it. */
export function RecordingReview({ draft }: { draft: Upload }): ReactNode {
  const source = usePlaybackSource(draft.fileKey);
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
  useAnnouncement('Your recording is ready to listen to');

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
        description="It’s safe on this phone, even if you leave this screen."
      />
      {source && (
        <RecordingCard {...source} title="Your recording" durationSec={draft.durationSec ?? 0} />
      )}
      <CaptionField control={form.control} kind="audio" />
      <Button
        label="Delete and record again"
        icon="retry"
        variant="text"
        onPress={() => void runAction(confirmDeletion)}
      />
    </FormLayout>
  );
}
