import { ApiError } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { showDialog } from '../../shared/feedback/feedback';
import { formatLifeDates, type MemorialDetail } from '../memorials/memorial';
import {
  fetchMemorial,
  getMemorialDetailKey,
  refreshMemorial,
} from '../memorials/memorial-queries';

export type MemorialFields = Schemas['MemorialFields'];
type FieldName = keyof MemorialFields;

/** API fields that the user edits, and chooses between in a conflict, as one value. */
interface FieldGroup {
  label: string;
  names: FieldName[];
  formatValue: (memorial: MemorialDetail) => string;
}

const FIELD_GROUPS: FieldGroup[] = [
  { label: 'name', names: ['fullName'], formatValue: ({ fullName }) => fullName },
  { label: 'biography', names: ['bio'], formatValue: ({ bio }) => bio },
  { label: 'obituary', names: ['obituary'], formatValue: ({ obituary }) => obituary },
  { label: 'visibility', names: ['visibility'], formatValue: ({ visibility }) => visibility },
  {
    label: 'birth date',
    names: ['birthDate', 'birthDatePrecision', 'birthDateApproximate'],
    formatValue: formatLifeDates,
  },
  {
    label: 'date of passing',
    names: ['passingDate', 'passingDatePrecision', 'passingDateApproximate'],
    formatValue: formatLifeDates,
  },
];

function pickFields(source: MemorialFields, names: FieldName[]): MemorialFields {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

/**
 * Saves the `fields` that differ from `baseFields`. When another device has changed one of them,
 * the user chooses a version; without a choice, the conflict is thrown.
 */
export async function saveMemorialFields(
  memorialId: string,
  fields: MemorialFields,
  baseFields: MemorialFields,
): Promise<void> {
  const changedNames = FIELD_GROUPS.flatMap(({ names }) =>
    names.some((name) => fields[name] !== baseFields[name]) ? names : [],
  );
  if (changedNames.length === 0) return;

  try {
    await patchMemorial(memorialId, {
      ...pickFields(fields, changedNames),
      previous: pickFields(baseFields, changedNames),
    });
  } catch (error) {
    const group = findConflictingGroup(error);
    if (!group) throw error;
    const current = await fetchMemorial(memorialId);
    const version = await askWhichVersionToKeep(group, current);
    if (!version) throw error;
    const currentFields = pickFields(current, group.names);
    const chosenFields = version === 'local' ? fields : { ...fields, ...currentFields };
    await saveMemorialFields(memorialId, chosenFields, { ...baseFields, ...currentFields });
  }
}

async function patchMemorial(memorialId: string, body: Schemas['MemorialUpdate']): Promise<void> {
  const params = { path: { memorial_id: memorialId } };
  const saved = await callApi((api) => api.PATCH('/memorials/{memorial_id}', { params, body }));
  queryClient.setQueryData<MemorialDetail>(
    getMemorialDetailKey(memorialId),
    (cached) => cached && { ...cached, ...saved },
  );
  void refreshMemorial(memorialId);
}

function findConflictingGroup(error: unknown): FieldGroup | undefined {
  if (!(error instanceof ApiError) || error.code !== 'edit_conflict') return undefined;
  return FIELD_GROUPS.find(({ names }) => names.some((name) => name in error.fieldErrors));
}

function askWhichVersionToKeep(
  group: FieldGroup,
  current: MemorialDetail,
): Promise<'local' | 'remote' | undefined> {
  const currentValue = group.formatValue(current);
  return showDialog({
    title: `The ${group.label} was changed on another device`,
    message: currentValue ? 'It now reads:' : 'It is now empty.',
    quotation: currentValue || undefined,
    choices: [
      { label: 'Replace it with mine', value: 'local' },
      { label: 'Keep it and discard mine', value: 'remote', variant: 'secondary' },
    ],
    cancelLabel: 'Decide later',
  });
}
