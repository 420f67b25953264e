import { createNetworkError } from '../src/infrastructure/api/api-error';
import type {
  Billing,
  BillingStatus,
  PurchaseReference,
  PurchaseResult,
} from '../src/infrastructure/billing';
import { getServices } from '../src/infrastructure/services';
import { useSessionStore } from '../src/infrastructure/session/session-store';
import { showActionSheet, showDialog } from '../src/shared/feedback/feedback';
import type { StorePurchase } from './fake-server/store';

const MODES = ['approving', 'pending', 'declined', 'unavailable', 'unreachable', 'slow'] as const;
const OFFER = { displayPrice: '$4.99', periodUnit: 'month', periodCount: 1 } as const;
const SLOW_RESPONSE_DELAY_MS = 3000;

type Mode = (typeof MODES)[number];

async function callStore<ResponseBody>(
  method: string,
  suffix: string,
  body?: object,
): Promise<ResponseBody> {
  const services = getServices();
  const request = new Request(`${services.appOrigin}/dev/store/purchases${suffix}`, {
    method,
    ...(body && { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } }),
  });
  const response = await services.fetch(request).catch(() => Promise.reject(createNetworkError()));
  if (!response.ok) throw new Error(`${method} ${request.url} returned ${response.status}.`);
  return response.json();
}

/** Each user has a store account of their own. */
function getAccountToken(): string | undefined {
  return useSessionStore.getState().user?.id;
}

async function findLatestPurchase(): Promise<StorePurchase | undefined> {
  const accountToken = getAccountToken();
  if (!accountToken) return undefined;
  return (await callStore<StorePurchase[]>('GET', `?accountToken=${accountToken}`))[0];
}

function createReference(transactionId: string): PurchaseReference {
  return { store: 'app_store', transactionId };
}

/** Buys from the stand-in store of the dev server or of the in-memory server. */
export class FakeBilling implements Billing {
  private mode: Mode = 'approving';
  private readonly unfinishedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  setMode(mode: Mode): void {
    this.mode = mode;
    this.notifyListeners();
  }

  chooseMode(): void {
    showActionSheet({
      title: `Test store: ${this.mode}`,
      actions: MODES.map((mode) => ({ label: mode, onPress: () => this.setMode(mode) })),
    });
  }

  /** Changes the subscription from outside the app, which also approves a pending purchase. */
  async setSubscriptionState(state: StorePurchase['state']): Promise<void> {
    const { transactionId } =
      (await findLatestPurchase()) ??
      (await callStore<StorePurchase>('POST', '', { accountToken: getAccountToken() }));
    await callStore('PATCH', `/${transactionId}`, { state });
    this.unfinishedIds.add(transactionId);
    this.notifyListeners();
  }

  async getStatus(): Promise<BillingStatus> {
    await this.delayResponse();
    if (this.mode === 'unreachable') throw new Error('FakeBilling is in mode "unreachable".');
    if (this.mode === 'unavailable') {
      return { offer: null, canPurchase: false, subscriptionStatus: 'none' };
    }
    const subscriptionStatus = (await findLatestPurchase())?.state ?? 'none';
    return { offer: OFFER, canPurchase: true, subscriptionStatus };
  }

  async purchase(_productId: string, accountToken: string): Promise<PurchaseResult> {
    await this.delayResponse();
    if (this.mode !== 'approving' && this.mode !== 'slow') return { outcome: this.mode };
    const { transactionId } = await callStore<StorePurchase>('POST', '', { accountToken });
    this.unfinishedIds.add(transactionId);
    return { outcome: 'purchased', purchase: createReference(transactionId) };
  }

  async manage(): Promise<void> {
    const state = await showDialog({
      title: 'Test store',
      message: 'This stands in for the store’s subscription page.',
      choices: [
        { label: 'Make active', value: 'active' },
        { label: 'Stop renewing', value: 'canceling', variant: 'secondary' },
        { label: 'Expire now', value: 'expired', variant: 'danger' },
      ],
      cancelLabel: 'Close',
    });
    if (state) await this.setSubscriptionState(state);
  }

  /** As in the App Store, cancelling creates no transaction and notifies no listener. */
  async cancel(): Promise<void> {
    const purchase = await findLatestPurchase();
    await this.delayResponse();
    if (purchase?.state !== 'active') return;
    await callStore('PATCH', `/${purchase.transactionId}`, { state: 'canceling' });
  }

  async restorePurchases(): Promise<PurchaseReference[]> {
    await this.delayResponse();
    const purchase = await findLatestPurchase();
    if (!purchase || purchase.state === 'expired') return [];
    return [createReference(purchase.transactionId)];
  }

  async listUnfinishedPurchases(): Promise<PurchaseReference[]> {
    return [...this.unfinishedIds].map(createReference);
  }

  async finishPurchase({ transactionId }: PurchaseReference): Promise<void> {
    this.unfinishedIds.delete(transactionId);
  }

  watchPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private async delayResponse(): Promise<void> {
    if (this.mode !== 'slow') return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }
}
