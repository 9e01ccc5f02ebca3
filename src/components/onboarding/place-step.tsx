import Image from 'lucide-react-native/icons/image';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentLocation, type SaveFailure } from '@/hooks/use-current-location';
import { useFormatter } from '@/hooks/use-formatter';

import { OnboardingLayout } from './onboarding-layout';

const BENEFITS = [
  { key: 'advice', icon: Umbrella },
  { key: 'sky', icon: Image },
  { key: 'privacy', icon: ShieldCheck },
] as const;

interface PlaceStepProps {
  onBack: () => void;
  onSearch: (failure?: SaveFailure) => void;
}

export function PlaceStep({ onBack, onSearch }: PlaceStepProps): ReactElement {
  const { t } = useFormatter();
  const { isLocating, locate } = useCurrentLocation({ onFailure: onSearch });
  return (
    <OnboardingLayout
      title={t('onboarding.placeTitle')}
      onBack={onBack}
      footer={
        <>
          <Button
            icon={Navigation}
            label={t(isLocating ? 'common.locating' : 'common.useMyLocation')}
            isBusy={isLocating}
            onPress={locate}
            testID="onboarding-location"
          />
          <Button
            variant="secondary"
            icon={Search}
            label={t('onboarding.searchCity')}
            onPress={() => onSearch()}
            testID="onboarding-search"
          />
        </>
      }
    >
      <View className="grow justify-evenly gap-3 px-1 pb-3">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} accessible className="flex-row items-center gap-3.5">
            <View className="size-11 items-center justify-center rounded-xl bg-primary-muted">
              <Icon icon={icon} size={22} color="primary" />
            </View>
            <View className="flex-1">
              <Text variant="heading">{t(`onboarding.benefits.${key}.title`)}</Text>
              <Text variant="detail">{t(`onboarding.benefits.${key}.description`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </OnboardingLayout>
  );
}
