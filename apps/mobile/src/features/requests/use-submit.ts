import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../infrastructure/api/api-error';
import { describeError, describeErrorCode } from '../../infrastructure/api/error-messages';
import { reportUnexpectedError } from '../../infrastructure/crash-reports';
import { showToast } from '../../shared/feedback/feedback';
import { usePendingAction } from '../../shared/hooks/use-pending-action';
import { CancellationError } from './cancellation-error';

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. Show it beside the submit button. */
  formError: string | undefined;
}

/** Validates `form`, runs `saveValues` once at a time, and puts the server's errors on fields. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
): Submission {
  const navigation = useNavigation();
  const [formError, setFormError] = useState<string>();

  function showError(error: unknown): void {
    if (error instanceof CancellationError) return;
    reportUnexpectedError(error);
    // The user can leave the screen while a slow request is running.
    if (!navigation.isFocused()) showToast(`That didn’t go through. ${describeError(error)}`);
    const { fieldErrors = {}, details } = error instanceof ApiError ? error : {};
    const entries = Object.entries(fieldErrors).filter(([name]) => name in form.getValues());
    if (entries.length === 0) setFormError(describeError(error));
    for (const [name, code] of entries) {
      const message = describeErrorCode(code, details);
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
  }

  const [submit, isSubmitting] = usePendingAction(() => {
    setFormError(undefined);
    return form.handleSubmit(saveValues)().catch(showError);
  });
  return { submit, isSubmitting, formError };
}
