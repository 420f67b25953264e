import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { User } from '../../infrastructure/session/session-store';
import { ListRow } from '../../shared/components/list-row';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { hasPlus } from './plan-queries';

function describePlan({ plusStatus, plusPeriodEnd }: User): string {
  if (plusStatus === 'canceling' && plusPeriodEnd) {
    return `Plus until ${formatTimestampDate(plusPeriodEnd)}`;
  }
  return hasPlus(plusStatus) ? 'Rosemary Plus' : 'Free';
}

export function PlanRow({ user }: { user: User }): ReactNode {
  return (
    <ListRow
      label="Plan"
      detail={describePlan(user)}
      icon="plus"
      onPress={() => router.navigate('/plan')}
    />
  );
}
