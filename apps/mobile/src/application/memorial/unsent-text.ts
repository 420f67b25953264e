/** Decides whether signing out would delete text that could still be saved. */
import { useDraftStore } from '../../features/editor/draft-store';
import { fetchMediaItem } from '../../features/media/media-queries';
import { isAccessRefusal } from '../../features/memorials/memorial-errors';
import { fetchMemorial } from '../../features/memorials/memorial-queries';
import { useDesignStore } from '../../features/shop/design-draft';
import { fetchEvent } from '../../features/timeline/timeline-queries';
import { hasErrorCode } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';

const LOOKUP_TIMEOUT_MS = 2000;
const ADDRESS_KEY_PREFIX = 'address:';

/** Returns false only if the server answers that the resource is unavailable. */
function isResourceAvailable(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => !isAccessRefusal(error) && !hasErrorCode(error, 'not_found'),
  );
}

async function isAddressAvailable(addressId: string): Promise<boolean> {
  return callApi((api) => api.GET('/addresses')).then(
    ({ items }) => items.some(({ id }) => id === addressId),
    () => true,
  );
}

/** `draftKey` is `address:<id>` or `<memorial id>/<form>/<item id>`. Each id can be `new`. */
async function canSaveDraft(draftKey: string): Promise<boolean> {
  if (draftKey.startsWith(ADDRESS_KEY_PREFIX)) {
    const addressId = draftKey.slice(ADDRESS_KEY_PREFIX.length);
    return addressId === 'new' || isAddressAvailable(addressId);
  }
  const [memorialId = 'new', formName, itemId = 'new'] = draftKey.split('/');
  if (memorialId === 'new') return true;
  if (formName === 'media') return isResourceAvailable(fetchMediaItem(itemId));
  if (formName === 'timeline' && itemId !== 'new') {
    return isResourceAvailable(fetchEvent(memorialId, itemId));
  }
  return isResourceAvailable(fetchMemorial(memorialId));
}

async function hasSavableDraft(): Promise<boolean> {
  const formChecks = Object.keys(useDraftStore.getState().drafts).map(canSaveDraft);
  const engravingChecks = Object.values(useDesignStore.getState().drafts).map(async (draft) => {
    if (!draft?.engravingText) return false;
    return !draft.memorialId || isResourceAvailable(fetchMemorial(draft.memorialId));
  });
  return (await Promise.all([...formChecks, ...engravingChecks])).includes(true);
}

/**
 * Ignores the drafts of deleted resources. They stay stored, because a memorial can be restored.
 * Without an answer within `LOOKUP_TIMEOUT_MS`, a draft counts as unsent.
 */
export function hasUnsentText(): Promise<boolean> {
  const timeout = new Promise<boolean>((resolve) => {
    setTimeout(() => resolve(true), LOOKUP_TIMEOUT_MS);
  });
  return Promise.race([hasSavableDraft(), timeout]);
}
