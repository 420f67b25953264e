import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, type User } from '../../infrastructure/session/session-store';
import { ListCard } from '../../shared/components/card';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { StackHeader } from '../../shared/components/headers';
import { ListRow } from '../../shared/components/list-row';
import { Screen } from '../../shared/components/screen';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { goBack } from '../../shared/navigation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { displayNameFieldProps, displayNameSchema } from './account-fields';
import { AccountGate } from './account-gate';
import { PendingEmailCard } from './pending-email-card';
import { ProfileCard } from './profile-card';

const schema = z.object({ displayName: displayNameSchema });

export default function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Profile" />
      <AccountGate allowsUnverified>{(user) => <ProfileForm user={user} />}</AccountGate>
    </Screen>
  );
}

function ProfileForm({ user }: { user: User }): ReactNode {
  const { displayName, email, pendingEmail } = user;
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } });
  const allowRemoval = useDiscardConfirmation(form);
  const submission = useSubmit(form, async (body) => {
    updateCurrentUser(await callApi((api) => api.PATCH('/me', { body })));
    allowRemoval();
    if (navigation.isFocused()) goBack();
  });
  const variant = form.formState.isDirty ? 'primary' : 'secondary';
  return (
    <FormLayout footer={<SubmitButton label="Save" variant={variant} submission={submission} />}>
      {pendingEmail === null ? <ProfileCard user={user} /> : <PendingEmailCard user={user} />}
      <FormTextField
        control={form.control}
        name="displayName"
        {...displayNameFieldProps}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <ListCard>
        <ListRow
          label="Change email"
          detail={email}
          icon="mail"
          onPress={() => router.navigate('/account/email')}
        />
        <ListRow
          label="Change password"
          icon="lock"
          onPress={() => router.navigate('/account/password')}
        />
      </ListCard>
    </FormLayout>
  );
}
