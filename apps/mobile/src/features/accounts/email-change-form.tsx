import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, type User } from '../../infrastructure/session/session-store';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { emailSchema } from '../../shared/validation';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import {
  emailFieldProps,
  nextFieldProps,
  passwordFieldProps,
  passwordSchema,
} from './account-fields';

interface EmailChangeFormProps {
  user: User;
  defaultEmail?: string;
  onCodeSent: () => void;
}

/** Sends a code to a new address. A verified `user` gives their password. `children` is the title. */
export function EmailChangeForm({
  user,
  defaultEmail = '',
  onCodeSent,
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
  const submission = useSubmit(form, async (values) => {
    const body = user.emailVerified ? values : { email: values.email };
    updateCurrentUser(await callApi((api) => api.PATCH('/me', { body })));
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
