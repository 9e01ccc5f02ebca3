import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { changeNotificationSettings } from '@/stores/notifications-store';

export function MorningTimeRow({ minutes }: { minutes: number }): ReactElement {
  const { t, formatClockTime } = useFormatter();
  const { TimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function saveTime(morningMinutes: number): void {
    setIsPicking(false);
    changeNotificationSettings({ morningMinutes });
  }

  return (
    <>
      <ListRow
        icon={Clock}
        label={t('notifications.settings.time')}
        value={formatClockTime(minutes)}
        onPress={() => setIsPicking(true)}
        testID="settings-morning-time"
      />
      {isPicking && (
        <TimePicker
          title={t('notifications.settings.morning.label')}
          initialMinutes={minutes}
          onConfirm={saveTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
