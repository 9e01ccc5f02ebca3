export const forecast = {
  sections: { hours: '48 hours', days: '7 days' },
  columns: { am: 'AM', pm: 'PM' },
  today: 'Today',
  updated: 'Updated {{time}}',
  updatedOn: 'Updated {{date}}, {{time}}',
  refresh: 'Refresh',
  hourLabel: '{{time}}: {{condition}}, {{temperature}}, {{chance}} chance of rain, wind {{wind}}',
  dayLabel:
    '{{date}}. Morning: {{amCondition}}, {{amChance}} chance of rain. Afternoon: {{pmCondition}}, {{pmChance}} chance of rain. Low {{low}}, high {{high}}.',
  dayHint: 'Tap a day for sunrise, sunset, UV and wind.',
  details: {
    daylight: 'Daylight',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    uv: 'Highest UV',
    wind: 'Strongest wind',
  },
  banner: {
    offline: 'You are offline',
    server: 'Cannot update right now',
    stale: 'This forecast is out of date',
    offlineStale: 'Offline and out of date',
  },
  unavailable: {
    title: 'No connection — try again',
    offline: 'The forecast will appear as soon as you are back online.',
    server: 'The weather service is not answering. It should be back shortly.',
  },
  expired: {
    title: 'No days left in this forecast',
    description: 'Refresh to see the week ahead.',
  },
};
