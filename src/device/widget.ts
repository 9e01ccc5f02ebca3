import { requireNativeModule } from 'expo';

import type { WidgetHost } from '@/services/widget/widget-host';

interface NativeWidget {
  publish(timelineJson: string): Promise<void>;
  clear(): Promise<void>;
}

function getNativeWidget(): NativeWidget {
  return requireNativeModule<NativeWidget>('SkysillWidget');
}

/** App Widgets or WidgetKit, through modules/skysill-widget. */
export const deviceWidget: WidgetHost = {
  publish: async (timeline) => getNativeWidget().publish(JSON.stringify(timeline)),
  clear: async () => getNativeWidget().clear(),
};
