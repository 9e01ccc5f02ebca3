import type { Formatter } from '@/lib/formatter';
import type { Forecast } from '@/services/forecast/forecast';
import { isStale } from '@/services/forecast/freshness';

export type AirQualityBand =
  | 'good'
  | 'moderate'
  | 'sensitive'
  | 'unhealthy'
  | 'veryUnhealthy'
  | 'hazardous';

export interface AirQuality {
  /** US AQI. */
  index: number;
  band: AirQualityBand;
}

function getBand(index: number): AirQualityBand {
  if (index <= 50) return 'good';
  if (index <= 100) return 'moderate';
  if (index <= 150) return 'sensitive';
  if (index <= 200) return 'unhealthy';
  return index <= 300 ? 'veryUnhealthy' : 'hazardous';
}

/** The index is one value from the time of the fetch, so a stale forecast gives null. */
export function getAirQuality(forecast: Forecast, now: number): AirQuality | null {
  if (forecast.aqi === null || isStale(forecast, now)) return null;
  const index = Math.round(forecast.aqi);
  return { index, band: getBand(index) };
}

/** Returns the band in words ("Moderate") and what to do about it. */
export function describeAirQuality(
  { band }: AirQuality,
  { t }: Formatter,
): { label: string; guidance: string } {
  return {
    label: t(`advice.airQuality.${band}.label`),
    guidance: t(`advice.airQuality.${band}.guidance`),
  };
}
