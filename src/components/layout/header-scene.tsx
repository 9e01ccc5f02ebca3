import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/gradient';
import type { Forecast } from '@/services/forecast/forecast';
import type { Place } from '@/services/places/place';
import { getSkyColors } from '@/services/scene/sky-colors';
import { useNow } from '@/stores/device-store';

/** The scene continues behind the rounded corners of the panel below it. */
const PANEL_OVERLAP = 24;

interface HeaderSceneProps {
  place: Place | null;
  forecast: Forecast | null;
  /** From the top of the screen to the panel. */
  height: number;
}

/** The live scene at the top of a screen, behind its content. */
export function HeaderScene({ place, forecast, height }: HeaderSceneProps): ReactElement {
  const { top, bottom } = getSkyColors(place, forecast, useNow());
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0"
      style={{ height: height + PANEL_OVERLAP }}
    >
      <Gradient colors={[top, bottom]} />
    </View>
  );
}
