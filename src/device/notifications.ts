import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import {
  NOTIFICATION_CHANNELS,
  type AppNotification,
  type NotificationHost,
  type ShownNotification,
} from '@/services/notifications/notification-host';

/** The drawable that plugins/with-notification-icon.js adds. */
const SMALL_ICON = 'notification_icon';
const ACCENT_COLOR = '#1a63c9';

/** What each notification carries in `data`, as strings. */
const dataSchema = z.object({ id: z.string(), placeId: z.string(), expiresAt: z.coerce.number() });

const isAndroid = Platform.OS === 'android';

/** On Android, Notifee parses every text as HTML. */
function escapeText(text: string): string {
  return isAndroid ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotification(source: AppNotification): Notification {
  const { id, channel, placeId, deliversAt, expiresAt } = source;
  const groupId = channel === 'alerts' ? `alerts/${placeId}` : undefined;
  const body = escapeText(source.body);
  return {
    id,
    title: escapeText(source.title),
    subtitle: escapeText(source.placeName),
    body,
    data: { id, placeId, expiresAt: String(expiresAt) },
    android: {
      channelId: channel,
      smallIcon: SMALL_ICON,
      color: ACCENT_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
      timestamp: deliversAt,
      showTimestamp: true,
      timeoutAfter: expiresAt - deliversAt,
      ...(groupId && { groupId, groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN }),
    },
    ios: { threadId: groupId ?? channel, sound: 'default' },
  };
}

/** Android bundles a group only if it has a summary, which is a notification of its own. */
function buildWithSummary(source: AppNotification): Notification[] {
  if (!isAndroid || source.channel !== 'alerts') return [buildNotification(source)];
  const id = `summary/${source.placeId}/${source.expiresAt}`;
  const summary = buildNotification({ ...source, id });
  return [
    buildNotification(source),
    { ...summary, android: { ...summary.android, groupSummary: true } },
  ];
}

function parseData(notification: Notification | undefined): ShownNotification | undefined {
  return dataSchema.safeParse(notification?.data).data;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

let tapListener: ((placeId: string) => void) | null = null;
/** Notifee reports one tap both as an event and as the initial notification. */
const tappedIds = new Set<string>();

function reportTap(notification: Notification | undefined): void {
  const data = parseData(notification);
  if (!data || !tapListener || tappedIds.has(data.id)) return;
  tappedIds.add(data.id);
  tapListener(data.placeId);
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// Notifee requires this handler at module scope. It receives the taps that resume the app.
notifee.onBackgroundEvent(async (event) => handleEvent(event));

export const deviceNotifications: NotificationHost = {
  hasPermission,

  // Asking again can pause Android's activity, which would count as a return to the foreground.
  requestPermission: async () =>
    (await hasPermission()) || isAuthorized(await notifee.requestPermission({ badge: false })),

  openSystemSettings: () =>
    isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),

  setChannelNames: (names) =>
    notifee.createChannels(
      NOTIFICATION_CHANNELS.map((id) => ({ id, name: names[id], sound: 'default' })),
    ),

  async show(source) {
    for (const notification of buildWithSummary(source)) {
      await notifee.displayNotification(notification);
    }
  },

  async replaceScheduled(sources) {
    const obsoleteIds = new Set(await notifee.getTriggerNotificationIds());
    for (const source of sources) {
      for (const notification of buildWithSummary(source)) {
        const id = await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: source.deliversAt,
          // Fires in Doze, unlike the default WorkManager, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
        obsoleteIds.delete(id);
      }
    }
    for (const id of obsoleteIds) await notifee.cancelTriggerNotification(id);
  },

  getScheduledIds: () => notifee.getTriggerNotificationIds(),

  async getShown() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ notification }) => parseData(notification) ?? []);
  },

  dismiss: (id) => notifee.cancelDisplayedNotification(id),

  subscribeToTaps(listener) {
    tapListener = listener;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    return () => {
      tapListener = null;
      unsubscribe();
    };
  },
};
