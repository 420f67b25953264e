import { zodResolver } from '@hookform/resolvers/zod';
import { textStyles } from '@rosemary/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { FieldSkeleton, TitleSkeleton } from '../../shared/components/skeleton';
import { playSuccessHaptic } from '../../shared/haptics';
import { goBack } from '../../shared/navigation';
import { createTextSchema } from '../../shared/validation';
import { DraftNotice } from '../editor/draft-notice';
import { useDraftForm } from '../editor/use-draft-form';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { refreshMemorial, useMemorial } from '../memorials/memorial-queries';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import type { Comment } from './comment-queries';
import { createComment } from './create-comment';
import { RatingField } from './rating-field';

const MAX_COMMENT_LENGTH = 2000;

const schema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH, 'Write a few words first.'),
  rating: z.number().nullable(),
});
const EMPTY_VALUES: z.infer<typeof schema> = { text: '', rating: null };

function getSubmitLabel(user: User | null): string {
  if (!user) return 'Sign in to send';
  return user.emailVerified ? 'Send tribute' : 'Confirm your email to send';
}

function describePublication(memorial: MemorialDetail, user: User | null): string {
  if (!user) return 'Write first, and sign in afterwards. Your words will be kept.';
  const timing = canEditMemorial(memorial) ? 'straight away' : 'once the family approves it';
  return `It will appear under the name ${user.displayName} ${timing}.`;
}

export default function ComposerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title={useMemorial(id).data?.fullName} leadingIcon="close" />
      <Composer key={id} memorialId={id} />
    </Screen>
  );
}

/** Holds the form outside `MemorialQueryView`, whose children unmount when the account changes. */
function Composer({ memorialId }: { memorialId: string }): ReactNode {
  const user = useCurrentUser();
  const [createdComment, setCreatedComment] = useState<Comment>();
  const { form, isRestored, discardDraft, createOnce } = useDraftForm(
    `${memorialId}/comment`,
    EMPTY_VALUES,
    zodResolver(schema),
  );
  const submission = useSubmit(form, async (body) => {
    if (!user?.emailVerified) return router.navigate(user ? '/verify-email' : '/sign-in');
    setCreatedComment(await createComment(memorialId, body, createOnce));
    discardDraft();
    playSuccessHaptic();
    await refreshMemorial(memorialId);
  });
  if (createdComment) return <Confirmation isPending={createdComment.status !== 'approved'} />;

  const skeleton = (
    <>
      <TitleSkeleton />
      <FieldSkeleton height={160} />
      <FieldSkeleton />
    </>
  );
  return (
    <MemorialQueryView memorialId={memorialId} skeleton={skeleton}>
      {(memorial) => (
        <FormLayout footer={<SubmitButton label={getSubmitLabel(user)} submission={submission} />}>
          <PageTitle overline="In loving memory" title="Leave a tribute" />
          {isRestored && <DraftNotice onDiscard={discardDraft} />}
          <FormTextField
            control={form.control}
            name="text"
            label="Your tribute"
            placeholder="A memory, or a few words of thanks."
            hint={describePublication(memorial, user)}
            characterLimit={MAX_COMMENT_LENGTH}
            multiline
            scrollEnabled={false}
            style={styles.text}
          />
          <Controller
            control={form.control}
            name="rating"
            render={({ field }) => <RatingField rating={field.value} onChange={field.onChange} />}
          />
        </FormLayout>
      )}
    </MemorialQueryView>
  );
}

function Confirmation({ isPending }: { isPending: boolean }): ReactNode {
  return (
    <MessageState
      title={isPending ? 'Awaiting approval' : 'Your tribute is published'}
      message={
        isPending
          ? 'Thank you for your words. The family reads each tribute before it appears.'
          : 'Everyone who can see this memorial can read it now.'
      }
    >
      <Button label="Done" onPress={goBack} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  text: { ...textStyles.reading, minHeight: 160 },
});
