export const widget = {
  // Labels of at most 11 Latin letters, or the same width.
  am: 'Morning',
  pm: 'Afternoon',
  tomorrowAm: '{{weekday}} AM',
  tomorrowPm: '{{weekday}} PM',
  stale: 'Outdated',
  noPlace: { headline: 'Add a place', detail: 'Tap to choose your first one' },
  noForecast: { headline: 'No forecast yet', detail: 'Tap to load it' },
  expired: { headline: 'Time to refresh', detail: 'Tap for a new forecast' },
  settings: {
    title: 'Widget',
    place: 'Widget place',
    footer: 'To add it, touch and hold your home screen and find Skysill among the widgets.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Chance of rain: {{am}} in the morning, {{pm}} in the afternoon.',
    rainTomorrow: 'Chance of rain tomorrow: {{am}} in the morning, {{pm}} in the afternoon.',
    stale: 'This forecast is more than a day old.',
  },
};
