import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { Notice } from '../../shared/components/notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { DateField } from '../dates/date-field';
import { DraftNotice } from '../editor/draft-notice';
import { useDraftForm } from '../editor/use-draft-form';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  convertToEventFields,
  eventSchema,
  getEventDraftKey,
  getEventValues,
  getLifeSpanWarning,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type EventValues,
  type TimelineEvent,
} from './timeline-event';
import { createEvent, updateEvent } from './timeline-queries';

interface EventFormProps {
  memorial: MemorialDetail;
  /** Undefined for a new event. */
  eventId: string | undefined;
  /** The last known state of the event, which another device may have deleted from `memorial`. */
  event: TimelineEvent | undefined;
}

export function EventForm({ memorial, eventId, event }: EventFormProps): ReactNode {
  const navigation = useNavigation();
  const { form, baseValues, isRestored, discardDraft, markSaved, createOnce } = useDraftForm(
    getEventDraftKey(memorial.id, eventId),
    getEventValues(event),
    zodResolver(eventSchema),
  );
  const currentEvent = memorial.timelineEvents.find(({ id }) => id === eventId);

  const submission = useSubmit(form, async (values) => {
    const fields = convertToEventFields(values);
    try {
      if (currentEvent) await updateEvent(currentEvent, fields, convertToEventFields(baseValues));
      else await createEvent(memorial.id, fields, createOnce);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) await refreshMemorial(memorial.id);
      throw error;
    }
    markSaved(values);
    // The user can close the form while a slow save is running.
    if (navigation.isFocused()) goBack();
  });

  return (
    <FormLayout footer={<SubmitButton label="Save event" submission={submission} />}>
      {isRestored && <DraftNotice onDiscard={discardDraft} />}
      {eventId !== undefined && !currentEvent && (
        <Notice message="This event was deleted on another device. Saving adds it again." />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What happened?"
        characterLimit={MAX_TITLE_LENGTH}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('date')}
      />
      <DateField
        control={form.control}
        name="date"
        label="Date"
        hint="The year is enough if you aren’t sure."
      />
      <LifeSpanWarning control={form.control} memorial={memorial} />
      <FormTextField
        control={form.control}
        name="description"
        label="Description (optional)"
        placeholder="Where it was, who was there, how they used to tell it."
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
        style={styles.description}
      />
    </FormLayout>
  );
}

interface LifeSpanWarningProps {
  control: Control<EventValues>;
  memorial: MemorialDetail;
}

function LifeSpanWarning({ control, memorial }: LifeSpanWarningProps): ReactNode {
  const warning = getLifeSpanWarning(useWatch({ control, name: 'date' }), memorial);
  useAnnouncement(warning);
  return warning === undefined ? null : <Notice icon="calendar" message={warning} />;
}

const styles = StyleSheet.create({ description: { height: 180 } });
