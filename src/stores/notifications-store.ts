import { create } from 'zustand';

import type { NotificationHost } from '@/services/notifications/notification-host';
import {
  notificationSettingsRepo,
  updateNotificationSettings,
  type NotificationKind,
  type NotificationSettings,
} from '@/services/notifications/notification-settings.repo';

import { createRecordStore } from './record-store';
import { reportSaveFailure } from './toast-store';

export const useNotificationSettingsStore = createRecordStore(notificationSettingsRepo);

/** True until the system says otherwise, so that no warning flashes up. */
export const useNotificationPermissionStore = create<boolean>(() => true);

export async function updateNotificationPermission(host: NotificationHost): Promise<void> {
  useNotificationPermissionStore.setState(await host.hasPermission());
}

/** Stores `changes`, and tells the user if that fails. */
export function changeNotificationSettings(changes: Partial<NotificationSettings>): void {
  updateNotificationSettings(changes).catch(reportSaveFailure);
}

/**
 * Asks for permission and returns whether it is granted. `kind` is turned on either way, so that it
 * starts as soon as the user allows notifications in the system settings.
 */
export async function enableNotification(
  kind: NotificationKind,
  host: NotificationHost,
): Promise<boolean> {
  const isGranted = await host.requestPermission().catch(() => false);
  useNotificationPermissionStore.setState(isGranted);
  const changes = kind === 'morning' ? { morning: true, isOfferAnswered: true } : { [kind]: true };
  changeNotificationSettings(changes);
  return isGranted;
}
