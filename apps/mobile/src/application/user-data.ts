/** What one user keeps on the phone. */
import { Image } from 'expo-image';

import { useVerificationCodeStore } from '../features/accounts/verification-code';
import { usePaymentStore } from '../features/checkout/payment-page';
import { clearDrafts, restoreDrafts } from '../features/editor/draft-store';
import { clearMemorialCache, restoreMemorialCache } from '../features/offline/memorial-cache';
import { useDesignStore } from '../features/shop/design-draft';
import { clearUploads, hasUnsentUploads, useUploadStore } from '../features/uploads/upload-store';
import { queryClient } from '../infrastructure/api/query-client';
import { getServices } from '../infrastructure/services';
import { hasUnsentText } from './memorial/unsent-text';

export async function restoreUserData(): Promise<void> {
  await useVerificationCodeStore.persist.rehydrate();
  await usePaymentStore.persist.rehydrate();
  await useUploadStore.persist.rehydrate();
  await restoreDrafts();
  await useDesignStore.persist.rehydrate();
  await restoreMemorialCache();
}

export async function hasUnsentUserData(): Promise<boolean> {
  return hasUnsentUploads() || hasUnsentText();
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
