import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/services/clock/clock';
import type { AppNotification, NotificationHost } from '@/services/notifications/notification-host';

/** With `unasked`, the simulated user allows the next prompt. */
export const NOTIFICATION_PERMISSIONS = ['unasked', 'granted', 'denied'] as const;

export interface NotificationCenterState {
  notificationPermission: (typeof NOTIFICATION_PERMISSIONS)[number];
  /** Every delivery, oldest first. */
  sentNotifications: AppNotification[];
  shownNotifications: AppNotification[];
  scheduledNotifications: AppNotification[];
  systemSettingsOpenCount: number;
}

export const EMPTY_NOTIFICATION_CENTER: NotificationCenterState = {
  notificationPermission: 'unasked',
  sentNotifications: [],
  shownNotifications: [],
  scheduledNotifications: [],
  systemSettingsOpenCount: 0,
};

export interface NotificationCenter extends NotificationHost {
  /** Delivers the scheduled notifications whose time has come, as the system's alarms would. */
  deliverDue(): void;
  tap(notification: AppNotification): void;
}

interface StateStore {
  getState: () => NotificationCenterState;
  setState: (changes: Partial<NotificationCenterState>) => unknown;
}

/** Simulates the system's notifications in `store`, for the dev entry and for tests. */
export function createNotificationCenter(
  { getState, setState }: StateStore,
  clock: Pick<Clock, 'getNow'>,
): NotificationCenter {
  const taps = createEmitter<string>();
  const isGranted = (): boolean => getState().notificationPermission === 'granted';

  function dismiss(id: string): void {
    setState({ shownNotifications: getState().shownNotifications.filter((old) => old.id !== id) });
  }

  function show(notification: AppNotification): void {
    if (!isGranted()) return;
    dismiss(notification.id);
    setState({
      sentNotifications: [...getState().sentNotifications, notification],
      shownNotifications: [...getState().shownNotifications, notification],
    });
  }

  return {
    hasPermission: async () => isGranted(),
    async requestPermission() {
      if (getState().notificationPermission === 'unasked') {
        setState({ notificationPermission: 'granted' });
      }
      return isGranted();
    },
    async openSystemSettings() {
      setState({ systemSettingsOpenCount: getState().systemSettingsOpenCount + 1 });
    },
    setChannelNames: async () => undefined,
    show: async (notification) => show(notification),
    async replaceScheduled(scheduledNotifications) {
      setState({ scheduledNotifications });
    },
    getScheduledIds: async () => getState().scheduledNotifications.map(({ id }) => id),
    getShown: async () => getState().shownNotifications,
    dismiss: async (id) => dismiss(id),
    subscribeToTaps: taps.subscribe,

    deliverDue() {
      const { scheduledNotifications: scheduled } = getState();
      const due = scheduled.filter(({ deliversAt }) => deliversAt <= clock.getNow());
      if (due.length === 0) return;
      setState({ scheduledNotifications: scheduled.filter((other) => !due.includes(other)) });
      due.forEach(show);
    },
    tap({ id, placeId }) {
      dismiss(id);
      taps.emit(placeId);
    },
  };
}
