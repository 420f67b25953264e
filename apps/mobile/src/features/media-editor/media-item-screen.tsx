import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { FieldSkeleton, Skeleton } from '../../shared/components/skeleton';
import { AccountGate } from '../accounts/account-gate';
import { DeletedItemState } from '../media/deleted-item-state';
import { filterSection } from '../media/media-item';
import { useEditableItems } from '../media/media-queries';
import { QueryView } from '../requests/query-view';
import { MediaItemForm } from './media-item-form';
import { PREVIEW_HEIGHT } from './media-preview';

export default function MediaItemScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Edit details" leadingIcon="close" />
      <AccountGate>{() => <MediaItemLoader />}</AccountGate>
    </Screen>
  );
}

function MediaItemLoader(): ReactNode {
  const { id, mediaId } = useLocalSearchParams<{ id: string; mediaId: string }>();
  const skeleton = (
    <>
      <Skeleton height={PREVIEW_HEIGHT} />
      <FieldSkeleton height={84} />
    </>
  );
  return (
    <QueryView query={useEditableItems(id)} skeleton={skeleton}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === mediaId);
        if (!item) return <DeletedItemState />;
        return <MediaItemForm item={item} section={filterSection(items, item.kind)} />;
      }}
    </QueryView>
  );
}
