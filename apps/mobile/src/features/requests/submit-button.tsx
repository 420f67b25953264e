import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../shared/components/button';
import { FieldError } from '../../shared/components/field-error';
import type { Submission } from './use-submit';

type SubmitButtonProps = Omit<ButtonProps, 'onPress'> & { submission: Submission };

export function SubmitButton({ submission, ...props }: SubmitButtonProps): ReactNode {
  return (
    <>
      <FieldError message={submission.formError} />
      <Button {...props} isLoading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
