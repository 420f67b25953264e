import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';
import { queryClient } from '../../infrastructure/api/query-client';
import { formatTimestampDate } from '../../shared/formatting/timestamps';

const PERIOD_END = '2031-02-14T12:00:00Z';
// Text queries normalise the no-break space.
const PERIOD_END_TEXT = formatTimestampDate(PERIOD_END).replace(/\s/g, ' ');

let user;

beforeEach(() => {
  user = fakeServer.accounts.createUser();
});

async function openPlan(state = undefined) {
  if (state) fakeServer.store.createPurchase(user.id, { state, periodEnd: PERIOD_END });
  await renderApp({ initialUrl: '/plan', user });
}

async function pressUpgrade() {
  await fireEvent.press(await screen.findByRole('button', { name: 'Upgrade', busy: false }));
}

function refuseVerification(status, code) {
  return jest.spyOn(fakeServer.handlers, 'verify_purchase').mockImplementation(() => {
    throw new Refusal(status, code);
  });
}

/** Leaves a charged purchase that the server has not accepted, and ends the outage. */
async function purchaseDuringOutage() {
  const verification = refuseVerification(503, 'store_unavailable');
  await openPlan();
  await pressUpgrade();
  await waitFor(() => expect(verification).toHaveBeenCalledTimes(2));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  verification.mockRestore();
}

/** Creates a purchase that the store knows and the server does not. */
function createUnreportedPurchase() {
  fakeServer.handlers.refresh_plan = fakeServer.handlers.get_plan;
  fakeServer.store.createPurchase(user.id);
}

describe('without Plus', () => {
  test('opens from Account', async () => {
    await renderApp({ initialUrl: '/account', user });

    await pressButton('Plan, Free');

    expect(await screen.findByText('You’re on the free plan')).toBeVisible();
  });

  test('shows the price, period and renewal terms', async () => {
    await openPlan();

    expect(await screen.findByText(/^\$4\.99 a month, .* renews automatically/)).toBeVisible();
  });

  test('compares the limits of both plans', async () => {
    await openPlan();

    expect(await screen.findByLabelText(/^Photos .* 30 free, 500 with Plus/)).toBeVisible();
  });

  test('shows the usage of each memorial', async () => {
    for (const photo of [12, 7]) {
      const mediaCounts = { photo, video: 0, audio: 0 };
      fakeServer.memorials.createMemorial({ ownerId: user.id, mediaCounts });
    }

    await openPlan();

    expect(await screen.findByLabelText('Photos, 12 of 30')).toBeVisible();
    expect(screen.getByLabelText('Photos, 7 of 30')).toBeVisible();
  });

  test('offers no Upgrade where buying is unavailable', async () => {
    services.billing.setMode('unavailable');

    await openPlan();

    expect(await screen.findByText(/can’t be bought on this phone/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  });

  test('offers no Upgrade when the server cannot verify purchases', async () => {
    const plan = { ...fakeServer.store.refreshPlan(user), canVerifyPurchases: false };
    Object.assign(fakeServer.handlers, { get_plan: () => plan, refresh_plan: () => plan });

    await openPlan();

    expect(await screen.findByText(/isn’t on sale yet/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
  });

  test('loads the price on Retry after the store was unreachable', async () => {
    const getStatus = jest.spyOn(services.billing, 'getStatus').mockRejectedValue(new Error());
    await openPlan();
    await screen.findByText(/can’t reach the App Store/);
    getStatus.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('$4.99 a month')).toBeVisible();
  });

  test('shows when an expired plan ended', async () => {
    await openPlan('expired');

    expect(await screen.findByText(`Ended on ${PERIOD_END_TEXT}`, { exact: false })).toBeVisible();
  });
});

describe('purchase', () => {
  test('raises the displayed limits', async () => {
    fakeServer.memorials.createMemorial({ ownerId: user.id });
    await openPlan();

    await pressUpgrade();

    expect(await screen.findByLabelText('Photos, 0 of 500')).toBeVisible();
  });

  test('invalidates the queries of memorials', async () => {
    await openPlan();
    await screen.findByText('$4.99 a month');
    const queryKey = ['memorial', 'any', 'quota'];
    queryClient.setQueryData(queryKey, {});

    await pressUpgrade();

    await waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));
  });

  test('charges once for two taps on a slow store', async () => {
    await openPlan();
    const button = await screen.findByRole('button', { name: 'Upgrade', busy: false });
    await act(() => services.billing.setMode('slow'));

    // On a busy button, `fireEvent` bubbles to `Button`'s own `onPress` and awaits its fake timer.
    await userEvent.press(button);
    await userEvent.press(button);

    await screen.findByText('Active', {}, { timeout: 5000 });
    expect(fakeServer.store.purchases).toHaveLength(1);
  });

  test('explains a decline and keeps Upgrade', async () => {
    services.billing.setMode('declined');
    await openPlan();

    await pressUpgrade();

    expect(await screen.findByText(/The payment didn’t go through/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  });

  test('activates Plus when a pending purchase is approved', async () => {
    services.billing.setMode('pending');
    await openPlan();
    await pressUpgrade();
    await screen.findByText('Waiting for approval');

    await act(() => services.billing.setSubscriptionState('active'));

    expect(await screen.findByText('Active')).toBeVisible();
  });

  test('stays unfinished while the server cannot verify it', async () => {
    await purchaseDuringOutage();

    expect(await screen.findByText(/Your payment went through/)).toBeVisible();
    expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
  });

  test('is resent when the store does not know it yet', async () => {
    const verification = refuseVerification(422, 'purchase_invalid');
    await openPlan();

    await pressUpgrade();

    await waitFor(() => expect(verification).toHaveBeenCalledTimes(2));
    expect(await screen.findByText(/Your payment went through/)).toBeVisible();
  });

  test('is granted and finished at the next launch after an outage', async () => {
    await purchaseDuringOutage();
    const finishPurchase = jest.spyOn(services.billing, 'finishPurchase');

    await restartApp();

    // With an async callback, `waitFor` can resolve inside its own `act`, which breaks later tests.
    await waitFor(() => expect(finishPurchase).toHaveBeenCalled());
    expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
    expect(user.plusStatus).toBe('active');
  });

  test('is granted on reconnection after an outage', async () => {
    await purchaseDuringOutage();
    fakeServer.handlers.refresh_plan = fakeServer.handlers.get_plan;

    await act(() => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));

    expect(await screen.findByText('Active')).toBeVisible();
  });
});

describe('with Plus', () => {
  test('shows the end date after cancelling', async () => {
    await openPlan('active');

    await pressButton('Cancel');
    await pressButton('Cancel Plus');

    expect(
      await screen.findByText(`Active until ${PERIOD_END_TEXT}`, { exact: false }),
    ).toBeVisible();
  });

  test('shows a renewal that was switched on again under Manage', async () => {
    await openPlan('canceling');

    await pressButton('Manage');
    await pressButton('Make active');

    expect(await screen.findByText(/^Renews on/)).toBeVisible();
  });
});

describe('restore', () => {
  test('grants a purchase that the server did not know', async () => {
    createUnreportedPurchase();
    await openPlan();

    await pressButton('Restore it');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  test('explains a purchase that belongs to another account', async () => {
    createUnreportedPurchase();
    refuseVerification(409, 'purchase_owned_by_another_account');
    await openPlan();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/belongs to another Rosemary account/)).toBeOnTheScreen();
  });

  test('says when the store has no purchase', async () => {
    await openPlan();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/We found no Plus subscription/)).toBeOnTheScreen();
  });
});
