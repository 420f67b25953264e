import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { InfoRow } from '../../shared/components/info-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { AccountGate } from '../accounts/account-gate';
import { BannerScreenSkeleton, MemorialBanner } from '../memorials/memorial-banner';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { ExportRow, TransferRow } from './deletion-alternatives';
import {
  deleteMemorial,
  restoreMemorial,
  useMemorialDeletionPreview,
  type MemorialDeletionPreview,
} from './deletion-queries';
import { PlaqueWarning } from './plaque-warning';

export default function DeleteMemorialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Delete memorial" />
      <AccountGate>{() => <MemorialDeletionReview memorialId={id} />}</AccountGate>
    </Screen>
  );
}

async function confirmDeletion({ id, fullName }: MemorialDeletionPreview): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete the memorial for ${fullName}?`,
    message: 'It goes offline now, and is erased for good in 30 days.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteMemorial(id);
  router.dismissTo('/');
  showToast('Moved to Recently deleted, in Account', {
    label: 'Undo',
    onPress: () => runAction(() => restoreMemorial(id)),
  });
}

function MemorialDeletionReview({ memorialId }: { memorialId: string }): ReactNode {
  const query = useMemorialDeletionPreview(memorialId);
  return (
    <QueryView query={query} skeleton={<BannerScreenSkeleton />}>
      {(memorial) => (
        <>
          <ScreenScrollView>
            <MemorialBanner memorial={memorial} />
            <PlaqueWarning plaqueCount={memorial.plaqueCount} />
            <ListCard>
              <InfoRow
                icon="hide"
                label="It goes offline at once"
                detail="Its link and QR code stop working."
              />
              <InfoRow
                icon="undo"
                label="You can restore it for 30 days"
                detail="After that, its story, photos, recordings and tributes are erased for good."
              />
            </ListCard>
            <SectionTitle title="Before you decide" />
            <ListCard>
              <ExportRow memorialId={memorialId} />
              <TransferRow memorialId={memorialId} />
            </ListCard>
          </ScreenScrollView>
          <ScreenFooter>
            <Button
              label="Delete this memorial"
              icon="delete"
              variant="danger"
              onPress={() => runAction(() => confirmDeletion(memorial))}
            />
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}
