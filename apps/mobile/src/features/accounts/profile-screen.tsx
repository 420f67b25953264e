import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser } from '../../infrastructure/session/session-store';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { goBack } from '../../shared/navigation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { displayNameFieldProps, displayNameSchema } from './account-fields';
import { AccountGate } from './account-gate';

const schema = z.object({ displayName: displayNameSchema });

export default function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Profile" />
      <AccountGate allowsUnverified>
        {(user) => <ProfileForm displayName={user.displayName} />}
      </AccountGate>
    </Screen>
  );
}

function ProfileForm({ displayName }: { displayName: string }): ReactNode {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName } });
  const submission = useSubmit(form, async (body) => {
    updateCurrentUser(await callApi((api) => api.PATCH('/me', { body })));
    goBack();
  });
  return (
    <FormLayout footer={<SubmitButton label="Save" submission={submission} />}>
      <FormTextField
        control={form.control}
        name="displayName"
        {...displayNameFieldProps}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormLayout>
  );
}
