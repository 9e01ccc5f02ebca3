import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/layout/light-status-bar';
import { IconButton } from '@/components/ui/icon-button';
import { ScenePicker } from '@/components/wallpaper/scene-picker';
import { useFormatter } from '@/hooks/use-formatter';
import { useGoBack } from '@/hooks/use-go-back';
import { useVerification } from '@/hooks/use-verification';
import { getChosenScene } from '@/services/wallpaper/wallpaper-scene';
import { useEntitlement } from '@/stores/entitlement-store';
import { changeWallpaperSettings, useWallpaperStore } from '@/stores/wallpaper-store';

import { PaywallScene, PaywallTitle } from './paywall-hero';
import { PaywallOffer } from './paywall-offer';
import { PaywallSuccess } from './paywall-success';
import { PlusBenefits } from './plus-benefits';

const SCENE_HEIGHT_FRACTION = 0.44;
/** The panel covers more of the scene, down to this fraction, before the offer has to scroll. */
const MIN_SCENE_HEIGHT_FRACTION = 0.35;
/** Gives spare height to the scene until it is fully shown, and only then to the panel. */
const SCENE_FLEX_GROW = 1000;
/** The scene continues behind the rounded corners of the panel. */
const PANEL_OVERLAP = 24;

export function PaywallScreen(): ReactElement {
  const { t } = useFormatter();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sceneHeight = Math.round(height * SCENE_HEIGHT_FRACTION);
  const scene = useWallpaperStore((settings) => getChosenScene('realistic', settings));
  const { status } = useEntitlement();
  // A user who comes here during the preview sees the offer.
  const [isJustUnlocked, setIsJustUnlocked] = useState(false);
  // The store may know of a subscription, an approval or a used preview that this device does not.
  useVerification(status !== 'plus');

  return (
    <View testID="paywall" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <PaywallScene scene={scene} height={sceneHeight + PANEL_OVERLAP} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View
          style={{
            flexGrow: SCENE_FLEX_GROW,
            minHeight: height * MIN_SCENE_HEIGHT_FRACTION - insets.top,
            maxHeight: sceneHeight - insets.top,
          }}
        >
          <PaywallTitle />
        </View>
        <View
          className="grow justify-between gap-3 rounded-t-3xl bg-background px-3 pt-3"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="gap-3">
            <ScenePicker
              selectedScene={scene}
              onSelect={({ id }) => changeWallpaperSettings({ realisticSceneId: id })}
            />
            <PlusBenefits />
          </View>
          {status === 'plus' || (status === 'preview' && isJustUnlocked) ? (
            <PaywallSuccess status={status} />
          ) : (
            <PaywallOffer onUnlock={() => setIsJustUnlocked(true)} />
          )}
        </View>
      </ScrollView>
      <View className="absolute end-3" style={{ top: insets.top + 4 }}>
        <IconButton
          icon={X}
          color="white"
          label={t('common.close')}
          onPress={goBack}
          testID="paywall-close"
          className="bg-black/40"
        />
      </View>
    </View>
  );
}
