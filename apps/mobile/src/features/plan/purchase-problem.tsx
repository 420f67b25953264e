/** Why Plus cannot be bought, or why a purchase failed. */
import type { ReactNode } from 'react';

import type { BillingStatus } from '../../infrastructure/billing';
import { Notice } from '../../shared/components/notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { runAction } from '../requests/run-action';
import { restorePurchases } from './plan-actions';
import { hasPlus, type Plan } from './plan-queries';

const MESSAGE_BY_PROBLEM = {
  declined: 'The payment didn’t go through. Check your payment method with Apple, and try again.',
  unreachable: 'We can’t reach the App Store. Check your connection, and try again.',
  unavailable:
    'Plus can’t be bought on this phone. If you subscribe on an iPhone with this Rosemary account, it works here too.',
  restricted: 'Purchases are turned off on this phone. You can allow them in Screen Time.',
  notForSale: 'Plus isn’t on sale yet. Your free allowance is yours to use.',
  alreadySubscribed: 'This phone’s Apple Account already pays for Plus.',
};

type Problem = keyof typeof MESSAGE_BY_PROBLEM;

/** Returns why a purchase cannot start, if it cannot. */
export function findBlockingProblem(
  plan: Plan,
  { data: status, isError }: { data: BillingStatus | undefined; isError: boolean },
): Problem | undefined {
  if (!plan.canVerifyPurchases) return 'notForSale';
  if (isError) return 'unreachable';
  if (!status) return undefined;
  if (!status.offer) return 'unavailable';
  if (!status.canPurchase) return 'restricted';
  return hasPlus(status.subscriptionStatus) ? 'alreadySubscribed' : undefined;
}

interface ProblemNoticeProps {
  problem: Problem;
  /** Absent while the Upgrade button is the way to retry. */
  onRetry: (() => Promise<unknown>) | undefined;
}

export function ProblemNotice({ problem, onRetry }: ProblemNoticeProps): ReactNode {
  const message = MESSAGE_BY_PROBLEM[problem];
  useAnnouncement(message);
  switch (problem) {
    case 'declined':
      return <Notice message={message} tone="danger" icon="card" />;
    case 'unreachable':
      return (
        <Notice
          message={message}
          icon="offline"
          action={onRetry && { label: 'Retry', onPress: onRetry }}
        />
      );
    case 'alreadySubscribed':
      return (
        <Notice
          message={message}
          action={{ label: 'Restore it', onPress: () => runAction(restorePurchases) }}
        />
      );
    default:
      return <Notice message={message} />;
  }
}
