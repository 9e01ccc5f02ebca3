import { createFormatter } from '@/lib/formatter';
import { runIfChanged } from '@/lib/run-if-changed';
import { forecastRepo } from '@/services/forecast/forecast.repo';
import { getPlaceName } from '@/services/places/place-name';
import { placesRepo } from '@/services/places/places.repo';
import { findPlaceOrFirst } from '@/services/places/places.service';
import type { Services } from '@/services/services';
import { getDisplayOptions } from '@/services/settings/display-options';
import { settingsRepo } from '@/services/settings/settings.repo';

import { buildWidgetTimeline } from './build-widget-timeline';

/** Brings the widget up to date with the stored records. Does nothing if they are unchanged. */
export async function publishWidget({
  widget,
  clock,
}: Pick<Services, 'widget' | 'clock'>): Promise<void> {
  const settings = await settingsRepo.read();
  const place = findPlaceOrFirst((await placesRepo.read()).places, settings.widgetPlaceId) ?? null;
  const isNewInstallation = place === null && settings.onboardingStep === 'language';
  if (isNewInstallation) return runIfChanged(widget, 'cleared', () => widget.clear());

  const forecast = place && (await forecastRepo.read(place));
  const options = getDisplayOptions(settings);
  return runIfChanged(widget, JSON.stringify([place, forecast?.fetchedAt, options]), () => {
    const formatter = createFormatter(options);
    const placeName = place ? getPlaceName(place, formatter.t) : '';
    return widget.publish(
      buildWidgetTimeline({ place, placeName, forecast, formatter, now: clock.getNow() }),
    );
  });
}
