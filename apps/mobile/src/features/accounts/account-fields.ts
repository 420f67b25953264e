/** Rules and keyboard settings of the inputs that several account forms share. */
import { textStyles } from '@rosemary/tokens';
import { z } from 'zod';

import type { TextFieldProps } from '../../shared/components/text-field';
import { countCharacters, normalizeDigits } from '../../shared/formatting/text';
import { createTextSchema } from '../../shared/validation';

export const displayNameSchema = createTextSchema(80, 'Enter your name.');
export const passwordSchema = z.string().min(1, 'Enter your password.');
export const newPasswordSchema = createTextSchema(200).refine(
  (password) => countCharacters(password) >= 8,
  'Use at least 8 characters.',
);
export const codeSchema = z
  .string()
  .overwrite((code) => normalizeDigits(code).replace(/\D/g, ''))
  .length(6, 'Enter all 6 digits.');

export const displayNameFieldProps: TextFieldProps = {
  label: 'Your name',
  hint: 'Shown beside the tributes you write.',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const emailFieldProps: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const passwordFieldProps: TextFieldProps = {
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
};

export const newPasswordFieldProps: TextFieldProps = {
  ...passwordFieldProps,
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
};

export const codeFieldProps: TextFieldProps = {
  label: '6-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  style: {
    fontFamily: textStyles.numeric.fontFamily,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
};

export const nextFieldProps = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
