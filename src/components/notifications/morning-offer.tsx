import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useServices } from '@/hooks/use-services';
import { mergeClasses } from '@/lib/class-names';
import {
  changeNotificationSettings,
  enableNotification,
  useNotificationSettingsStore,
} from '@/stores/notifications-store';
import { showToast } from '@/stores/toast-store';

/** Offers the morning notification until the user has answered once. */
export function MorningOffer(): ReactElement | null {
  const { t, formatClockTime } = useFormatter();
  const { notifications } = useServices();
  const { morning, morningMinutes, isOfferAnswered } = useNotificationSettingsStore();
  const isLargeText = useIsLargeText();
  if (morning || isOfferAnswered) return null;
  const time = formatClockTime(morningMinutes);
  const buttonClasses = mergeClasses('min-h-11 px-3 py-2', isLargeText ? 'w-full' : 'flex-1');

  async function acceptOffer(): Promise<void> {
    if (await enableNotification('morning', notifications)) {
      showToast({ message: t('notifications.offer.accepted', { time }) });
      return;
    }
    const onPress = (): void => void notifications.openSystemSettings();
    showToast({
      message: t('notifications.denied.title'),
      action: { label: t('common.openSettings'), onPress },
    });
  }

  return (
    <Card testID="morning-offer" className="gap-3">
      <View accessible className="flex-row flex-wrap items-center gap-3.5">
        <View className="size-12 items-center justify-center rounded-full bg-primary-muted">
          <Icon icon={Sunrise} size={22} color="primary" />
        </View>
        <View className={isLargeText ? 'w-full gap-0.5' : 'flex-1 gap-0.5'}>
          <Text variant="heading">{t('notifications.offer.title')}</Text>
          <Text variant="detail">{t('notifications.offer.body', { time })}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="plain"
          className={buttonClasses}
          label={t('notifications.offer.decline')}
          onPress={() => changeNotificationSettings({ isOfferAnswered: true })}
          testID="morning-offer-decline"
        />
        <Button
          variant="secondary"
          className={buttonClasses}
          label={t('notifications.offer.accept')}
          onPress={() => void acceptOffer()}
          testID="morning-offer-accept"
        />
      </View>
    </Card>
  );
}
