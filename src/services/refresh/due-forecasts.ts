import { HOUR_MS } from '@/constants/durations';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { refreshForecast, type ForecastDependencies } from '@/services/forecast/forecast.service';
import { isFresh, isYoungerThan } from '@/services/forecast/freshness';
import {
  hasAnyAlert,
  notificationSettingsRepo,
} from '@/services/notifications/notification-settings.repo';
import type { Place } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { findPlaceOrFirst } from '@/services/places/places.service';
import { settingsRepo } from '@/services/settings/settings.repo';
import { wallpaperSettingsRepo } from '@/services/wallpaper/wallpaper-settings.repo';

const ALERT_FORECAST_MAX_AGE_MS = 6 * HOUR_MS;

/**
 * Fetches the first, widget and wallpaper places once their cache has expired, and, while an alert
 * is on, the others every 6 hours. A place whose request fails keeps its cache.
 */
export async function refreshDueForecasts(dependencies: ForecastDependencies): Promise<void> {
  const { places } = await placesRepo.read();
  const displayedPlaces = [
    places[0],
    findPlaceOrFirst(places, (await settingsRepo.read()).widgetPlaceId),
    findPlaceOrFirst(places, (await wallpaperSettingsRepo.read()).placeId),
  ];
  const isAnyAlertOn = hasAnyAlert(await notificationSettingsRepo.read());
  const now = dependencies.clock.getNow();

  async function isDue(place: Place): Promise<boolean> {
    const isDisplayed = displayedPlaces.includes(place);
    if (!isDisplayed && !isAnyAlertOn) return false;
    const forecast = await forecastRepo.read(place);
    if (!forecast) return true;
    return isDisplayed
      ? !isFresh(forecast, now)
      : !isYoungerThan(forecast, now, ALERT_FORECAST_MAX_AGE_MS);
  }

  await Promise.allSettled(
    places.map(async (place) => {
      if (await isDue(place)) await refreshForecast(place, dependencies);
    }),
  );
}
