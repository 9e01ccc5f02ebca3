import type { ReactElement } from 'react';

import { WEATHER_ARTWORK } from '@/components/icons/artwork.generated';
import { VectorIcon } from '@/components/icons/vector-icon';
import type { WeatherIconId } from '@/constants/weather-icons';

interface WeatherIconProps {
  id: WeatherIconId;
  size: number;
}

export function WeatherIcon({ id, size }: WeatherIconProps): ReactElement {
  return <VectorIcon artwork={WEATHER_ARTWORK[id]} size={size} />;
}
