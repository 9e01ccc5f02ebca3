import { forecastRepo } from '@/services/forecast/forecast.repo';
import type { Place } from '@/services/places/place';
import { savePlace } from '@/services/places/places.service';
import { updateSettings } from '@/services/settings/settings.repo';

import { buildForecast, type ForecastOptions } from './forecast-builder';

/** Saves `place` with a cached forecast. */
export async function seedPlace(place: Place, options?: ForecastOptions): Promise<void> {
  await savePlace(place);
  await forecastRepo.save(place, buildForecast(options));
}

/** Stores the settings of a user who has finished onboarding and reads °C and km/h. */
export function seedSettings(): Promise<void> {
  return updateSettings({ temperatureUnit: 'celsius', windUnit: 'kmh', onboardingStep: 'place' });
}
