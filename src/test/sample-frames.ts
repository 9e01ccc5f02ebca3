import { buildSceneFrame } from '@/services/scene/build-scene-frame';
import type { Scene, SceneComposition } from '@/services/scene/scene';
import type { SceneFrame } from '@/services/scene/scene-format';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildFormatter } from '@/test/formatter-builder';

interface Sample {
  time: string;
  weatherCode: number;
  temperature: number;
  cloudCoverPercent?: number;
  windSpeedKmh?: number;
  precipitationProbability?: number;
  snowDepthCm?: number;
}

/** The sun rises at 06:00 and sets at 20:00. */
// prettier-ignore
export const SAMPLES: Record<string, Sample> = {
  dawn: { time: '06:05', weatherCode: 1, temperature: 8 },
  noon: { time: '12:00', weatherCode: 2, temperature: 24 },
  dusk: { time: '19:56', weatherCode: 1, temperature: 17 },
  night: { time: '23:30', weatherCode: 0, temperature: 12, cloudCoverPercent: 20 },
  cloud: { time: '14:00', weatherCode: 3, temperature: 17, precipitationProbability: 40 },
  fog: { time: '08:30', weatherCode: 45, temperature: 6 },
  rain: { time: '15:00', weatherCode: 63, temperature: 13, windSpeedKmh: 22, precipitationProbability: 90 },
  snow: { time: '11:00', weatherCode: 73, temperature: -4, precipitationProbability: 90, snowDepthCm: 12 },
  thunder: { time: '17:00', weatherCode: 95, temperature: 21, windSpeedKmh: 45, precipitationProbability: 90 },
  golden: { time: '19:25', weatherCode: 2, temperature: 30, cloudCoverPercent: 70 },
  twilight: { time: '20:15', weatherCode: 1, temperature: 17 },
  drizzle: { time: '10:00', weatherCode: 53, temperature: 11, precipitationProbability: 60 },
  wind: { time: '10:00', weatherCode: 2, temperature: 14, windSpeedKmh: 55 },
  frost: { time: '10:00', weatherCode: 0, temperature: -8, snowDepthCm: 20 },
  'night-rain': { time: '22:00', weatherCode: 65, temperature: 9, precipitationProbability: 90 },
  'night-snow': { time: '22:00', weatherCode: 75, temperature: -6, windSpeedKmh: 25, precipitationProbability: 90, snowDepthCm: 20 },
};

export function buildSampleFrame(
  scene: Scene,
  sampleName: string,
  composition: SceneComposition,
): SceneFrame {
  const sample = SAMPLES[sampleName];
  if (!sample) {
    throw new Error(
      `Unknown sample "${sampleName}". Expected one of: ${Object.keys(SAMPLES).join(', ')}.`,
    );
  }
  const { time, temperature, ...hourly } = sample;
  const now = getTestInstant(time);
  const forecast = buildForecast({
    now,
    hourly: { ...hourly, temperature, apparentTemperature: temperature },
    daily: { minTemperature: temperature - 3, maxTemperature: temperature + 3 },
  });
  const place = { latitude: 48.21, longitude: 16.37 };
  return buildSceneFrame({ scene, place, forecast, now, composition, formatter: buildFormatter() });
}
