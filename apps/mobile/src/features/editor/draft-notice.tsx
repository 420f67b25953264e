import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { confirmDiscard } from '../../shared/feedback/use-discard-confirmation';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) onDiscard();
  }
  return (
    <Notice
      tone="primary"
      icon="edit"
      message="We kept what you were writing. It isn’t saved yet."
      action={{ label: 'Discard changes', onPress: handleDiscard }}
    />
  );
}
