import type { WidgetTimeline } from './widget-timeline';

/** The home-screen widgets, which play a published timeline with no JavaScript running. */
export interface WidgetHost {
  /** Replaces the timeline atomically and redraws every widget. */
  publish(timeline: WidgetTimeline): Promise<void>;
  /** Deletes the timeline. The widgets then ask the user to open the app. */
  clear(): Promise<void>;
}
