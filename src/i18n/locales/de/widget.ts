import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'Vormittag',
  pm: 'Nachmittag',
  tomorrowAm: '{{weekday}} vorm.',
  tomorrowPm: '{{weekday}} nachm.',
  stale: 'Veraltet',
  noPlace: { headline: 'Füge einen Ort hinzu', detail: 'Tippe, um ihn auszuwählen' },
  noForecast: { headline: 'Noch keine Vorhersage', detail: 'Tippe, um sie zu laden' },
  expired: { headline: 'Zeit zum Aktualisieren', detail: 'Tippe für eine neue Vorhersage' },
  settings: {
    title: 'Widget',
    place: 'Ort des Widgets',
    footer:
      'Zum Hinzufügen hältst du den Startbildschirm gedrückt und wählst Skysill unter den Widgets.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Regenrisiko: {{am}} am Vormittag, {{pm}} am Nachmittag.',
    rainTomorrow: 'Regenrisiko morgen: {{am}} am Vormittag, {{pm}} am Nachmittag.',
    stale: 'Diese Vorhersage ist älter als ein Tag.',
  },
};
