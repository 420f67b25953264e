import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, type User } from '../../infrastructure/session/session-store';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { emailSchema } from '../../shared/validation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  emailFieldProps,
  nextFieldProps,
  passwordFieldProps,
  passwordSchema,
} from './account-fields';
import { recordVerificationCode } from './verification-code';

interface EmailChangeFormProps {
  user: User;
  defaultEmail?: string;
  onCodeSent: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

/** Sends a code to a new address. A verified `user` gives their password. `children` is the title. */
export function EmailChangeForm({
  user,
  defaultEmail = '',
  onCodeSent,
  onDirtyChange,
  children,
}: PropsWithChildren<EmailChangeFormProps>): ReactNode {
  const schema = z.object({
    email: emailSchema.refine(
      (email) => !user.emailVerified || email.toLowerCase() !== user.email,
      'This is already your email address.',
    ),
    currentPassword: user.emailVerified ? passwordSchema : z.string(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: defaultEmail, currentPassword: '' },
  });
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const allowRemoval = useDiscardConfirmation(form);
  const submission = useSubmit(form, async (values) => {
    const body = user.emailVerified ? values : { email: values.email };
    updateCurrentUser(await callApi((api) => api.PATCH('/me', { body })));
    recordVerificationCode(user.id);
    allowRemoval();
    onCodeSent();
  });
  const returnKeyProps = user.emailVerified
    ? { ...nextFieldProps, onSubmitEditing: () => form.setFocus('currentPassword') }
    : { enterKeyHint: 'send' as const, onSubmitEditing: submission.submit };

  return (
    <FormLayout footer={<SubmitButton label="Send the code" submission={submission} />}>
      {children}
      <FormTextField
        control={form.control}
        name="email"
        {...emailFieldProps}
        {...returnKeyProps}
        label={user.emailVerified ? 'New email' : 'Email'}
        autoFocus
      />
      {user.emailVerified && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          {...passwordFieldProps}
          hint="The one you use for Rosemary."
          onSubmitEditing={submission.submit}
        />
      )}
    </FormLayout>
  );
}
