import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Notice } from '../../shared/components/notice';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { RowsSkeleton, Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { playSuccessHaptic } from '../../shared/haptics';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { restoreMemorial, useDeletedMemorials, type DeletedMemorial } from './deletion-queries';
import { MemorialStatusRow } from './memorial-status-row';

export default function RecentlyDeletedScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Recently deleted" />
      <AccountGate>{() => <DeletedMemorialList />}</AccountGate>
    </Screen>
  );
}

function DeletedMemorialList(): ReactNode {
  const query = useDeletedMemorials();
  const skeleton = (
    <>
      <Skeleton height={16} />
      <Skeleton width="60%" height={16} />
      <RowsSkeleton rowCount={2} hasPortraits />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(memorials) =>
        memorials.length === 0 ? (
          <MessageState
            title="No deleted memorials"
            message="A memorial you delete waits here for 30 days, in case you change your mind."
            onRefresh={query.refetch}
          >
            <Button label="Go back" variant="secondary" onPress={goBack} />
          </MessageState>
        ) : (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
            <Text color="textSecondary">
              A restored memorial comes back just as it was, with the same QR code.
            </Text>
            {memorials.map((memorial) => (
              <DeletedMemorialCard key={memorial.id} memorial={memorial} />
            ))}
          </ScreenScrollView>
        )
      }
    </QueryView>
  );
}

function DeletedMemorialCard({ memorial }: { memorial: DeletedMemorial }): ReactNode {
  async function handleRestore(): Promise<void> {
    await restoreMemorial(memorial.id);
    playSuccessHaptic();
    showToast('The memorial is back', {
      label: 'Open',
      onPress: () => router.navigate(`/memorials/${memorial.id}`),
    });
  }

  return (
    <ListCard>
      <MemorialStatusRow memorial={memorial}>
        <Notice
          icon="clock"
          message={`Will be erased on ${formatTimestampDate(memorial.purgeAt)}`}
        />
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${memorial.fullName}`}
          icon="undo"
          onPress={() => runAction(handleRestore)}
        />
      </MemorialStatusRow>
    </ListCard>
  );
}
