import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { runAction } from '../requests/run-action';
import { cancelPlan, managePlan } from './plan-actions';
import { PlanHero } from './plan-hero';
import type { Plan } from './plan-queries';
import { formatPeriodEnd } from './plan-text';

/** The card of a plan whose status is `active` or `canceling`. */
export function SubscriptionCard({ plan }: { plan: Plan }): ReactNode {
  const willRenew = plan.status === 'active';
  const message = willRenew
    ? `Renews on ${formatPeriodEnd(plan)}. It covers every memorial you own.`
    : `Active until ${formatPeriodEnd(plan)}. Everything you have added stays, even after that.`;
  return (
    <PlanHero overline={willRenew ? 'Active' : 'Cancelled'} message={message}>
      <ButtonRow>
        <Button label="Manage" variant="hero" onPress={() => runAction(managePlan)} />
        {willRenew && (
          <Button
            label="Cancel"
            variant="heroOutline"
            onPress={() => runAction(() => cancelPlan(plan))}
          />
        )}
      </ButtonRow>
    </PlanHero>
  );
}
