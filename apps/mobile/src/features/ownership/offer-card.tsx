import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { runAction } from '../requests/run-action';
import { MemberPickerButton } from './member-picker-button';
import { OwnershipCard } from './ownership-card';
import { cancelOffer, createOffer, type Member, type Ownership } from './ownership-queries';

interface OfferCardProps {
  memorialId: string;
  offer: Ownership['offer'];
}

/** The owner's side of a transfer. */
export function OfferCard({ memorialId, offer }: OfferCardProps): ReactNode {
  async function confirmOffer({ id, displayName }: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Hand it over to ${displayName}?`,
      message:
        'Once they accept, they decide who can see the memorial and whether it stays. You can still add to it, but only they can give it back.',
      confirmLabel: 'Send the offer',
    });
    if (isConfirmed) await createOffer(memorialId, id);
  }

  async function handleCancel(): Promise<void> {
    await cancelOffer(memorialId);
    showToast('The offer is cancelled. The memorial stays with you.');
  }

  if (!offer) {
    return (
      <OwnershipCard
        overline="For today"
        title="Hand it over"
        message="Someone else becomes the owner. The QR code keeps working, and you can still add to the memorial."
      >
        <MemberPickerButton
          label="Choose a new owner"
          variant="secondary"
          memorialId={memorialId}
          sheetTitle="Who should look after it now?"
          onSelect={confirmOffer}
        />
      </OwnershipCard>
    );
  }
  return (
    <OwnershipCard
      overline="Handing over"
      title={`Waiting for ${offer.recipient.displayName}`}
      message={`We emailed your offer on ${formatTimestampDate(offer.createdAt)}. The memorial stays yours until they accept.`}
      memberName={offer.recipient.displayName}
    >
      <Button
        label="Cancel the offer"
        variant="secondary"
        onPress={() => runAction(handleCancel)}
      />
    </OwnershipCard>
  );
}
