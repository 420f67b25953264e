import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { useTransfers, type Transfer } from './ownership-queries';

/** Returns `undefined` for a transfer that needs no answer and is reachable from its memorial. */
function describeTransfer(transfer: Transfer): { message: string; label: string } | undefined {
  const { kind, owner, recipient, isIncoming, isOwnerAccountClosed, claimCompletesAt } = transfer;
  const memorial = `memorial for ${transfer.memorial.fullName}`;
  const completionDate = claimCompletesAt && formatTimestampDate(claimCompletesAt);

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
  if (kind === 'claim' && isOwnerAccountClosed) {
    return {
      message: `The ${memorial} comes back online, in your care, on ${completionDate}.`,
      label: 'See your request',
    };
  }
  if (kind === 'nomination' && isOwnerAccountClosed) {
    return {
      message: `${owner.displayName}’s account has been closed. The ${memorial} will be erased unless you take it over.`,
      label: 'Keep the memorial',
    };
  }
  return undefined;
}

export function TransferNotices(): ReactNode {
  const { data: transfers = [] } = useTransfers();
  return transfers.map((transfer) => {
    const description = describeTransfer(transfer);
    const path = `/memorials/${transfer.memorial.id}/ownership`;
    return (
      description && (
        <Notice
          key={`${transfer.kind}:${transfer.memorial.id}`}
          icon="ownership"
          message={description.message}
          action={{ label: description.label, onPress: () => router.navigate(path) }}
        />
      )
    );
  });
}
