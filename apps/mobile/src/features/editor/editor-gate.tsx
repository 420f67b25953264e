import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { MemorialQueryView } from '../memorials/memorial-query-view';

/** A `MemorialQueryView` that renders `children` only for the owner and editors. */
export function EditorGate({
  children,
  ...queryViewProps
}: ComponentProps<typeof MemorialQueryView>): ReactNode {
  function renderMemorial(memorial: MemorialDetail): ReactNode {
    if (canEditMemorial(memorial)) return children(memorial);
    return (
      <MessageState icon="lock" title="Only the owner and editors can change this memorial">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </MessageState>
    );
  }

  return (
    <AccountGate>
      {() => <MemorialQueryView {...queryViewProps}>{renderMemorial}</MemorialQueryView>}
    </AccountGate>
  );
}
