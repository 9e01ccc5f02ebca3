import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { buildStoreStatus } from '@/test/billing-stub';

import type { StoreStatus } from './billing';
import { applyClock, applyStoreStatus, getEntitlement } from './entitlement';
import { entitlementRepo } from './entitlement.repo';

const START = Date.parse('2026-05-14T09:00:00Z');
const addHours = (hours: number) => START + hours * HOUR_MS;

function verifyAt(
  now: number,
  status: Partial<StoreStatus>,
  record = entitlementRepo.defaultValue,
) {
  return applyStoreStatus(record, buildStoreStatus(status), now);
}

test('is free before any purchase', () => {
  expect(getEntitlement(entitlementRepo.defaultValue, START)).toMatchObject({
    status: 'free',
    isUnlocked: false,
    isPreviewUsed: false,
  });
});

describe('preview', () => {
  const record = verifyAt(START, { previewStartedAt: START });

  test.each([
    [0, 'preview'],
    [72 * HOUR_MS - 1, 'preview'],
    [72 * HOUR_MS, 'expired'],
  ])('after %i ms with no further verification is %s', (elapsedMs, expected) => {
    expect(getEntitlement(record, START + elapsedMs).status).toBe(expected);
  });

  test('lapses 72 hours after its start, however late it is verified', () => {
    const verified = verifyAt(addHours(70), { previewStartedAt: START }, record);
    expect(getEntitlement(verified, addHours(70))).toMatchObject({ lapsesAt: addHours(72) });
  });

  test('stays used when the store omits it', () => {
    const verified = verifyAt(addHours(80), {}, record);
    expect(getEntitlement(verified, addHours(80))).toMatchObject({
      isPreviewUsed: true,
      reason: 'previewEnded',
    });
  });

  test('keeps only its remaining hours when the clock is set back', () => {
    const rolledBack = applyClock(applyClock(record, addHours(70)), addHours(-1000));
    expect(getEntitlement(rolledBack, addHours(-1000))).toMatchObject({ lapsesAt: addHours(-998) });
  });

  test('stays expired when the clock is set back and the store repeats its start', () => {
    const expired = applyClock(record, addHours(73));
    const verified = verifyAt(addHours(1), { previewStartedAt: START }, expired);
    expect(getEntitlement(verified, addHours(1)).status).toBe('expired');
  });

  test('lasts 72 hours when the store dates it after the device clock', () => {
    const verified = verifyAt(START, { previewStartedAt: addHours(500) });
    expect(getEntitlement(verified, addHours(72)).status).toBe('expired');
  });
});

describe('subscription', () => {
  const record = verifyAt(START, { isSubscribed: true });

  test('stays plus until three days after the last verification', () => {
    expect(getEntitlement(record, START + 3 * DAY_MS - 1).status).toBe('plus');
  });

  test('expires as unverified three days after the last verification', () => {
    expect(getEntitlement(record, START + 3 * DAY_MS)).toMatchObject({ reason: 'unverified' });
  });

  test('moves lapsesAt with each verification', () => {
    const verified = verifyAt(addHours(10), { isSubscribed: true }, record);
    expect(getEntitlement(verified, addHours(10))).toMatchObject({ lapsesAt: addHours(82) });
  });

  test('gains no grace when the clock is set back', () => {
    const rolledBack = applyClock(applyClock(record, addHours(71)), START);
    expect(getEntitlement(rolledBack, addHours(1)).status).toBe('expired');
  });

  test('ends at plusExpiresAt, with no grace', () => {
    const cancelled = verifyAt(START, { isSubscribed: true, plusExpiresAt: addHours(5) });
    expect(getEntitlement(cancelled, START)).toMatchObject({ lapsesAt: addHours(5) });
    expect(getEntitlement(cancelled, addHours(5))).toMatchObject({ reason: 'subscriptionEnded' });
  });

  test('ends at once on a refund', () => {
    const refunded = verifyAt(addHours(1), {}, record);
    expect(getEntitlement(refunded, addHours(1))).toMatchObject({ reason: 'subscriptionEnded' });
  });

  test('falls back to a running preview on a refund', () => {
    const refunded = verifyAt(addHours(1), { previewStartedAt: START }, record);
    expect(getEntitlement(refunded, addHours(1)).status).toBe('preview');
  });

  test('unlocks nothing while the payment is pending', () => {
    expect(getEntitlement(verifyAt(START, { isPending: true }), START)).toMatchObject({
      isUnlocked: false,
      isPending: true,
    });
  });
});
