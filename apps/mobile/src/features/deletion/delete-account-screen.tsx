import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Notice } from '../../shared/components/notice';
import { Screen } from '../../shared/components/screen';
import { RowsSkeleton, TitleSkeleton } from '../../shared/components/skeleton';
import { formatCount } from '../../shared/formatting/text';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { passwordFieldProps, passwordSchema } from '../accounts/account-fields';
import { AccountGate } from '../accounts/account-gate';
import { useTransfers } from '../ownership/ownership-queries';
import { QueryView } from '../requests/query-view';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { AccountDeletionReview } from './account-deletion-review';
import { closeAccount } from './close-account';
import { useAccountDeletionPreview, type AccountDeletionPreview } from './deletion-queries';

const schema = z.object({ password: passwordSchema });

export default function DeleteAccountScreen(): ReactNode {
  const [isReviewed, setIsReviewed] = useState(false);
  const showReview = (): void => setIsReviewed(false);
  useAndroidBack(isReviewed, showReview);
  return (
    <Screen>
      <StackHeader title="Delete account" onLeadingPress={isReviewed ? showReview : goBack} />
      <AccountGate allowsUnverified>
        {() => <DeletionSteps isReviewed={isReviewed} onContinue={() => setIsReviewed(true)} />}
      </AccountGate>
    </Screen>
  );
}

function DeletionSteps(props: { isReviewed: boolean; onContinue: () => void }): ReactNode {
  const query = useAccountDeletionPreview();
  const skeleton = (
    <>
      <TitleSkeleton />
      <RowsSkeleton rowCount={2} />
      <RowsSkeleton rowCount={1} hasPortraits />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(preview) =>
        props.isReviewed ? (
          <ConfirmationForm {...preview} />
        ) : (
          <AccountDeletionReview memorials={preview.memorials} onContinue={props.onContinue} />
        )
      }
    </QueryView>
  );
}

function ConfirmationForm({ memorials, plusStatus }: AccountDeletionPreview): ReactNode {
  useAnnouncement('Step 2 of 2');
  const isPlusRenewing = plusStatus === 'active';
  const { data: transfers = [] } = useTransfers();
  const pendingOffers = transfers.filter(({ kind, isIncoming }) => kind === 'offer' && !isIncoming);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submission = useSubmit(form, ({ password }) => closeAccount(password, isPlusRenewing));
  const consequence =
    memorials.length > 0
      ? `This deletes your account and ${formatCount(memorials.length, 'memorial')}.`
      : 'This deletes your account.';

  return (
    <FormLayout
      footer={<SubmitButton label="Delete my account" variant="danger" submission={submission} />}
    >
      <PageTitle
        overline="Step 2 of 2"
        title="Confirm it’s you"
        description={`${consequence} Unsent drafts and uploads on this phone are removed too.`}
      />
      {pendingOffers.map(({ memorial, recipient }) => (
        <Notice
          key={memorial.id}
          tone="danger"
          icon="clock"
          message={`${recipient.displayName} hasn’t accepted the memorial for ${memorial.fullName} yet. Wait until they have, or it goes offline with your account.`}
        />
      ))}
      {isPlusRenewing && (
        <Notice
          icon="plus"
          message="Only you can stop Plus from renewing. We’ll open Apple’s subscription page next, so that you can cancel it."
        />
      )}
      {/* The return key does not submit, so only the labelled button deletes the account. */}
      <FormTextField
        control={form.control}
        name="password"
        {...passwordFieldProps}
        enterKeyHint="done"
      />
      <Button
        label="I forgot my password"
        variant="text"
        onPress={() => router.navigate('/reset-password')}
      />
    </FormLayout>
  );
}
