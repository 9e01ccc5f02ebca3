import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirectionHost } from '@/services/services';

export const deviceLayoutDirection: LayoutDirectionHost = {
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    // Native views read the direction only at start-up.
    if (I18nManager.isRTL !== isRightToLeft) void reloadAppAsync('Layout direction changed');
  },
};
