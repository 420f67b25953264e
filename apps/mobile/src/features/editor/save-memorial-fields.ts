import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { formatLifeDates, type MemorialDetail } from '../memorials/memorial';
import {
  fetchMemorial,
  getMemorialDetailKey,
  refreshMemorial,
} from '../memorials/memorial-queries';
import { saveChangedFields, type FieldGroup } from './save-changed-fields';

type MemorialFields = Schemas['MemorialFields'];

const FIELD_GROUPS: FieldGroup<MemorialFields, MemorialDetail>[] = [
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

export function saveMemorialFields(
  memorialId: string,
  fields: MemorialFields,
  baseFields: MemorialFields,
): Promise<void> {
  return saveChangedFields(
    {
      groups: FIELD_GROUPS,
      patchResource: (body) => patchMemorial(memorialId, body),
      fetchResource: () => reloadMemorial(memorialId),
    },
    fields,
    baseFields,
  );
}

/** Updates the cache too, because choosing the other device's version sends no further request. */
async function reloadMemorial(memorialId: string): Promise<MemorialDetail> {
  const memorial = await fetchMemorial(memorialId);
  queryClient.setQueryData(getMemorialDetailKey(memorialId), memorial);
  return memorial;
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
