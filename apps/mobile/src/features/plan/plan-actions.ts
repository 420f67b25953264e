import { getServices } from '../../infrastructure/services';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import { hasPlus, refreshPlan, type Plan } from './plan-queries';
import { formatPeriodEnd } from './plan-text';
import { submitPurchase, submitUnfinishedPurchases } from './purchases';

export function announcePlus(): void {
  playSuccessHaptic();
  showToast('Plus is now active');
}

export async function managePlan(): Promise<void> {
  await getServices().billing.manage();
  await refreshPlan();
}

export async function cancelPlan(plan: Plan): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Cancel Plus?',
    message: `You keep Plus until ${formatPeriodEnd(plan)}, and everything you have added stays after that. You’ll confirm this with Apple next.`,
    confirmLabel: 'Cancel Plus',
    cancelLabel: 'Keep Plus',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await getServices().billing.cancel();
  await refreshPlan();
}

export async function restorePurchases(): Promise<void> {
  const purchases = await getServices().billing.restorePurchases();
  const plans = await Promise.all(purchases.map(submitPurchase));
  if (plans.some(({ status }) => hasPlus(status))) announcePlus();
  else showToast('We found no Plus subscription on this phone’s Apple Account');
}

export async function checkPendingPurchase(): Promise<void> {
  await submitUnfinishedPurchases();
  if (hasPlus((await refreshPlan()).status)) announcePlus();
  else showToast('Still waiting. You don’t need to keep this open.');
}
