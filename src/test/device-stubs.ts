import type { Clock } from '@/services/clock/clock';
import type { NetworkStatus } from '@/services/network/network-status';

export function buildClock(now: number): Clock {
  return { getNow: () => now, subscribe: () => () => undefined };
}

export function buildNetwork(isOnline = true): NetworkStatus {
  return { isOnline: () => Promise.resolve(isOnline), subscribe: () => () => undefined };
}
