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
  type Member,
  type Transfer,
} from './ownership-queries';

/** The recipient's side of an offer, a nomination or a claim. */
export function IncomingTransferCard({ transfer }: { transfer: Transfer }): ReactNode {
  if (transfer.kind === 'offer') return <IncomingOfferCard {...transfer} />;
  if (transfer.claimCompletesAt === null) return <NominationCard {...transfer} />;
  return <ClaimCard {...transfer} claimCompletesAt={transfer.claimCompletesAt} />;
}

function describePurge(owner: Member, purgeAt: string): string {
  return `${owner.displayName}’s account has been closed, so the memorial is offline. It will be erased on ${formatTimestampDate(purgeAt)}`;
}

function IncomingOfferCard({ memorial, owner, purgeAt }: Transfer): ReactNode {
  async function handleAccept(): Promise<void> {
    await acceptOffer(memorial.id);
    playSuccessHaptic();
    showToast('The memorial is now in your care');
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Decline the offer?',
      message: purgeAt
        ? `${describePurge(owner, purgeAt)}, and any plaques will stop working for good.`
        : `The memorial stays with ${owner.displayName}, and we’ll let them know. You can still visit it.`,
      confirmLabel: 'Decline the offer',
      isDestructive: purgeAt !== null,
    });
    if (isConfirmed) await declineOffer(memorial.id);
  }

  return (
    <OwnershipCard
      overline="An offer for you"
      title="Will you look after this memorial?"
      message={
        purgeAt
          ? `${describePurge(owner, purgeAt)} unless you accept. Accepting costs nothing and brings it back at once.`
          : `${owner.displayName} would like you to be its owner. You’d decide who can see it and which tributes appear. It costs nothing, and its story, photos and QR code stay as they are.`
      }
      memberName={owner.displayName}
    >
      <Button label="Decline" variant="secondary" onPress={() => runAction(confirmDecline)} />
      <Button label="Accept" onPress={() => runAction(handleAccept)} />
    </OwnershipCard>
  );
}

function NominationCard({ memorial, owner, purgeAt }: Transfer): ReactNode {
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
      title={purgeAt ? 'You can keep this memorial going' : 'You are the successor'}
      message={
        purgeAt
          ? `${describePurge(owner, purgeAt)} unless you ask to take it over.`
          : `${owner.displayName} chose you to look after this memorial if one day they can’t. There’s nothing to do until then.`
      }
      memberName={owner.displayName}
    >
      <Button
        label="Ask to take over"
        variant={purgeAt ? 'primary' : 'secondary'}
        onPress={() => runAction(confirmClaim)}
      />
    </OwnershipCard>
  );
}

function describeWithdrawal(purgeAt: string | null): string {
  if (!purgeAt) return 'You stay the successor. If you ask again, the 30 days start again.';
  const purgeDay =
    Date.parse(purgeAt) > Date.now() ? `on ${formatTimestampDate(purgeAt)}` : 'today';
  return `Without your request, the memorial will be erased for good ${purgeDay}.`;
}

function ClaimCard({
  memorial,
  owner,
  purgeAt,
  claimCompletesAt,
}: Transfer & { claimCompletesAt: string }): ReactNode {
  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw your request?',
      message: describeWithdrawal(purgeAt),
      confirmLabel: 'Withdraw',
      isDestructive: purgeAt !== null,
    });
    if (isConfirmed) await withdrawClaim(memorial.id);
  }

  return (
    <OwnershipCard
      overline="Request sent"
      title={`It becomes yours on ${formatTimestampDate(claimCompletesAt)}`}
      message={
        purgeAt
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
