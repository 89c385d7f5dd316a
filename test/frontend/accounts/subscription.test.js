import { jest } from '@jest/globals';
import { addDays } from 'date-fns/addDays';
import { LOCAL_BILLING_KEY } from '../../../dev/billing/localBilling.js';
import { createSubscription } from '../../../frontend/src/services/subscription.js';
import { FIXED_USER } from '../../support/fixedRecords.js';
import { useSignedInDevice } from './accountServices.js';

const device = useSignedInDevice();

function getPlan() {
  const { tier, subscription } = device.sessionStore.getSession().user;
  return { tier, status: subscription.status };
}

async function changeStoreRecord(changes) {
  const record = JSON.parse(await device.storage.getItem(LOCAL_BILLING_KEY));
  await device.storage.setItem(LOCAL_BILLING_KEY, JSON.stringify({ ...record, ...changes }));
}

async function restartAfterDays(dayCount) {
  jest.useFakeTimers({ now: addDays(new Date(), dayCount) });
  await device.restart();
}

test('a purchase makes the user a subscriber', async () => {
  await device.subscription.purchase();

  expect(getPlan()).toEqual({ tier: 'subscriber', status: 'active' });
});

test('a declined purchase changes nothing', async () => {
  await changeStoreRecord({ failure: 'purchase_declined' });

  await expect(device.subscription.purchase()).rejects.toMatchObject({
    code: 'purchase_declined',
  });

  expect(getPlan()).toEqual({ tier: 'free', status: 'none' });
});

test('without a store, buying is unavailable', async () => {
  const subscription = createSubscription({ ...device, billing: null });

  await expect(subscription.purchase()).rejects.toMatchObject({ code: 'billing_unavailable' });
});

test('an unreachable store keeps the last known status', async () => {
  await device.subscription.purchase();
  await changeStoreRecord({ failure: 'store_unreachable' });

  await device.subscription.refresh();

  expect(getPlan()).toEqual({ tier: 'subscriber', status: 'active' });
});

test('a failed renewal shows as past_due', async () => {
  await device.subscription.purchase();
  await changeStoreRecord({ status: 'past_due' });

  await device.subscription.refresh();

  expect(getPlan()).toEqual({ tier: 'subscriber', status: 'past_due' });
});

test.each(['restore', 'refresh'])(
  '%s delivers a receipt that the server missed',
  async (action) => {
    await device.billing.purchase();
    expect(device.server.state.user).toEqual(FIXED_USER);

    await device.subscription[action]();

    expect(getPlan()).toEqual({ tier: 'subscriber', status: 'active' });
  },
);

test.each([
  ['canceled', 29, 'subscriber'],
  ['canceled', 31, 'free'],
  ['past_due', 31, 'free'],
  ['active', 36, 'subscriber'],
  ['active', 38, 'free'],
])(
  'offline, a 30-day period that is %s gives after %i days the tier %s',
  async (status, dayCount, tier) => {
    await device.subscription.purchase();
    await changeStoreRecord({ status });
    await device.subscription.refresh();

    await restartAfterDays(dayCount);

    expect(getPlan()).toEqual({ tier, status });
  },
);

test('setting the clock back does not revive a lapsed tier', async () => {
  await device.subscription.purchase();
  await device.subscription.manage();
  await restartAfterDays(31);

  await restartAfterDays(-20);

  expect(getPlan()).toEqual({ tier: 'free', status: 'canceled' });
});
