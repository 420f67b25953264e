import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { confirmAction } from './feedback';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered here and haven’t saved will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep them',
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes while `form`, which keeps no draft, is dirty. Returns a function
 * that ends the protection, to call before the screen closes itself.
 */
export function useDiscardConfirmation<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): () => void {
  const { isDirty, isSubmitting } = form.formState;
  const [isRemovalAllowed, setIsRemovalAllowed] = useState(false);

  async function confirmRemoval(removeScreen: () => void): Promise<void> {
    if (!(await confirmDiscard())) return;
    setIsRemovalAllowed(true);
    removeScreen();
  }

  const disablePrevention = usePreventRemove(
    isDirty && !isSubmitting && !isRemovalAllowed,
    ({ repeat }) => void confirmRemoval(repeat),
  );

  return function allowRemoval() {
    setIsRemovalAllowed(true);
    disablePrevention();
  };
}
