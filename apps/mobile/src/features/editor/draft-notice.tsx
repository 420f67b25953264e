import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { confirmAction } from '../../shared/feedback/feedback';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactNode {
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered here and haven’t saved will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }
  return (
    <Notice
      tone="primary"
      icon="edit"
      message="We kept what you were writing. It isn’t saved yet."
      action={{ label: 'Discard changes', onPress: () => void confirmDiscard() }}
    />
  );
}
