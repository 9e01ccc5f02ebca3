import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/layout/back-button';
import { HeaderScene } from '@/components/layout/header-scene';
import { LightStatusBar } from '@/components/layout/light-status-bar';
import { SceneText } from '@/components/ui/scene-text';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';

const SCENE_HEIGHT_FRACTION = 0.44;

interface OnboardingLayoutProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
  /** The buttons, which stay in view while the content scrolls. */
  footer: ReactNode;
}

export function OnboardingLayout(props: OnboardingLayoutProps): ReactElement {
  const { title, onBack, children, footer } = props;
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const sceneHeight = useWindowDimensions().height * SCENE_HEIGHT_FRACTION;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <HeaderScene scene={DEFAULT_SCENE} place={null} forecast={null} height={sceneHeight} />
      <ScrollView contentContainerClassName="grow" showsVerticalScrollIndicator={false}>
        <View className="gap-1 px-5 pt-4 pb-6" style={{ minHeight: sceneHeight - insets.top }}>
          <SceneText role="heading" variant="title" className="text-[40px] leading-[48px]">
            Skysill
          </SceneText>
          <SceneText variant="heading" className="max-w-42 text-[18px] leading-[24px] font-medium">
            {t('onboarding.tagline')}
          </SceneText>
        </View>
        <View className="grow gap-3 rounded-t-2xl bg-background px-4 pt-3 pb-2">
          <View className="min-h-11 flex-row items-center">
            {onBack && <BackButton onPress={onBack} className="-ms-2" />}
            <Text role="heading" variant="headline" className="flex-1 px-1">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
      <View className="gap-2 bg-background px-4 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
        {footer}
      </View>
    </View>
  );
}
