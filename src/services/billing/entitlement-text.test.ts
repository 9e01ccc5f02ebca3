import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { getTranslator } from '@/i18n/translator';

import { describeTimeLeft, describeUpgradePrompt } from './entitlement-text';

const t = getTranslator('en');
const LOCKED = { isUnlocked: false, isPreviewUsed: true, isPending: false } as const;

test.each([
  [72 * HOUR_MS - MINUTE_MS, '3 days left'],
  [48 * HOUR_MS, '2 days left'],
  [47.5 * HOUR_MS, '47 hours left'],
  [HOUR_MS, '1 hour left'],
  [59 * MINUTE_MS, '59 minutes left'],
  [1, '1 minute left'],
])('describes %i ms as "%s"', (durationMs, expected) => {
  expect(describeTimeLeft(durationMs, t)).toBe(expected);
});

test('has no prompt for a free user with another wallpaper', () => {
  expect(describeUpgradePrompt({ ...LOCKED, status: 'free' }, false, t)).toBeNull();
});

test('explains the still wallpaper to a free user who set it in the system picker', () => {
  expect(describeUpgradePrompt({ ...LOCKED, status: 'free' }, true, t)?.body).toBe(
    'Your wallpaper is a still picture without Plus.',
  );
});

test('asks an unverified subscriber to go online', () => {
  const entitlement = { ...LOCKED, status: 'expired', reason: 'unverified' } as const;
  expect(describeUpgradePrompt(entitlement, true, t)?.body).toBe(
    'Go online so the store can confirm it.',
  );
});
