import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { QUIET_END_MINUTES, QUIET_START_MINUTES } from '@/services/notifications/alert-plan';
import { describeThreshold } from '@/services/notifications/alerts';
import {
  ALERT_KINDS,
  hasAnyNotification,
  type NotificationKind,
} from '@/services/notifications/notification-settings.repo';
import {
  changeNotificationSettings,
  enableNotification,
  updateNotificationPermission,
  useNotificationPermissionStore,
  useNotificationSettingsStore,
} from '@/stores/notifications-store';
import { usePlaces } from '@/stores/places-store';

import { MorningPreview } from './morning-preview';
import { MorningTimeRow } from './morning-time-row';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  morning: Sunrise,
  heat: ThermometerSun,
  uv: Sun,
  wind: Wind,
  swing: ArrowUpDown,
};

function NotificationSwitch({ kind }: { kind: NotificationKind }): ReactElement {
  const formatter = useFormatter();
  const { notifications } = useServices();
  const isOn = useNotificationSettingsStore((settings) => settings[kind]);

  function handleChange(shouldEnable: boolean): void {
    if (shouldEnable) void enableNotification(kind, notifications);
    else changeNotificationSettings({ [kind]: false });
  }

  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      label={formatter.t(`notifications.settings.${kind}.label`)}
      description={
        kind === 'morning'
          ? formatter.t('notifications.settings.morning.description')
          : describeThreshold(kind, formatter)
      }
      isOn={isOn}
      onChange={handleChange}
      testID={`settings-notify-${kind}`}
    />
  );
}

function PermissionBanner(): ReactElement {
  const { t } = useFormatter();
  const { notifications } = useServices();
  return (
    <Banner
      icon={BellOff}
      title={t('notifications.denied.title')}
      description={t('notifications.denied.description')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void notifications.openSystemSettings(),
      }}
      testID="notifications-denied"
    />
  );
}

export function NotificationSettings(): ReactElement {
  const { t, formatClockTime } = useFormatter();
  const { notifications } = useServices();
  const settings = useNotificationSettingsStore();
  const hasPermission = useNotificationPermissionStore();
  const [firstPlace] = usePlaces();

  useForegroundEffect(() => void updateNotificationPermission(notifications));

  return (
    <>
      <ListGroup title={t('notifications.settings.title')}>
        <NotificationSwitch kind="morning" />
        {settings.morning && <MorningTimeRow minutes={settings.morningMinutes} />}
        {settings.morning && firstPlace && (
          <MorningPreview place={firstPlace} minutes={settings.morningMinutes} />
        )}
      </ListGroup>
      {/* Between the two groups, so that it is in view from every switch. */}
      {!hasPermission && hasAnyNotification(settings) && <PermissionBanner />}
      <ListGroup
        title={t('notifications.settings.alertsTitle')}
        footer={t('notifications.settings.alertsFooter', {
          start: formatClockTime(QUIET_START_MINUTES),
          end: formatClockTime(QUIET_END_MINUTES),
        })}
      >
        {ALERT_KINDS.map((kind) => (
          <NotificationSwitch key={kind} kind={kind} />
        ))}
      </ListGroup>
    </>
  );
}
