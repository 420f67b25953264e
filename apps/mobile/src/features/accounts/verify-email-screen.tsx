import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { confirmDiscard } from '../../shared/feedback/use-discard-confirmation';
import { playSuccessHaptic } from '../../shared/haptics';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { goBack } from '../../shared/navigation';
import { ErrorNotice } from '../requests/error-notice';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { codeFieldProps, codeSchema } from './account-fields';
import { AccountGate } from './account-gate';
import { useAuthNavigation } from './auth-navigation';
import { EmailChangeForm } from './email-change-form';
import { ResendCodeButton } from './resend-code-button';
import { sendVerificationCode, useCodeRenewal } from './verification-code';

const codeFormSchema = z.object({ code: codeSchema });

function getCodeRecipient(user: User): string {
  return user.pendingEmail ?? user.email;
}

export default function VerifyEmailScreen(): ReactNode {
  const [isCorrectingEmail, setIsCorrectingEmail] = useState(false);
  const [isCorrectionDirty, setIsCorrectionDirty] = useState(false);
  const showCodeForm = (): void => setIsCorrectingEmail(false);

  async function cancelCorrection(): Promise<void> {
    if (!isCorrectionDirty || (await confirmDiscard())) showCodeForm();
  }
  useAndroidBack(isCorrectingEmail, () => void cancelCorrection());

  return (
    <Screen>
      <StackHeader onLeadingPress={isCorrectingEmail ? () => void cancelCorrection() : goBack} />
      <AccountGate allowsUnverified>
        {(user) => {
          if (user.emailVerified && user.pendingEmail === null) {
            return <VerifiedState email={user.email} />;
          }
          return isCorrectingEmail ? (
            <EmailChangeForm
              user={user}
              defaultEmail={getCodeRecipient(user)}
              onCodeSent={showCodeForm}
              onDirtyChange={setIsCorrectionDirty}
            >
              <PageTitle overline="One more step" title="Correct your email" />
            </EmailChangeForm>
          ) : (
            <CodeForm user={user} onCorrectEmail={() => setIsCorrectingEmail(true)} />
          );
        }}
      </AccountGate>
    </Screen>
  );
}

/** The address can be verified on another device while this screen is open. */
function VerifiedState({ email }: { email: string }): ReactNode {
  const { leaveAuthFlow } = useAuthNavigation();
  return (
    <MessageState icon="check" title="Your email is confirmed" message={email}>
      <Button label="Done" onPress={leaveAuthFlow} />
    </MessageState>
  );
}

function CodeForm(props: { user: User; onCorrectEmail: () => void }): ReactNode {
  const { leaveAuthFlow } = useAuthNavigation();
  const renewal = useCodeRenewal(props.user.id);
  const recipient = <Text variant="bodyStrong">{getCodeRecipient(props.user)}</Text>;
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const submission = useSubmit(form, async (body) => {
    updateCurrentUser(await callApi((api) => api.POST('/auth/verify', { body })));
    playSuccessHaptic();
    if (props.user.emailVerified && props.user.pendingEmail)
      showToast('Your email address has been changed');
    leaveAuthFlow();
  });

  return (
    <FormLayout footer={<SubmitButton label="Confirm" submission={submission} />}>
      <PageTitle
        overline="One more step"
        title="Check your email"
        description={
          renewal.error ? (
            <>We couldn’t send a new code to {recipient}.</>
          ) : (
            <>We sent a code to {recipient}. It lasts 15 minutes.</>
          )
        }
      />
      <FormTextField
        control={form.control}
        name="code"
        {...codeFieldProps}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      {renewal.error ? (
        <ErrorNotice error={renewal.error} onRetry={renewal.refetch} />
      ) : (
        <ResendCodeButton sendCode={() => sendVerificationCode(props.user.id)} />
      )}
      <Button label="That’s not my address" variant="text" onPress={props.onCorrectEmail} />
    </FormLayout>
  );
}
