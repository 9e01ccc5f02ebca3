import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { NativeModules } from 'react-native';

import type { AppNotification } from '@/services/notifications/notification-host';

import { deviceNotifications } from './notifications';

// Notifee's own JavaScript runs, with its validation. Only its native module is replaced.
jest.mock('@notifee/react-native', () => {
  const { NativeModules: nativeModules } = jest.requireActual('react-native');
  const resolveWith = (value?: unknown) => jest.fn(() => Promise.resolve(value));
  nativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: resolveWith(),
    displayNotification: resolveWith(),
    createTriggerNotification: resolveWith(),
    cancelAllNotificationsWithIds: resolveWith(),
    getTriggerNotificationIds: resolveWith(['morning/old', 'morning/2100-01-01']),
    getInitialNotification: resolveWith(null),
  };
  return jest.requireActual('@notifee/react-native');
});

const native = NativeModules.NotifeeApiModule;

const morning: AppNotification = {
  id: 'morning/2100-01-01',
  channel: 'morning',
  placeId: 'vienna',
  placeName: 'Vienna',
  title: 'Take an umbrella',
  body: 'Wear a coat.',
  deliversAt: Date.parse('2100-01-01T07:00Z'),
  expiresAt: Date.parse('2100-01-02T00:00Z'),
};

function buildTapped(id: string) {
  return { data: { id, placeId: 'vienna', expiresAt: '0' } };
}

beforeEach(() => jest.clearAllMocks());

test('creates both channels with their names', async () => {
  await deviceNotifications.setChannelNames({ morning: 'Morgen', alerts: 'Hinweise' });

  expect(native.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'morning', name: 'Morgen' },
    { id: 'alerts', name: 'Hinweise' },
  ]);
});

test('schedules through an inexact alarm that fires in Doze', async () => {
  await deviceNotifications.replaceScheduled([morning]);

  expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: morning.deliversAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('cancels the other scheduled notifications', async () => {
  await deviceNotifications.replaceScheduled([morning]);

  expect(native.cancelAllNotificationsWithIds.mock.calls).toEqual([
    [['morning/old'], expect.anything(), null],
  ]);
});

test('a notification opens the app and expires at the end of its day', async () => {
  await deviceNotifications.show(morning);

  expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
    pressAction: { launchActivity: 'default' },
    timeoutAfter: 17 * 3_600_000,
  });
});

test("shows an alert with a summary for its place's group", async () => {
  await deviceNotifications.show({ ...morning, channel: 'alerts' });

  expect(native.displayNotification.mock.calls).toMatchObject([
    [{ android: { groupId: 'alerts/vienna', groupSummary: false } }],
    [{ android: { groupId: 'alerts/vienna', groupSummary: true } }],
  ]);
});

test("keeps a place's name from being parsed as HTML", async () => {
  await deviceNotifications.show({ ...morning, placeName: '<b>Tom & Jerry' });

  expect(native.displayNotification.mock.lastCall[0].subtitle).toBe('&lt;b>Tom &amp; Jerry');
});

test('reports the tap that launched the app', async () => {
  native.getInitialNotification.mockResolvedValueOnce({ notification: buildTapped('launch') });

  const placeId = await new Promise((resolve) => deviceNotifications.subscribeToTaps(resolve));

  expect(placeId).toBe('vienna');
});

test('reports a tap once when Notifee reports it twice', async () => {
  const notification = buildTapped('repeated');
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  native.getInitialNotification.mockResolvedValueOnce({ notification });
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);
  onForegroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });
  await native.getInitialNotification.mock.results[0].value;

  expect(listener).toHaveBeenCalledTimes(1);
});
