import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { playSuccessHaptic } from '../../shared/haptics';
import { runAction } from '../requests/run-action';
import { OwnershipCard } from './ownership-card';
import {
  acceptOffer,
  declineOffer,
  startClaim,
  withdrawClaim,
  type Transfer,
} from './ownership-queries';

/** The recipient's side of an offer, a nomination or a claim. */
export function IncomingTransferCard({ transfer }: { transfer: Transfer }): ReactNode {
  if (transfer.kind === 'offer') return <IncomingOfferCard {...transfer} />;
  if (transfer.claimCompletesAt === null) return <NominationCard {...transfer} />;
  return <ClaimCard {...transfer} claimCompletesAt={transfer.claimCompletesAt} />;
}

function IncomingOfferCard({ memorial, owner }: Transfer): ReactNode {
  async function handleAccept(): Promise<void> {
    await acceptOffer(memorial.id);
    playSuccessHaptic();
    showToast('The memorial is now in your care.');
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline the offer?',
      message: `The memorial stays with ${owner.displayName}, and we’ll let them know. You can still visit it.`,
      confirmLabel: 'Decline the offer',
    });
    if (isConfirmed) await declineOffer(memorial.id);
  }

  return (
    <OwnershipCard
      overline="An offer for you"
      title="Will you look after this memorial?"
      message={`${owner.displayName} would like you to be its owner. You’d decide who can see it and which tributes appear. It costs nothing, and its story, photos and QR code stay as they are.`}
      memberName={owner.displayName}
    >
      <Button label="Decline" variant="secondary" onPress={() => runAction(confirmDecline)} />
      <Button label="Accept" onPress={() => runAction(handleAccept)} />
    </OwnershipCard>
  );
}

function NominationCard({ memorial, owner, isOwnerAccountClosed }: Transfer): ReactNode {
  async function confirmClaim(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Ask to take over?',
      message: `We’ll email ${owner.displayName}. Unless they say no, the memorial becomes yours in 30 days.`,
      confirmLabel: 'Send the request',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await startClaim(memorial.id);
  }

  return (
    <OwnershipCard
      overline="Entrusted to you"
      title={isOwnerAccountClosed ? 'You can keep this memorial going' : 'You are the successor'}
      message={
        isOwnerAccountClosed
          ? `${owner.displayName}’s account has been closed, so the memorial is offline. It will soon be erased unless you ask to take it over.`
          : `${owner.displayName} chose you to look after this memorial if one day they can’t. There’s nothing to do until then.`
      }
      memberName={owner.displayName}
    >
      <Button
        label="Ask to take over"
        variant={isOwnerAccountClosed ? 'primary' : 'secondary'}
        onPress={() => runAction(confirmClaim)}
      />
    </OwnershipCard>
  );
}

function ClaimCard({
  memorial,
  owner,
  isOwnerAccountClosed,
  claimCompletesAt,
}: Transfer & { claimCompletesAt: string }): ReactNode {
  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw your request?',
      message: isOwnerAccountClosed
        ? 'Without your request, the memorial will be erased for good, perhaps as soon as today.'
        : 'You stay the successor. If you ask again, the 30 days start again.',
      confirmLabel: 'Withdraw',
      isDestructive: isOwnerAccountClosed,
    });
    if (isConfirmed) await withdrawClaim(memorial.id);
  }

  return (
    <OwnershipCard
      overline="Request sent"
      title={`It becomes yours on ${formatTimestampDate(claimCompletesAt)}`}
      message={
        isOwnerAccountClosed
          ? `It comes back online that day, unless ${owner.displayName} says no. Nothing is erased while you wait.`
          : `${owner.displayName} can say no until then. There’s nothing more for you to do.`
      }
      memberName={owner.displayName}
    >
      <Button
        label="Withdraw my request"
        variant="secondary"
        onPress={() => runAction(confirmWithdrawal)}
      />
    </OwnershipCard>
  );
}
