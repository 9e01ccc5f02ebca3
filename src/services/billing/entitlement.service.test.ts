import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { buildBilling, buildStoreStatus } from '@/test/billing-stub';
import { buildClock, buildDevice } from '@/test/device-builder';

import type { Billing, StoreStatus } from './billing';
import { getEntitlement } from './entitlement';
import { entitlementRepo } from './entitlement.repo';
import {
  restorePurchases,
  startPreview,
  subscribeToPlus,
  verifyEntitlement,
} from './entitlement.service';

const NOW = Date.parse('2026-05-14T09:00:00Z');

const buildServices = (methods: Partial<Billing>, now = NOW) => ({
  billing: buildBilling(methods),
  clock: buildClock(now),
});
const stubQuery = (status: Partial<StoreStatus>) => async () => buildStoreStatus(status);
const stubPurchase = (status: Partial<StoreStatus>) => async () =>
  ({ outcome: 'purchased', status: buildStoreStatus(status) }) as const;
const readEntitlement = async (now = NOW) => getEntitlement(await entitlementRepo.read(), now);

beforeEach(() => AsyncStorage.clear());

describe('verifyEntitlement', () => {
  test('keeps the last status when the store is unreachable', async () => {
    await verifyEntitlement(buildServices({ verify: stubQuery({ isSubscribed: true }) }));
    await verifyEntitlement(buildServices({}, NOW + DAY_MS));
    expect(await readEntitlement(NOW + DAY_MS)).toMatchObject({ lapsesAt: NOW + 3 * DAY_MS });
  });

  test('writes nothing when the status and the minute are unchanged', async () => {
    const verify = stubQuery({ isSubscribed: true });
    await verifyEntitlement(buildServices({ verify }));
    const record = await entitlementRepo.read();
    await verifyEntitlement(buildServices({ verify }, NOW + 5000));
    expect(await entitlementRepo.read()).toBe(record);
  });

  test('records the time while offline, so that setting the clock back does not reactivate the preview', async () => {
    await startPreview(buildServices({ startPreview: stubPurchase({ previewStartedAt: NOW }) }));
    await verifyEntitlement(buildServices({}, NOW + 73 * HOUR_MS));
    expect((await readEntitlement(NOW + HOUR_MS)).status).toBe('expired');
  });

  test.each([
    [1000, 'plus'],
    [MINUTE_MS, 'expired'],
  ])('with no subscription reported %i ms after a purchase gives %s', async (delayMs, expected) => {
    await subscribeToPlus(buildServices({ subscribe: stubPurchase({ isSubscribed: true }) }));
    await verifyEntitlement(buildServices({ verify: stubQuery({}) }, NOW + delayMs));
    expect((await readEntitlement(NOW + delayMs)).status).toBe(expected);
  });

  test('writes nothing if deleteAllData runs while it waits for the store', async () => {
    const verify = async () => {
      await deleteAllData(buildDevice().services);
      return buildStoreStatus();
    };
    await verifyEntitlement(buildServices({ verify }));
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('restores the preview-used flag after deleteAllData', async () => {
    const services = buildServices({ verify: stubQuery({ previewStartedAt: NOW - 5 * DAY_MS }) });
    await verifyEntitlement(services);
    await deleteAllData(buildDevice().services);
    await verifyEntitlement(services);
    expect((await readEntitlement()).isPreviewUsed).toBe(true);
  });
});

test.each<[string, Partial<Billing>]>([
  ['unlocked', { subscribe: stubPurchase({ isSubscribed: true }) }],
  ['pending', { subscribe: async () => ({ outcome: 'pending' }) }],
  ['cancelled', { subscribe: async () => ({ outcome: 'cancelled' }) }],
  ['purchaseFailed', {}],
])('subscribeToPlus returns %s', async (expected, methods) => {
  expect(await subscribeToPlus(buildServices(methods))).toBe(expected);
  expect((await readEntitlement()).isUnlocked).toBe(expected === 'unlocked');
});

test.each<[string, Partial<Billing>]>([
  ['unlocked', { startPreview: stubPurchase({ previewStartedAt: NOW }) }],
  ['previewUsed', { startPreview: stubPurchase({ previewStartedAt: NOW - 4 * DAY_MS }) }],
  ['purchaseFailed', {}],
])('startPreview returns %s', async (expected, methods) => {
  expect(await startPreview(buildServices(methods))).toBe(expected);
});

test.each<[string, Partial<Billing>]>([
  ['unlocked', { restore: stubQuery({ isSubscribed: true }) }],
  ['pending', { restore: stubQuery({ isPending: true }) }],
  ['nothingToRestore', { restore: stubQuery({ previewStartedAt: NOW - 4 * DAY_MS }) }],
  ['restoreFailed', {}],
])('restorePurchases returns %s', async (expected, methods) => {
  expect(await restorePurchases(buildServices(methods))).toBe(expected);
});

test('keeps an unverified subscription when the preview starts without the store', async () => {
  const previewStartedAt = NOW + 4 * DAY_MS;
  await verifyEntitlement(buildServices({ verify: stubQuery({ isSubscribed: true }) }));
  await startPreview(
    buildServices({ startPreview: stubPurchase({ previewStartedAt }) }, previewStartedAt),
  );
  expect(await readEntitlement(NOW + 8 * DAY_MS)).toMatchObject({ reason: 'unverified' });
});

test('keeps the valid fields of a damaged record', async () => {
  const data = { isSubscribed: 'yes', previewStartedAt: NOW };
  await AsyncStorage.setItem('skysill/entitlement', JSON.stringify({ version: 1, data }));
  expect((await readEntitlement()).status).toBe('preview');
});
