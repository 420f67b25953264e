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
import { SprigDivider } from '../../shared/components/sprig';
import { emailSchema } from '../../shared/validation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  emailFieldProps,
  nextFieldProps,
  passwordFieldProps,
  passwordSchema,
} from './account-fields';
import { offerAccountRestore } from './account-restore';
import { useAuthNavigation } from './auth-navigation';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export default function SignInScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { switchScreen, completeSignIn } = useAuthNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email, password: '' } });
  const submission = useSubmit(form, async (body) => {
    const response = await callApi((api) => api.POST('/auth/login', { body })).catch(
      (error: unknown) => offerAccountRestore(error, body),
    );
    if (response) await completeSignIn(response);
  });

  return (
    <Screen>
      <StackHeader />
      <FormLayout footer={<SubmitButton label="Sign in" submission={submission} />}>
        <PageTitle overline="Welcome back" title="Sign in" />
        <FormTextField
          control={form.control}
          name="email"
          {...emailFieldProps}
          {...nextFieldProps}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          {...passwordFieldProps}
          onSubmitEditing={submission.submit}
        />
        <Button
          label="I forgot my password"
          variant="text"
          onPress={() => switchScreen('/reset-password', { email: form.getValues('email') })}
        />
        <SprigDivider />
        <Button
          label="Create an account"
          variant="secondary"
          onPress={() => switchScreen('/sign-up', { email: form.getValues('email') })}
        />
      </FormLayout>
    </Screen>
  );
}
