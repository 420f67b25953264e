/** What one user keeps on the phone. */
import { Image } from 'expo-image';

import { usePaymentStore } from '../features/checkout/payment-page';
import { clearDrafts, restoreDrafts, useDraftStore } from '../features/editor/draft-store';
import { clearMemorialCache, restoreMemorialCache } from '../features/offline/memorial-cache';
import { hasUnsentEngravingText, useDesignStore } from '../features/shop/design-draft';
import { clearUploads, hasUnsentUploads, useUploadStore } from '../features/uploads/upload-store';
import { queryClient } from '../infrastructure/api/query-client';
import { getServices } from '../infrastructure/services';

export async function restoreUserData(): Promise<void> {
  await usePaymentStore.persist.rehydrate();
  await useUploadStore.persist.rehydrate();
  await restoreDrafts();
  await useDesignStore.persist.rehydrate();
  await restoreMemorialCache();
}

export function hasUnsentUserData(): boolean {
  return (
    Object.keys(useDraftStore.getState().drafts).length > 0 ||
    hasUnsentEngravingText() ||
    hasUnsentUploads()
  );
}

export async function clearUserData(): Promise<void> {
  useDesignStore.setState({ drafts: {} });
  usePaymentStore.setState({ unconfirmedOrderId: null });
  clearUploads();
  await Promise.all([
    clearDrafts(),
    clearMemorialCache(),
    queryClient.resetQueries(),
    getServices().pendingFiles.deleteAllFiles(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
