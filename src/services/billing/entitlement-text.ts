import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { Translate } from '@/i18n/translator';

import type { Entitlement } from './entitlement';

/** "3 days left", then hours below two days, and minutes below one hour. */
export function describeTimeLeft(durationMs: number, t: Translate): string {
  if (durationMs >= 2 * DAY_MS) {
    return t('plus.timeLeft.days', { count: Math.round(durationMs / DAY_MS) });
  }
  if (durationMs >= HOUR_MS) {
    return t('plus.timeLeft.hours', { count: Math.floor(durationMs / HOUR_MS) });
  }
  return t('plus.timeLeft.minutes', { count: Math.ceil(durationMs / MINUTE_MS) });
}

export interface UpgradePrompt {
  title: string;
  body: string;
}

/** Says why the scene is Story or the wallpaper is still. Null if there is nothing to explain. */
export function describeUpgradePrompt(
  entitlement: Entitlement,
  isWallpaperActive: boolean,
  t: Translate,
): UpgradePrompt | null {
  if (entitlement.isUnlocked) return null;
  const title = t(`plus.status.${entitlement.status === 'free' ? 'free' : entitlement.reason}`);
  if (entitlement.status === 'expired' && entitlement.reason === 'unverified') {
    return { title, body: t('plus.prompt.unverified') };
  }
  // The system's own picker lets a free user set the wallpaper too.
  if (isWallpaperActive) return { title, body: t('plus.prompt.staticWallpaper') };
  return entitlement.status === 'expired' ? { title, body: t('plus.prompt.story') } : null;
}

/** A title such as "Free preview", and the line under it. */
export function describeEntitlement(
  entitlement: Entitlement,
  now: number,
  t: Translate,
): { title: string; detail: string } {
  if (entitlement.isUnlocked) {
    const { status, endsAt } = entitlement;
    const detail = endsAt === null ? t('plus.summary') : describeTimeLeft(endsAt - now, t);
    return { title: t(`plus.status.${status}`), detail };
  }
  if (entitlement.isPending) {
    return { title: t('plus.notices.pending.title'), detail: t('plus.notices.pending.body') };
  }
  if (entitlement.status === 'free') {
    return { title: t('plus.status.free'), detail: t('plus.summary') };
  }
  return { title: t(`plus.status.${entitlement.reason}`), detail: t('plus.summary') };
}
