export const NOTIFICATION_CHANNELS = ['morning', 'alerts'] as const;

type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** A finished notification. Its texts are plain text. */
export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Notifications on the `alerts` channel are grouped by place. */
  channel: NotificationChannel;
  placeId: string;
  placeName: string;
  title: string;
  body: string;
  deliversAt: number;
  /** The next midnight at the place, when "today" and "tomorrow" in the text stop being true. */
  expiresAt: number;
}

export type ShownNotification = Pick<AppNotification, 'id' | 'placeId' | 'expiresAt'>;

/** The system's notifications. */
export interface NotificationHost {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can. Returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames the Android channels. Call it before `show` and `replaceScheduled`. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  show(notification: AppNotification): Promise<void>;
  /** Schedules `notifications`, which lie in the future, and cancels every other scheduled one. */
  replaceScheduled(notifications: AppNotification[]): Promise<void>;
  /** Includes the notifications that are overdue and not yet delivered. */
  getScheduledIds(): Promise<string[]>;
  getShown(): Promise<ShownNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap, also the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (placeId: string) => void): () => void;
}
