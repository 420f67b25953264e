import { useState, type ReactNode } from 'react';

import type { BillingStatus } from '../../infrastructure/billing';
import { Button } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { runAction } from '../requests/run-action';
import { announcePlus, checkPendingPurchase, restorePurchases } from './plan-actions';
import { PlanHero } from './plan-hero';
import { hasPlus, useBillingStatus, type Plan } from './plan-queries';
import { formatOffer, formatPeriodEnd } from './plan-text';
import { purchasePlus, type PurchaseOutcome } from './purchases';

const WAITING_TEXT = {
  pending: {
    overline: 'Waiting for approval',
    message:
      'Your bank or family organiser needs to approve the payment. Plus starts when they do.',
  },
  unconfirmed: {
    overline: 'Almost there',
    message: 'Your payment went through. Plus starts as soon as we can confirm it with Apple.',
  },
};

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
function findBlockingProblem(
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

/** The card of a plan whose status is `none` or `expired`. */
export function UpgradeCard({ plan, userId }: { plan: Plan; userId: string }): ReactNode {
  const billingQuery = useBillingStatus(plan.productId);
  const [outcome, setOutcome] = useState<Exclude<PurchaseOutcome, 'purchased' | 'cancelled'>>();

  async function upgradePlan(): Promise<void> {
    setOutcome(undefined);
    const newOutcome = await purchasePlus(plan.productId, userId);
    if (newOutcome === 'purchased') announcePlus();
    else if (newOutcome !== 'cancelled') setOutcome(newOutcome);
  }

  if (outcome === 'pending' || outcome === 'unconfirmed') {
    return (
      <PlanHero {...WAITING_TEXT[outcome]}>
        <Button
          label="Check again"
          variant="hero"
          onPress={() => runAction(checkPendingPurchase)}
        />
      </PlanHero>
    );
  }

  const offer = billingQuery.data?.offer;
  const blockingProblem = findBlockingProblem(plan, billingQuery);
  const problem = blockingProblem ?? outcome;
  const hasEnded = plan.status === 'expired';
  const message = hasEnded
    ? `Ended on ${formatPeriodEnd(plan)}. Everything you added is still here.`
    : 'More room for photos, videos and voices, in every memorial you own.';
  return (
    <>
      <PlanHero overline={hasEnded ? 'Ended' : 'You’re on the free plan'} message={message}>
        {offer && (
          <Text variant="heading" color="heroAccent">
            {formatOffer(offer)}
          </Text>
        )}
        {!blockingProblem && (
          <Button
            label="Upgrade"
            variant="hero"
            isLoading={billingQuery.isPending}
            onPress={() => runAction(upgradePlan)}
          />
        )}
      </PlanHero>
      {problem && (
        <ProblemNotice problem={problem} onRetry={blockingProblem && billingQuery.refetch} />
      )}
    </>
  );
}

interface ProblemNoticeProps {
  problem: Problem;
  /** Absent while the Upgrade button is the way to retry. */
  onRetry: (() => Promise<unknown>) | undefined;
}

function ProblemNotice({ problem, onRetry }: ProblemNoticeProps): ReactNode {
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
