import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useIdempotencyKey } from '../../infrastructure/api/use-idempotency-key';
import { Button } from '../../shared/components/button';
import { ChoiceField } from '../../shared/components/choice-field';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { ListCardSegment } from '../../shared/components/list-card-segment';
import { MessageState } from '../../shared/components/message-state';
import { Notice } from '../../shared/components/notice';
import { Screen } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { FieldSkeleton, RowsSkeleton, TitleSkeleton } from '../../shared/components/skeleton';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { goBack } from '../../shared/navigation';
import { emailSchema } from '../../shared/validation';
import { emailFieldProps } from '../accounts/account-fields';
import { AccountGate } from '../accounts/account-gate';
import type { MemorialDetail } from '../memorials/memorial';
import { useMemorial } from '../memorials/memorial-queries';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { useSentInvites } from './invite-queries';
import { OPTION_BY_ROLE } from './invite-roles';
import { sendInvite } from './sender-actions';
import { SentInviteRow } from './sent-invite-row';

const schema = z.object({ email: emailSchema, role: z.enum(['viewer', 'editor']) });
const DEFAULT_VALUES: z.infer<typeof schema> = { email: '', role: 'viewer' };

export default function InvitesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title={useMemorial(id).data?.fullName} />
      <AccountGate>
        {() => (
          <MemorialQueryView memorialId={id} skeleton={<InvitesSkeleton />}>
            {(memorial) =>
              memorial.role === 'owner' ? (
                <SentInvites memorial={memorial} />
              ) : (
                <MessageState icon="lock" title="Only the owner can invite people">
                  <Button label="Go back" variant="secondary" onPress={goBack} />
                </MessageState>
              )
            }
          </MemorialQueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

function InvitesSkeleton(): ReactNode {
  return (
    <>
      <TitleSkeleton />
      <FieldSkeleton />
      <FieldSkeleton height={136} />
      <RowsSkeleton rowCount={2} />
    </>
  );
}

function SentInvites({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const query = useSentInvites(memorial.id);
  const getIdempotencyHeader = useIdempotencyKey();
  const [sentCount, setSentCount] = useState(0);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: DEFAULT_VALUES });
  useDiscardConfirmation(form);
  const submission = useSubmit(form, async (body) => {
    // `sentCount` gives a new key to a second invite to the same address, after a revocation.
    await sendInvite(memorial.id, body, getIdempotencyHeader({ ...body, sentCount }));
    setSentCount(sentCount + 1);
    form.reset();
    Keyboard.dismiss();
  });

  return (
    <QueryView query={query} skeleton={<InvitesSkeleton />}>
      {(invites) => (
        <FormLayout
          footer={<SubmitButton label="Send invitation" icon="mail" submission={submission} />}
          list={{
            data: invites,
            renderItem: ({ item, index }) => (
              <ListCardSegment index={index} rowCount={invites.length}>
                <SentInviteRow invite={item} memorial={memorial} />
              </ListCardSegment>
            ),
          }}
          onRefresh={query.refetch}
        >
          <PageTitle overline="Invites" title="Family and friends" />
          <FormTextField
            control={form.control}
            name="email"
            {...emailFieldProps}
            label="Their email"
            // Autofill would offer the owner's own address.
            autoComplete="off"
            enterKeyHint="done"
          />
          <ChoiceField
            control={form.control}
            name="role"
            label="What they can do"
            options={Object.values(OPTION_BY_ROLE)}
            isStacked
          />
          <SectionTitle title="Invited" />
          {invites.length === 0 && (
            <Notice
              tone="neutral"
              icon="people"
              message="Nobody yet. Each person you invite gets an email with their own link."
            />
          )}
        </FormLayout>
      )}
    </QueryView>
  );
}
