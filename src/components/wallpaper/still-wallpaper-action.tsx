import ImageDown from 'lucide-react-native/icons/image-down';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-formatter';
import { useRequirePlus } from '@/hooks/use-require-plus';
import type { SceneFrame } from '@/services/scene/scene-format';
import type { StillWallpaperHost } from '@/services/wallpaper/wallpaper-host';
import { useEntitlement } from '@/stores/entitlement-store';
import { showToast } from '@/stores/toast-store';

interface StillWallpaperActionProps {
  host: StillWallpaperHost;
  frame: SceneFrame;
}

/** Draws `frame` at screen size, below the screen, and shares it once it is complete. */
export function StillWallpaperAction({ host, frame }: StillWallpaperActionProps): ReactElement {
  const { t } = useFormatter();
  const { isUnlocked } = useEntitlement();
  const { width, height } = useWindowDimensions();
  const requirePlus = useRequirePlus();
  const stillRef = useRef<ComponentRef<typeof View>>(null);
  const [stillFrame, setStillFrame] = useState<SceneFrame | null>(null);

  function shareStill(): void {
    void host
      .shareStill(stillRef)
      .catch(() => showToast({ message: t('wallpaper.saveFailed') }))
      .finally(() => setStillFrame(null));
  }

  // A caption would go on showing this temperature as the present one.
  const drawStill = (): void => setStillFrame({ ...frame, caption: null });

  return (
    <>
      <Button
        icon={isUnlocked ? ImageDown : Lock}
        label={t('wallpaper.save')}
        isBusy={stillFrame !== null}
        onPress={() => requirePlus(drawStill)}
        testID="save-still"
      />
      {stillFrame && (
        <View
          ref={stillRef}
          collapsable={false}
          style={{ position: 'absolute', top: height, width, height }}
        >
          {/* One frame later, the native views that React has just committed are on screen. */}
          <SceneView
            frame={stillFrame}
            isAnimated={false}
            onReady={() => requestAnimationFrame(shareStill)}
          />
        </View>
      )}
    </>
  );
}
