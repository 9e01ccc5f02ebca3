export const WEATHER_ICON_IDS = [
  'clear-day',
  'clear-night',
  'mostly-clear-day',
  'mostly-clear-night',
  'partly-cloudy-day',
  'partly-cloudy-night',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'heavy-rain',
  'showers-day',
  'showers-night',
  'freezing-rain',
  'snow',
  'heavy-snow',
  'thunder',
  'unknown',
] as const;

export type WeatherIconId = (typeof WEATHER_ICON_IDS)[number];
