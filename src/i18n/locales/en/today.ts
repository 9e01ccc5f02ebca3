export const today = {
  temperatureSummary: 'Feels like {{feelsLike}} · {{low}} to {{high}}',
  explainHint: 'Shows the reasons, hour by hour',
  airQuality: 'Air quality: {{band}}',
  tip: 'Tip of the day',
  tiles: {
    today: { am: 'Morning', pm: 'Afternoon' },
    tomorrow: { am: 'Tomorrow AM', pm: 'Tomorrow PM' },
    label: '{{title}}: {{condition}}, {{chance}} chance of rain',
    passedLabel: '{{title}}, already over: {{condition}}, {{chance}} chance of rain',
  },
  explanation: {
    title: 'Why this advice',
    hours: 'Hour by hour',
    tomorrow: 'Tomorrow',
    rule: 'How Skysill decides',
    decidingHour: 'The hour that decided it',
    hourLabel: '{{time}}: {{condition}}, {{chance}} chance, {{amount}}',
  },
};
