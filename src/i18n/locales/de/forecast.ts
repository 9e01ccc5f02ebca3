import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: { hours: '48 Stunden', days: '7 Tage' },
  columns: { am: 'Vorm.', pm: 'Nachm.' },
  today: 'Heute',
  updated: 'Stand {{time}}',
  updatedOn: 'Stand {{date}}, {{time}}',
  refresh: 'Neu laden',
  hourLabel: '{{time}}: {{condition}}, {{temperature}}, {{chance}} Regenrisiko, Wind {{wind}}',
  dayLabel:
    '{{date}}. Vormittag: {{amCondition}}, {{amChance}} Regenrisiko. Nachmittag: {{pmCondition}}, {{pmChance}} Regenrisiko. Tiefstwert {{low}}, Höchstwert {{high}}.',
  dayHint: 'Tippe auf einen Tag für Sonnenzeiten, UV und Wind.',
  details: {
    daylight: 'Tageslicht',
    sunrise: 'Aufgang',
    sunset: 'Untergang',
    uv: 'UV-Index',
    wind: 'Wind bis',
  },
  banner: {
    offline: 'Du bist offline',
    server: 'Gerade keine neuen Daten',
    stale: 'Diese Prognose ist veraltet',
    offlineStale: 'Offline und veraltet',
  },
  unavailable: {
    title: 'Keine Verbindung – versuche es erneut',
    offline: 'Die Prognose erscheint, sobald du wieder online bist.',
    server: 'Der Wetterdienst antwortet nicht. Er sollte gleich wieder da sein.',
  },
  expired: {
    title: 'Diese Prognose ist abgelaufen',
    description: 'Lade sie neu, um die kommende Woche zu sehen.',
  },
};
