import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Text } from '../../shared/components/text';
import { LegalLinks } from '../about/legal-links';
import { runAction } from '../requests/run-action';
import { restorePurchases } from './plan-actions';
import { useBillingStatus, type Plan } from './plan-queries';
import { formatOffer } from './plan-text';

const RENEWAL_TERMS =
  'charged to your Apple Account. It renews automatically unless you cancel at least 24 hours before the period ends.';

export function PlanFooter({ plan }: { plan: Plan }): ReactNode {
  const offer = useBillingStatus(plan.productId).data?.offer;
  return (
    <View>
      {offer !== null && (
        <Button
          label="Restore purchases"
          variant="text"
          onPress={() => runAction(restorePurchases)}
        />
      )}
      {offer && (
        <Text variant="caption" color="textSecondary" isCentered>
          {plan.status === 'canceling'
            ? `${formatOffer(offer)} · will not renew`
            : `${formatOffer(offer)}, ${RENEWAL_TERMS}`}
        </Text>
      )}
      <LegalLinks />
    </View>
  );
}
