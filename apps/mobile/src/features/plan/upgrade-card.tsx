import { useState, type ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';
import { runAction } from '../requests/run-action';
import { announcePlus, checkPendingPurchase } from './plan-actions';
import { PlanHero } from './plan-hero';
import { useBillingStatus, type Plan } from './plan-queries';
import { formatOffer, formatPeriodEnd } from './plan-text';
import { findBlockingProblem, ProblemNotice } from './purchase-problem';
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
