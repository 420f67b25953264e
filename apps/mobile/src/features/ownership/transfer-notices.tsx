import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { useTransfers, type Transfer } from './ownership-queries';

/** Returns `undefined` for a transfer that needs no answer and is reachable from its memorial. */
function describeTransfer(transfer: Transfer): { message: string; label: string } | undefined {
  const { kind, owner, recipient, isIncoming, purgeAt, claimCompletesAt } = transfer;
  const memorial = `memorial for ${transfer.memorial.fullName}`;
  const completionDate = claimCompletesAt && formatTimestampDate(claimCompletesAt);

  if (kind !== 'claim' && purgeAt) {
    return {
      message: `${owner.displayName}’s account has been closed. The ${memorial} will be erased on ${formatTimestampDate(purgeAt)} unless you take it over.`,
      label: 'Keep the memorial',
    };
  }
  if (kind === 'offer' && isIncoming) {
    return {
      message: `${owner.displayName} would like you to look after the ${memorial}.`,
      label: 'See the offer',
    };
  }
  if (kind === 'claim' && !isIncoming) {
    return {
      message: `${recipient.displayName} has asked to take over the ${memorial}. It passes to them on ${completionDate} unless you say no.`,
      label: 'See the request',
    };
  }
  if (kind === 'claim' && purgeAt) {
    return {
      message: `The ${memorial} comes back online, in your care, on ${completionDate}.`,
      label: 'See your request',
    };
  }
  return undefined;
}

export function TransferNotices(): ReactNode {
  const { data: transfers = [] } = useTransfers();
  // A memorial can have both an offer and a succession, but gets one notice.
  const descriptionByMemorialId = new Map(
    transfers.flatMap((transfer) => {
      const description = describeTransfer(transfer);
      return description ? [[transfer.memorial.id, description] as const] : [];
    }),
  );
  return [...descriptionByMemorialId].map(([id, { message, label }]) => (
    <Notice
      key={id}
      icon="ownership"
      message={message}
      action={{ label, onPress: () => router.navigate(`/memorials/${id}/ownership`) }}
    />
  ));
}
