import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { runAction } from '../requests/run-action';
import { MemberPickerButton } from './member-picker-button';
import { OwnershipCard } from './ownership-card';
import {
  declineClaim,
  nominateSuccessor,
  removeSuccessor,
  type Member,
  type Ownership,
} from './ownership-queries';

interface SuccessionCardProps {
  memorialId: string;
  succession: Ownership['succession'];
}

/** The owner's side of a succession. */
export function SuccessionCard({ memorialId, succession }: SuccessionCardProps): ReactNode {
  async function confirmNomination({ id, displayName }: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Name ${displayName} as your successor?`,
      message:
        'We’ll email them to say so. The memorial stays yours, and you can change your mind.',
      confirmLabel: 'Name as successor',
    });
    if (isConfirmed) await nominateSuccessor(memorialId, id);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove your successor?',
      message: 'Nobody will be able to take over this memorial until you name someone else.',
      confirmLabel: 'Remove successor',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeSuccessor(memorialId);
    showToast('This memorial no longer has a successor');
  }

  async function handleDecline(): Promise<void> {
    await declineClaim(memorialId);
    showToast('The memorial stays with you. We’ll let them know.');
  }

  const pickerProps = {
    memorialId,
    sheetTitle: 'Who should look after it one day?',
    onSelect: confirmNomination,
  };
  if (!succession) {
    return (
      <OwnershipCard
        overline="For the future"
        title="Name a successor"
        message="Choose someone to look after this memorial if one day you can’t. Nothing changes until then."
      >
        <MemberPickerButton label="Choose a successor" {...pickerProps} />
      </OwnershipCard>
    );
  }

  const successorName = succession.successor.displayName;
  if (succession.claimCompletesAt) {
    return (
      <OwnershipCard
        overline="A request for you"
        title={`${successorName} has asked to take over`}
        message={`If you agree, there’s nothing to do. The memorial passes to them on ${formatTimestampDate(succession.claimCompletesAt)}, and you can still add to it.`}
        memberName={successorName}
      >
        <Button label="No, I’ll keep it" onPress={() => runAction(handleDecline)} />
      </OwnershipCard>
    );
  }
  return (
    <OwnershipCard
      overline="Your successor"
      title={successorName}
      message="When the time comes, they can ask to take over. We’ll email you first, and you’ll have 30 days to say no."
      memberName={successorName}
    >
      <MemberPickerButton label="Change" variant="secondary" {...pickerProps} />
      <Button label="Remove" variant="secondary" onPress={() => runAction(confirmRemoval)} />
    </OwnershipCard>
  );
}
