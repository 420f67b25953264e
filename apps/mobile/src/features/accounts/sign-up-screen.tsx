import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { emailSchema } from '../../shared/validation';
import { SignUpTerms } from '../about/legal-links';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  displayNameFieldProps,
  displayNameSchema,
  emailFieldProps,
  newPasswordFieldProps,
  newPasswordSchema,
  nextFieldProps,
} from './account-fields';
import { useAuthNavigation } from './auth-navigation';
import { recordVerificationCode } from './verification-code';

const schema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export default function SignUpScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { switchScreen, completeSignIn } = useAuthNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const allowRemoval = useDiscardConfirmation(form);
  const submission = useSubmit(form, async (body) => {
    const response = await callApi((api) => api.POST('/auth/signup', { body }));
    recordVerificationCode(response.user.id);
    allowRemoval();
    await completeSignIn(response);
  });

  function openSignIn(): void {
    allowRemoval();
    switchScreen('/sign-in', { email: form.getValues('email') });
  }

  return (
    <Screen>
      <StackHeader />
      <FormLayout footer={<SubmitButton label="Create account" submission={submission} />}>
        <PageTitle overline="Welcome" title="Create an account" />
        <FormTextField
          control={form.control}
          name="displayName"
          {...displayNameFieldProps}
          {...nextFieldProps}
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          control={form.control}
          name="email"
          {...emailFieldProps}
          {...nextFieldProps}
          hint="We’ll send a code to confirm it."
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          {...newPasswordFieldProps}
          onSubmitEditing={submission.submit}
        />
        <SignUpTerms />
        <Button label="I already have an account" variant="text" onPress={openSignIn} />
      </FormLayout>
    </Screen>
  );
}
