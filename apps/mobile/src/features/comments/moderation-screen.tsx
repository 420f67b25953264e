import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { TabStrip } from '../../shared/components/tab-strip';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { BlockedAuthors } from './blocked-authors';
import { usePendingCommentCount, type QueueStatus } from './comment-queries';
import { ModerationQueue } from './moderation-queue';
import { QueueSkeleton } from './queue-skeleton';

export default function ModerationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Moderation" />
      <AccountGate>
        {() => (
          <MemorialQueryView memorialId={id} skeleton={<QueueSkeleton />}>
            {(memorial) =>
              canEditMemorial(memorial) ? (
                <ModerationTabs memorial={memorial} />
              ) : (
                <MessageState icon="lock" title="Only the owner and editors can review tributes">
                  <Button label="Go back" variant="secondary" onPress={goBack} />
                </MessageState>
              )
            }
          </MemorialQueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

function ModerationTabs({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const [selectedKey, setSelectedKey] = useState<QueueStatus | 'blocked'>('pending');
  const pendingCount = usePendingCommentCount(memorial.id);
  const tabs = [
    {
      key: 'pending',
      label: pendingCount ? `Waiting (${pendingCount.toLocaleString()})` : 'Waiting',
    },
    { key: 'rejected', label: 'Rejected' },
    { key: 'blocked', label: 'Blocked' },
  ] as const;
  return (
    <>
      <TabStrip tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />
      {selectedKey === 'blocked' ? (
        <BlockedAuthors memorialId={memorial.id} />
      ) : (
        <ModerationQueue key={selectedKey} memorial={memorial} status={selectedKey} />
      )}
    </>
  );
}
