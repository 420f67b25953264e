import { Hono } from 'hono';

import type { Schemas } from '../../src/infrastructure/api/types';
import {
  addDays,
  createId,
  createTimestamp,
  Refusal,
  requireUser,
  type Handlers,
} from './handlers';

type User = Schemas['UserResponse'];

export interface StorePurchase {
  transactionId: string;
  accountToken: string;
  state: Exclude<Schemas['PlusStatus'], 'none'>;
  periodEnd: string;
}

const BILLING_PERIOD_DAY_COUNT = 30;

function calculatePeriodEnd(state: StorePurchase['state']): string {
  return addDays(createTimestamp(), state === 'expired' ? 0 : BILLING_PERIOD_DAY_COUNT);
}

function buildPlan(user: User): Schemas['PlanResponse'] {
  return {
    status: user.plusStatus,
    periodEnd: user.plusPeriodEnd,
    productId: 'app.rosemary.memorials.plus',
    canVerifyPurchases: true,
  };
}

/** The store that `FakeBilling` buys from, and the plan routes that read it. */
export class FakeStore {
  readonly purchases: StorePurchase[] = [];

  createPurchase(accountToken: string, fields: Partial<StorePurchase> = {}): StorePurchase {
    const purchase: StorePurchase = {
      transactionId: createId(),
      accountToken,
      state: 'active',
      periodEnd: calculatePeriodEnd('active'),
      ...fields,
    };
    this.purchases.unshift(purchase);
    return purchase;
  }

  /** Copies the state of the latest purchase of `user` to their account. */
  refreshPlan(user: User): Schemas['PlanResponse'] {
    const [purchase] = this.listPurchases(user.id);
    if (purchase) {
      user.plusStatus = purchase.state;
      user.plusPeriodEnd = purchase.periodEnd;
    }
    return buildPlan(user);
  }

  private listPurchases(accountToken: string | undefined): StorePurchase[] {
    return this.purchases.filter((purchase) => purchase.accountToken === accountToken);
  }

  private findPurchase(transactionId: string): StorePurchase | undefined {
    return this.purchases.find((purchase) => purchase.transactionId === transactionId);
  }

  /** The routes of `server/dev/store.py`, which are not in the OpenAPI file. */
  readonly routes = new Hono()
    .post('/purchases', async (context) => {
      const { accountToken } = await context.req.json<Pick<StorePurchase, 'accountToken'>>();
      return context.json(this.createPurchase(accountToken), 201);
    })
    .get('/purchases', (context) =>
      context.json(this.listPurchases(context.req.query('accountToken')), 200),
    )
    .patch('/purchases/:transactionId', async (context) => {
      const purchase = this.findPurchase(context.req.param('transactionId'));
      if (!purchase) return context.notFound();
      const { state } = await context.req.json<Pick<StorePurchase, 'state'>>();
      if ([state, purchase.state].includes('expired')) {
        purchase.periodEnd = calculatePeriodEnd(state);
      }
      purchase.state = state;
      return context.json(purchase, 200);
    });

  readonly handlers: Handlers = {
    get_plan: ({ user }) => buildPlan(requireUser(user)),
    refresh_plan: ({ user }) => this.refreshPlan(requireUser(user)),
    verify_purchase: ({ body, user }) => {
      if (!this.findPurchase(body.transactionId)) throw new Refusal(422, 'purchase_invalid');
      return this.refreshPlan(requireUser(user));
    },
  };
}
