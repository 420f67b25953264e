import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { diffValues, getDraft, setDraft } from './draft-store';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The saved values that the edit started from. */
  baseValues: Values;
  /** Whether the form opened with unsaved changes from earlier. */
  isRestored: boolean;
  discardDraft: () => void;
  /** Records that the server now has `values`. Text typed during the request stays a draft. */
  markSaved: (values: Partial<Values>) => void;
}

/** A form whose unsaved changes are kept on the phone under `draftKey`. */
export function useDraftForm<Values extends FieldValues>(
  draftKey: string,
  savedValues: Values,
  resolver: Resolver<Values>,
): DraftForm<Values> {
  const [restoredDraft, setRestoredDraft] = useState(() => getDraft<Values>(draftKey));
  const [baseValues, setBaseValues] = useState({ ...savedValues, ...restoredDraft?.previous });
  const form = useForm({
    resolver,
    defaultValues: { ...savedValues, ...restoredDraft?.changes } as DefaultValues<Values>,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(draftKey, diffValues(values, baseValues)),
      }),
    [subscribe, draftKey, baseValues],
  );

  function markSaved(values: Partial<Values>): void {
    const newBaseValues = { ...baseValues, ...values };
    setBaseValues(newBaseValues);
    setRestoredDraft(undefined);
    setDraft(draftKey, diffValues(form.getValues(), newBaseValues));
  }

  function discardDraft(): void {
    form.reset(savedValues);
    markSaved(savedValues);
  }

  return { form, baseValues, isRestored: restoredDraft !== undefined, discardDraft, markSaved };
}
