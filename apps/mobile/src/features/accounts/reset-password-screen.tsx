import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { emailSchema } from '../../shared/validation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  codeFieldProps,
  codeSchema,
  emailFieldProps,
  newPasswordFieldProps,
  newPasswordSchema,
  nextFieldProps,
} from './account-fields';
import { offerAccountRestore } from './account-restore';
import { useAuthNavigation } from './auth-navigation';
import { ResendCodeButton } from './resend-code-button';

const requestSchema = z.object({ email: emailSchema });
const confirmationSchema = z.object({ code: codeSchema, password: newPasswordSchema });

function requestResetCode(email: string): Promise<unknown> {
  return callApi((api) => api.POST('/auth/password-reset', { body: { email } }));
}

export default function ResetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const { switchScreen } = useAuthNavigation();
  const user = useCurrentUser();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { email: params.email ?? user?.email ?? '' },
  });
  const submission = useSubmit(form, async ({ email }) => {
    await requestResetCode(email);
    setRecipient(email);
  });

  function goToPreviousStep(): void {
    if (recipient) setRecipient(undefined);
    else if (user) goBack();
    else switchScreen('/sign-in', form.getValues());
  }
  useAndroidBack(true, goToPreviousStep);

  return (
    <Screen>
      <StackHeader onLeadingPress={goToPreviousStep} />
      {recipient ? (
        <NewPasswordForm email={recipient} />
      ) : (
        <FormLayout footer={<SubmitButton label="Send the code" submission={submission} />}>
          <PageTitle
            overline="Your account"
            title="Reset your password"
            description="We’ll email you a code to choose a new one."
          />
          <FormTextField
            control={form.control}
            name="email"
            {...emailFieldProps}
            enterKeyHint="send"
            onSubmitEditing={submission.submit}
          />
        </FormLayout>
      )}
    </Screen>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactNode {
  useAnnouncement('Check your email');
  const { completeSignIn, leaveAuthFlow } = useAuthNavigation();
  const form = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useSubmit(form, async (values) => {
    const body = { email, ...values };
    const response = await callApi((api) =>
      api.POST('/auth/password-reset/confirm', { body }),
    ).catch((error: unknown) => offerAccountRestore(error, { email, password: values.password }));
    if (response) await completeSignIn(response);
    else leaveAuthFlow();
    showToast('Your password has been changed');
  });

  return (
    <FormLayout footer={<SubmitButton label="Save and sign in" submission={submission} />}>
      <PageTitle
        overline="Your account"
        title="Check your email"
        description={
          <>
            If <Text variant="bodyStrong">{email}</Text> has an account, a code is on its way. It
            lasts 15 minutes.
          </>
        }
      />
      <FormTextField
        control={form.control}
        name="code"
        {...codeFieldProps}
        {...nextFieldProps}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...newPasswordFieldProps}
        label="New password"
        onSubmitEditing={submission.submit}
      />
      <ResendCodeButton sendCode={() => requestResetCode(email)} />
    </FormLayout>
  );
}
