import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, useCurrentUser } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { playSuccessHaptic } from '../../shared/haptics';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { goBack } from '../../shared/navigation';
import { emailSchema } from '../../shared/validation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { codeFieldProps, codeSchema, emailFieldProps } from './account-fields';
import { AccountRequiredState } from './account-gate';
import { useAuthNavigation } from './auth-navigation';
import { ResendCodeButton } from './resend-code-button';

const codeFormSchema = z.object({ code: codeSchema });
const emailFormSchema = z.object({ email: emailSchema });

export default function VerifyEmailScreen(): ReactNode {
  const user = useCurrentUser();
  const [isCorrectingEmail, setIsCorrectingEmail] = useState(false);
  const showCodeForm = (): void => setIsCorrectingEmail(false);
  useAndroidBack(isCorrectingEmail, showCodeForm);
  const email = user?.pendingEmail ?? user?.email;

  return (
    <Screen>
      <StackHeader onLeadingPress={isCorrectingEmail ? showCodeForm : goBack} />
      {email === undefined && <AccountRequiredState />}
      {email !== undefined &&
        (isCorrectingEmail ? (
          <EmailCorrectionForm email={email} onSaved={showCodeForm} />
        ) : (
          <CodeForm email={email} onCorrectEmail={() => setIsCorrectingEmail(true)} />
        ))}
    </Screen>
  );
}

function CodeForm(props: { email: string; onCorrectEmail: () => void }): ReactNode {
  const { leaveAuthFlow } = useAuthNavigation();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const submission = useSubmit(form, async (body) => {
    updateCurrentUser(await callApi((api) => api.POST('/auth/verify', { body })));
    playSuccessHaptic();
    leaveAuthFlow();
  });

  return (
    <FormLayout footer={<SubmitButton label="Confirm" submission={submission} />}>
      <PageTitle
        overline="One more step"
        title="Check your email"
        description={`We sent a code to ${props.email}. It lasts 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        {...codeFieldProps}
        onSubmitEditing={submission.submit}
      />
      <ResendCodeButton sendCode={() => callApi((api) => api.POST('/auth/resend-code'))} />
      <Button label="That’s not my address" variant="text" onPress={props.onCorrectEmail} />
    </FormLayout>
  );
}

function EmailCorrectionForm({
  email,
  onSaved,
}: {
  email: string;
  onSaved: () => void;
}): ReactNode {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email } });
  const submission = useSubmit(form, async (body) => {
    updateCurrentUser(await callApi((api) => api.PATCH('/me', { body })));
    onSaved();
  });

  return (
    <FormLayout footer={<SubmitButton label="Send the code" submission={submission} />}>
      <PageTitle overline="One more step" title="Correct your email" />
      <FormTextField
        control={form.control}
        name="email"
        {...emailFieldProps}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </FormLayout>
  );
}
