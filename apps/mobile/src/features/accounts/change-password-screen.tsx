import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { showToast } from '../../shared/feedback/feedback';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { playSuccessHaptic } from '../../shared/haptics';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  newPasswordFieldProps,
  newPasswordSchema,
  nextFieldProps,
  passwordFieldProps,
  passwordSchema,
} from './account-fields';
import { AccountGate } from './account-gate';
import { useAuthNavigation } from './auth-navigation';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <AccountGate allowsUnverified>{() => <PasswordChangeForm />}</AccountGate>
    </Screen>
  );
}

function PasswordChangeForm(): ReactNode {
  const { switchScreen, leaveAuthFlow } = useAuthNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowRemoval = useDiscardConfirmation(form);
  const submission = useSubmit(form, async (body) => {
    await callApi((api) => api.POST('/me/password', { body }));
    allowRemoval();
    playSuccessHaptic();
    showToast('Your password has been changed');
    leaveAuthFlow();
  });

  function openPasswordReset(): void {
    allowRemoval();
    switchScreen('/reset-password');
  }

  return (
    <FormLayout footer={<SubmitButton label="Change password" submission={submission} />}>
      <PageTitle
        overline="Your account"
        title="Change your password"
        description="You’ll stay signed in on this phone, and be signed out everywhere else."
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...passwordFieldProps}
        {...nextFieldProps}
        label="Current password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...newPasswordFieldProps}
        label="New password"
        onSubmitEditing={submission.submit}
      />
      <Button label="I forgot my password" variant="text" onPress={openPasswordReset} />
    </FormLayout>
  );
}
