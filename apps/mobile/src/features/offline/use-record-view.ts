import { useEffect } from 'react';

import { storeMemorial } from './memorial-cache';

/** Puts a memorial first in Recently viewed. `memorialId` is undefined until it has loaded. */
export function useRecordView(memorialId: string | undefined): void {
  useEffect(() => {
    if (memorialId) storeMemorial(memorialId, Date.now());
  }, [memorialId]);
}
