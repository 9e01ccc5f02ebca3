import { createStore } from 'zustand/vanilla';

import type { UtcOffsets } from '@/lib/local-time';
import type { Billing, StoreStatus } from '@/services/billing/billing';
import type { Clock } from '@/services/clock/clock';
import type { NetworkStatus } from '@/services/network/network-status';
import type { RefreshServices } from '@/services/refresh/refresh.service';

import {
  createNotificationCenter,
  EMPTY_NOTIFICATION_CENTER,
  type NotificationCenterState,
} from '../../dev/fakes/notification-center';
import { buildStoreStatus } from './billing-stub';
import { getTestInstant, TEST_UTC_OFFSETS } from './forecast-builder';

export function buildClock(now: number): Clock {
  return { getNow: () => now, subscribe: () => () => undefined };
}

export function buildOnlineNetwork(): NetworkStatus {
  return { isOnline: () => Promise.resolve(true), subscribe: () => () => undefined };
}

interface DeviceOptions {
  now?: number;
  utcOffsets?: UtcOffsets;
}

/** Builds an online phone in Vienna at 09:00 on `TEST_DATE` that allows notifications. */
export function buildDevice(options: DeviceOptions = {}) {
  const { now = getTestInstant('09:00'), utcOffsets = TEST_UTC_OFFSETS } = options;
  const state = { now, utcOffsets, isOnline: true };
  const clock = { getNow: () => state.now, subscribe: () => () => undefined };
  const center = createStore<NotificationCenterState>(() => ({
    ...EMPTY_NOTIFICATION_CENTER,
    notificationPermission: 'granted',
  }));

  const services = {
    clock,
    timeZone: { getUtcOffsets: () => state.utcOffsets },
    network: { isOnline: async () => state.isOnline, subscribe: () => () => undefined },
    billing: {
      getPrice: jest.fn(),
      subscribe: jest.fn(),
      startPreview: jest.fn(),
      restore: jest.fn(),
      verify: jest.fn<Promise<StoreStatus>, []>().mockResolvedValue(buildStoreStatus()),
      manageUrl: '',
    } satisfies Billing,
    notifications: createNotificationCenter(center, clock),
    widget: { publish: jest.fn(), clear: jest.fn() },
    wallpaper: {
      supportsLiveWallpaper: true,
      publish: jest.fn(),
      clear: jest.fn(),
      isActive: jest.fn(),
      openSystemPreview: jest.fn(),
    },
  } satisfies RefreshServices;

  return {
    services,
    state,
    center,
    /** Moves the clock, and delivers the scheduled notifications that it passes. */
    advanceTo(instant: number) {
      state.now = instant;
      services.notifications.deliverDue();
    },
    getSent: () => center.getState().sentNotifications,
    getScheduled: () => center.getState().scheduledNotifications,
    getShown: () => center.getState().shownNotifications,
  };
}
