import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';
import { useGoBack } from '@/hooks/use-go-back';

export function PaywallSuccess({ status }: { status: 'plus' | 'preview' }): ReactElement {
  const { t } = useFormatter();
  const goBack = useGoBack();
  const title = t(`plus.success.${status}.title`);
  useAnnouncement(title);
  return (
    <View className="gap-3 pb-3">
      <Card accessible role="alert" testID="paywall-success" className="items-center gap-1">
        <Icon icon={CircleCheck} size={36} color="dry" />
        <Text variant="heading" className="mt-1 text-center text-[18px] leading-[24px]">
          {title}
        </Text>
        <Text variant="detail" className="text-center">
          {t(`plus.success.${status}.body`)}
        </Text>
      </Card>
      <Button label={t('plus.success.continue')} onPress={goBack} testID="paywall-continue" />
    </View>
  );
}
