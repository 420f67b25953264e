import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { getMediaNoun } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { confirmAction } from '../../shared/feedback/feedback';
import { goBack } from '../../shared/navigation';
import { DraftNotice } from '../editor/draft-notice';
import { saveChangedFields, type EditTarget } from '../editor/save-changed-fields';
import { useDraftForm } from '../editor/use-draft-form';
import { CaptionField, captionSchema } from '../media/caption-field';
import type { MediaItem } from '../media/media-item';
import { deleteMediaItem, fetchMediaItem, updateMediaItem } from '../media/media-queries';
import { refreshMemorial } from '../memorials/memorial-queries';
import { runAction } from '../requests/run-action';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { MediaPreview } from './media-preview';
import { PositionField } from './position-field';

function createEditTarget(mediaId: string): EditTarget<{ caption: string }, MediaItem> {
  return {
    groups: [{ label: 'caption', names: ['caption'], formatValue: ({ caption }) => caption }],
    patchResource: (body) => updateMediaItem(mediaId, body),
    fetchResource: () => fetchMediaItem(mediaId),
  };
}

interface MediaItemFormProps {
  item: MediaItem;
  /** The items that `item` is ordered among. */
  section: MediaItem[];
}

export function MediaItemForm({ item, section }: MediaItemFormProps): ReactNode {
  const navigation = useNavigation();
  const noun = getMediaNoun(item.kind);
  const { form, baseValues, isRestored, discardDraft, markSaved } = useDraftForm(
    `${item.memorialId}/media/${item.id}`,
    { caption: item.caption },
    zodResolver(captionSchema),
  );
  const submission = useSubmit(form, async (values) => {
    await saveChangedFields(createEditTarget(item.id), values, baseValues);
    markSaved(values);
    void refreshMemorial(item.memorialId);
    if (navigation.isFocused()) goBack();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: 'It will be removed from the memorial for everyone, and can’t be brought back.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMediaItem(item.memorialId, item.id);
    discardDraft();
    if (navigation.isFocused()) goBack();
  }

  return (
    <FormLayout footer={<SubmitButton label="Save" submission={submission} />}>
      <MediaPreview item={item} section={section} />
      {isRestored && <DraftNotice onDiscard={discardDraft} />}
      <CaptionField control={form.control} kind={item.kind} />
      {section.length > 1 && <PositionField item={item} section={section} />}
      <Button
        label={`Delete this ${noun}`}
        icon="delete"
        variant="danger"
        onPress={() => runAction(confirmDeletion)}
      />
    </FormLayout>
  );
}
