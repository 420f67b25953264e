import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceField } from '../../shared/components/choice-field';
import type { BasicsValues } from './basics-values';

const OPTIONS = [
  { value: 'private', label: 'Private', description: 'Only those you invite', icon: 'lock' },
  { value: 'public', label: 'Public', description: 'Anyone can find it', icon: 'globe' },
] as const;

export function VisibilityField({ control }: { control: Control<BasicsValues> }): ReactNode {
  return (
    <ChoiceField control={control} name="visibility" label="Who can see it" options={OPTIONS} />
  );
}
