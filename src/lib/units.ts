import type { TemperatureUnit, WindUnit } from '@/constants/units';

const KMH_PER_UNIT: Record<WindUnit, number> = { kmh: 1, mph: 1.609344, ms: 3.6 };
const MM_PER_INCH = 25.4;

export function convertTemperature(celsius: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius;
}

export function convertTemperatureDifference(celsius: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? celsius * 1.8 : celsius;
}

export function convertWindSpeed(kmh: number, unit: WindUnit): number {
  return kmh / KMH_PER_UNIT[unit];
}

export function convertMmToInches(mm: number): number {
  return mm / MM_PER_INCH;
}

export function convertDegreesToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
