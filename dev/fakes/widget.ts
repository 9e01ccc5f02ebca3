import { create } from 'zustand';

import type { WidgetHost } from '@/services/widget/widget-host';
import type { WidgetTimeline } from '@/services/widget/widget-timeline';

/** What the simulated home screen shows. `timeline` is null until one is published. */
export const useFakeWidgetStore = create<{ timeline: WidgetTimeline | null }>(() => ({
  timeline: null,
}));

export const fakeWidget: WidgetHost = {
  publish: async (timeline) => useFakeWidgetStore.setState({ timeline }),
  clear: async () => useFakeWidgetStore.setState({ timeline: null }),
};
