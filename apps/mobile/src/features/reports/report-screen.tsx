import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';
import { Button } from '../../shared/components/button';
import { ChoiceField, type ChoiceOption } from '../../shared/components/choice-field';
import { FieldError } from '../../shared/components/field-error';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { goBack } from '../../shared/navigation';
import { createTextSchema } from '../../shared/validation';
import { AccountGate } from '../accounts/account-gate';
import { DraftNotice } from '../editor/draft-notice';
import { useDraftForm } from '../editor/use-draft-form';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';

type ReportReason = Schemas['ReportReason'];
/** Without `commentId`, the report is about the memorial `id`. */
type ReportTarget = { id: string; commentId?: string };

const MAX_NOTE_LENGTH = 1000;
const REASON_OPTIONS: ChoiceOption<ReportReason>[] = [
  { value: 'abusive', label: 'Hurtful or abusive', icon: 'block' },
  { value: 'spam', label: 'Spam or advertising', icon: 'mail' },
  { value: 'privacy', label: 'Shares private details', icon: 'lock' },
  { value: 'false_information', label: 'False or misleading', icon: 'error' },
  { value: 'copyright', label: 'Used without permission', icon: 'copy' },
  { value: 'other', label: 'Something else', icon: 'more' },
];

const schema = z.object({
  reason: z.custom<ReportReason | null>(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
const EMPTY_VALUES: z.infer<typeof schema> = { reason: null, note: '' };

function sendReport(
  { id, commentId }: ReportTarget,
  body: Schemas['ReportCreate'],
): Promise<unknown> {
  if (commentId) {
    const params = { path: { comment_id: commentId } };
    return callApi((api) => api.POST('/comments/{comment_id}/reports', { params, body }));
  }
  const params = { path: { memorial_id: id } };
  return callApi((api) => api.POST('/memorials/{memorial_id}/reports', { params, body }));
}

export default function ReportScreen(): ReactNode {
  const target = useLocalSearchParams<ReportTarget>();
  return (
    <Screen>
      <StackHeader leadingIcon="close" />
      <AccountGate allowsUnverified>{() => <ReportForm target={target} />}</AccountGate>
    </Screen>
  );
}

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const { form, isRestored, discardDraft } = useDraftForm(
    `${target.id}/report/${target.commentId ?? 'memorial'}`,
    EMPTY_VALUES,
    zodResolver(schema),
  );
  const selectedReason = useWatch({ control: form.control, name: 'reason' });
  const isReasonMissing = form.formState.isSubmitted && !selectedReason;
  const submission = useSubmit(form, async ({ reason, note }) => {
    if (!reason) return;
    await sendReport(target, { reason, note });
    discardDraft();
    setIsSent(true);
  });

  if (isSent) {
    return (
      <MessageState
        icon="flag"
        title="Thank you for telling us"
        message="Someone at Rosemary will read your report."
      >
        <Button label="Done" onPress={goBack} />
      </MessageState>
    );
  }
  // Under the last option, the error would be off screen on a small phone.
  const footer = (
    <>
      {isReasonMissing && <FieldError message="Choose a reason." />}
      <SubmitButton label="Send report" submission={submission} />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <PageTitle
        overline="In confidence"
        title={target.commentId ? 'Report a tribute' : 'Report a memorial'}
        description="Nobody is told who made the report."
      />
      {isRestored && <DraftNotice onDiscard={discardDraft} />}
      <ChoiceField
        control={form.control}
        name="reason"
        label="What is wrong?"
        options={REASON_OPTIONS}
        isStacked
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Details (optional)"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </FormLayout>
  );
}
