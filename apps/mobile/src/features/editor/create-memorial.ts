import { callApi } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';
import type { CreateOnce } from '../../infrastructure/api/use-create-once';
import { confirmReuse } from './confirm-reuse';
import { saveMemorialFields } from './save-memorial-fields';

/** Returns the id of the one memorial that holds `body`, also after a lost response. */
export async function createMemorial(
  body: Schemas['MemorialCreate'],
  createOnce: CreateOnce,
): Promise<string> {
  const { id } = await createOnce({
    postResource: (header) =>
      callApi((api) => api.POST('/memorials', { params: { header }, body })),
    async reuseResource(memorial, isRestored) {
      if (isRestored && !(await confirmReuse('memorial', memorial.fullName, body.fullName))) {
        return false;
      }
      await saveMemorialFields(memorial.id, body, memorial);
      return true;
    },
  });
  return id;
}
