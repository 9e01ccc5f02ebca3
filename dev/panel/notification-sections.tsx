import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppNotification } from '@/services/notifications/notification-host';
import { runRefresh } from '@/services/refresh/refresh.service';

import { useDevStore } from '../dev-store';
import { fakeServices } from '../fake-services';
import { NOTIFICATION_PERMISSIONS } from '../fakes/notification-center';
import { fakeNotifications } from '../fakes/notifications';
import { PanelButton, PanelSection } from './panel-controls';

export function RefreshSection(): ReactElement {
  const [runs, setRuns] = useState<unknown[][]>([]);
  const lastErrors = runs.at(-1)?.join('; ') || 'none';

  async function refresh(): Promise<void> {
    const errors = await runRefresh(fakeServices);
    setRuns((earlierRuns) => [...earlierRuns, errors]);
  }

  return (
    <PanelSection title={`Refreshes run: ${runs.length}. Errors: ${lastErrors}`}>
      <PanelButton label="Run background refresh" onPress={() => void refresh()} />
    </PanelSection>
  );
}

interface NotificationRowProps {
  notification: AppNotification;
  testID: string;
  onPress?: () => void;
}

function NotificationRow({ notification, testID, onPress }: NotificationRowProps): ReactElement {
  const { placeName, title, body, deliversAt } = notification;
  return (
    <Pressable testID={testID} onPress={onPress} style={styles.row}>
      <Text style={styles.detail}>{`${placeName} · ${new Date(deliversAt).toLocaleString()}`}</Text>
      <Text style={styles.title}>{title}</Text>
      <Text style={styles.detail}>{body}</Text>
    </Pressable>
  );
}

export function NotificationSection({ onTap }: { onTap: () => void }): ReactElement {
  const state = useDevStore();
  return (
    <>
      <PanelSection title="Notification permission">
        {NOTIFICATION_PERMISSIONS.map((notificationPermission) => (
          <PanelButton
            key={notificationPermission}
            label={notificationPermission}
            isSelected={notificationPermission === state.notificationPermission}
            onPress={() => useDevStore.setState({ notificationPermission })}
          />
        ))}
      </PanelSection>
      <PanelSection title={`Sent: ${state.sentNotifications.length} (tap one to open it)`}>
        {state.sentNotifications.map((notification, index) => (
          <NotificationRow
            key={index}
            notification={notification}
            testID="sent-notification"
            onPress={() => {
              onTap();
              fakeNotifications.tap(notification);
            }}
          />
        ))}
      </PanelSection>
      <PanelSection title={`Scheduled: ${state.scheduledNotifications.length}`}>
        {state.scheduledNotifications.map((notification) => (
          <NotificationRow
            key={notification.id}
            notification={notification}
            testID="scheduled-notification"
          />
        ))}
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', gap: 2, padding: 12, borderRadius: 14, backgroundColor: '#222e3f' },
  title: { color: '#ffffff', fontSize: 15, fontWeight: '600' },
  detail: { color: '#b8c4d4', fontSize: 13 },
});
