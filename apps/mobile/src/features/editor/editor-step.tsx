/** What the editor passes to each of its steps, and the buttons that end a step. */
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { FieldError } from '../../shared/components/field-error';
import type { MemorialDetail } from '../memorials/memorial';
import { useSubmit } from '../requests/use-submit';

/** Where a step leads: the Memorial view, or the next step. */
export type StepDestination = 'memorial' | 'nextStep';

export interface EditorStepProps<Memorial = MemorialDetail> {
  memorial: Memorial;
  /** The step's number and title, to put at the top of its scrolling content. */
  heading: ReactNode;
  /** Undefined on the last step. */
  nextLabel: string | undefined;
  leaveStep: (destination: StepDestination, memorialId: string) => void;
}

interface StepButtonsProps {
  nextLabel: string | undefined;
  pendingDestination?: StepDestination;
  formError?: string;
  onPress: (destination: StepDestination) => void;
}

export function StepButtons({
  nextLabel,
  pendingDestination,
  formError,
  onPress,
}: StepButtonsProps): ReactNode {
  return (
    <>
      <FieldError message={formError} />
      <ButtonRow>
        <Button
          label="Save"
          variant={nextLabel ? 'secondary' : 'primary'}
          isLoading={pendingDestination === 'memorial'}
          onPress={() => onPress('memorial')}
        />
        {nextLabel !== undefined && (
          <Button
            label={nextLabel}
            isLoading={pendingDestination === 'nextStep'}
            onPress={() => onPress('nextStep')}
          />
        )}
      </ButtonRow>
    </>
  );
}

/** Returns the `StepButtons` props of a step that is a form. */
export function useStepSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values, destination: StepDestination) => Promise<void>,
): Omit<StepButtonsProps, 'nextLabel'> {
  // The submission reads the ref, because it starts before the state has changed.
  const latestDestination = useRef<StepDestination>('memorial');
  const [destination, setDestination] = useState<StepDestination>();
  const { submit, isSubmitting, formError } = useSubmit(form, (values) =>
    saveValues(values, latestDestination.current),
  );
  return {
    formError,
    pendingDestination: isSubmitting ? destination : undefined,
    onPress: (pressedDestination) => {
      latestDestination.current = pressedDestination;
      setDestination(pressedDestination);
      submit();
    },
  };
}
