import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useCreateOnce, type CreateOnce } from '../../infrastructure/api/use-create-once';
import {
  diffValues,
  getDraft,
  isEqualValue,
  rebaseDraft,
  setDraft,
  setDraftIdempotencyKey,
  useDraftStore,
} from './draft-store';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The saved values that the edit started from. */
  baseValues: Values;
  /** Whether the form opened with changes from earlier that are still unsaved. */
  isRestored: boolean;
  discardDraft: () => void;
  /** Records that the server now has `values`. Text typed during the request stays a draft. */
  markSaved: (values: Partial<Values>) => void;
  /** For a form that creates a resource. The `Idempotency-Key` is stored with the draft. */
  createOnce: CreateOnce;
}

/**
 * A form whose unsaved changes are kept on the phone under `draftKey`. Its unedited fields follow
 * `savedValues`, which can come from an outdated cache at first.
 */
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
  const { createOnce, getPendingKey, clearPendingKey } = useCreateOnce(
    restoredDraft?.idempotencyKey,
    (key) => setDraftIdempotencyKey(draftKey, key),
  );

  // This can run after an unmount, when a newer form owns the draft, so it must not read `form`.
  function updateBaseValues(values: object): void {
    setBaseValues((currentValues) => ({ ...currentValues, ...values }));
    rebaseDraft(draftKey, values);
  }

  function markSaved(values: Partial<Values>): void {
    updateBaseValues(values);
    setRestoredDraft(undefined);
  }

  function discardDraft(): void {
    form.reset(savedValues);
    setDraft(draftKey, undefined);
    clearPendingKey();
    markSaved(savedValues);
  }

  const storeDraft = useEffectEvent((values: Values) =>
    setDraft(draftKey, { ...diffValues(values, baseValues), idempotencyKey: getPendingKey() }),
  );
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  // An edited field keeps its base value, so that saving it reports the conflict.
  const applySavedValues = useEffectEvent(() => {
    const { changes } = diffValues(savedValues, baseValues);
    for (const name of Object.keys(changes) as FieldPath<Values>[]) {
      const value = form.getValues(name);
      if (isEqualValue(value, baseValues[name]) || isEqualValue(value, savedValues[name])) {
        form.setValue(name, savedValues[name]);
        updateBaseValues({ [name]: savedValues[name] });
      }
    }
  });
  const savedJson = JSON.stringify(savedValues);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- baseValues must change together with react-hook-form's external store
  useEffect(() => applySavedValues(), [savedJson]);

  // The form can stay mounted under the sign-in screen while another user signs in.
  const resetForm = useEffectEvent(discardDraft);
  useEffect(
    () =>
      useDraftStore.subscribe((state, previousState) => {
        if (state.clearCount !== previousState.clearCount) resetForm();
      }),
    [],
  );

  const isRestored = !isEqualValue({ ...savedValues, ...restoredDraft?.changes }, savedValues);
  return { form, baseValues, isRestored, discardDraft, markSaved, createOnce };
}
