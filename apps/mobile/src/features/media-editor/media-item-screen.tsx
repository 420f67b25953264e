import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { filterSection } from '../media/media-item';
import { useEditableItems } from '../media/media-queries';
import { QueryView } from '../requests/query-view';
import { MediaItemForm } from './media-item-form';
import { PREVIEW_HEIGHT } from './media-preview';

export default function MediaItemScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Caption and place" leadingIcon="close" />
      <AccountGate>{() => <MediaItemLoader />}</AccountGate>
    </Screen>
  );
}

function MediaItemLoader(): ReactNode {
  const { id, mediaId } = useLocalSearchParams<{ id: string; mediaId: string }>();
  const skeleton = (
    <>
      <Skeleton height={PREVIEW_HEIGHT} />
      <Skeleton height={110} />
    </>
  );
  return (
    <QueryView query={useEditableItems(id)} skeleton={skeleton}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === mediaId);
        if (item) return <MediaItemForm item={item} section={filterSection(items, item.kind)} />;
        return (
          <MessageState icon="library" title="This is no longer in the gallery">
            <Button label="Go back" variant="secondary" onPress={goBack} />
          </MessageState>
        );
      }}
    </QueryView>
  );
}
