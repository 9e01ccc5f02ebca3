import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useRequirePlus } from '@/hooks/use-require-plus';
import { useServices } from '@/hooks/use-services';
import type { LiveWallpaperHost } from '@/services/wallpaper/wallpaper-host';
import { setLiveWallpaper } from '@/services/wallpaper/wallpaper.service';
import { useEntitlement } from '@/stores/entitlement-store';
import { showToast } from '@/stores/toast-store';
import { readWallpaperStatus, useIsWallpaperActive } from '@/stores/wallpaper-store';

/** The button that sets the live wallpaper, or the confirmation that the system shows it. */
export function LiveWallpaperAction({ host }: { host: LiveWallpaperHost }): ReactElement {
  const { t } = useFormatter();
  const { clock } = useServices();
  const { isUnlocked } = useEntitlement();
  const isActive = useIsWallpaperActive();
  const requirePlus = useRequirePlus();
  const [isBusy, setIsBusy] = useState(false);

  function setWallpaper(): void {
    setIsBusy(true);
    void setLiveWallpaper(host, clock)
      .then(() => readWallpaperStatus(host))
      .catch(() => showToast({ message: t('wallpaper.setFailed') }))
      .finally(() => setIsBusy(false));
  }

  if (isActive && isUnlocked) {
    return (
      <View
        accessible
        aria-live="polite"
        testID="wallpaper-active"
        className="min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-card px-4 py-1"
      >
        <Icon icon={CircleCheck} size={22} color="dry" />
        <View className="flex-1">
          <Text
            variant="detail"
            maxFontSizeMultiplier={1.4}
            className="font-semibold text-foreground"
          >
            {t('wallpaper.active.title')}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {t('wallpaper.active.body')}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Button
      icon={isUnlocked ? Smartphone : Lock}
      label={t('wallpaper.set')}
      isBusy={isBusy}
      onPress={() => requirePlus(setWallpaper)}
      testID="set-wallpaper"
    />
  );
}
