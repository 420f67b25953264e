import { ApiError } from '../../infrastructure/api/api-error';
import { showDialog } from '../../shared/feedback/feedback';

/** API fields that the user edits, and chooses between in a conflict, as one value. */
export interface FieldGroup<Fields, Resource> {
  label: string;
  names: (keyof Fields)[];
  formatValue: (resource: Resource) => string;
}

export interface EditTarget<Fields, Resource> {
  groups: FieldGroup<Fields, Resource>[];
  patchResource: (body: Partial<Fields> & { previous: Partial<Fields> }) => Promise<void>;
  fetchResource: () => Promise<Resource>;
}

function pickFields<Fields>(source: Fields, names: (keyof Fields)[]): Partial<Fields> {
  return Object.fromEntries(names.map((name) => [name, source[name]])) as Partial<Fields>;
}

/**
 * Saves the `fields` that differ from `baseFields`. When another device has changed one of them,
 * the user chooses a version; without a choice, the conflict is thrown.
 */
export async function saveChangedFields<Fields, Resource extends Fields>(
  target: EditTarget<Fields, Resource>,
  fields: Fields,
  baseFields: Fields,
): Promise<void> {
  const changedNames = target.groups.flatMap(({ names }) =>
    names.some((name) => fields[name] !== baseFields[name]) ? names : [],
  );
  if (changedNames.length === 0) return;

  try {
    await target.patchResource({
      ...pickFields(fields, changedNames),
      previous: pickFields(baseFields, changedNames),
    });
  } catch (error) {
    const group = target.groups.find(({ names }) => names.some((name) => isConflict(error, name)));
    if (!group) throw error;
    const current = await target.fetchResource();
    const version = await promptConflictResolution(group.label, group.formatValue(current));
    if (!version) throw error;
    const currentFields = pickFields<Fields>(current, group.names);
    const chosenFields = version === 'local' ? fields : { ...fields, ...currentFields };
    await saveChangedFields(target, chosenFields, { ...baseFields, ...currentFields });
  }
}

function isConflict(error: unknown, fieldName: PropertyKey): boolean {
  return (
    error instanceof ApiError && error.code === 'edit_conflict' && fieldName in error.fieldErrors
  );
}

function promptConflictResolution(
  label: string,
  currentValue: string,
): Promise<'local' | 'remote' | undefined> {
  return showDialog({
    title: `The ${label} was changed on another device`,
    message: currentValue ? 'It now reads:' : 'It is now empty.',
    quotation: currentValue || undefined,
    choices: [
      { label: 'Replace it with mine', value: 'local' },
      { label: 'Keep it and discard mine', value: 'remote', variant: 'secondary' },
    ],
    cancelLabel: 'Decide later',
  });
}
