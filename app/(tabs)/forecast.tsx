import type { ReactElement } from 'react';

import { ForecastScreen } from '@/components/forecast/forecast-screen';
import { useSelectedPlace } from '@/stores/places-store';

export default function ForecastRoute(): ReactElement | null {
  const place = useSelectedPlace();
  return place ? <ForecastScreen place={place} /> : null;
}
