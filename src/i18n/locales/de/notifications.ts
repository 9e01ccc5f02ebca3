import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Regen: {{am}} vormittags, {{pm}} nachmittags.',
      tomorrow: 'Regen morgen: {{am}} vormittags, {{pm}} nachmittags.',
    },
    snow: {
      today: 'Schnee: {{am}} vormittags, {{pm}} nachmittags.',
      tomorrow: 'Schnee morgen: {{am}} vormittags, {{pm}} nachmittags.',
    },
  },
  alerts: {
    heat: {
      title: 'Heute heiß: bis {{value}}',
      body: 'Nimm Wasser mit und bleib am Nachmittag im Schatten.',
    },
    uv: {
      title: 'Heute starke Sonne: UV-Index {{value}}',
      body: 'Trag Sonnencreme und einen Hut, vor allem mittags.',
    },
    wind: {
      title: 'Heute starker Wind: bis {{value}}',
      body: 'Sichere lose Dinge draußen und pass auf dem Rad auf.',
    },
    colder: {
      title: 'Morgen {{value}} kälter',
      body: 'Leg dir heute Abend eine Schicht mehr raus.',
    },
    warmer: { title: 'Morgen {{value}} wärmer', body: 'Plane eine Schicht weniger ein als heute.' },
  },
  offer: {
    title: 'Bescheid wissen, bevor du gehst',
    body: 'Erfahre täglich um {{time}}, ob du einen Schirm brauchst und was du anziehst.',
    accept: 'Einschalten',
    decline: 'Nein danke',
    accepted: 'Auf {{time}} gestellt. Die Uhrzeit änderst du in den Optionen.',
  },
  denied: {
    title: 'Mitteilungen sind blockiert',
    description: 'Erlaube sie für Skysill in den Einstellungen deines Handys.',
  },
  settings: {
    title: 'Mitteilungen',
    morning: { label: 'Mitteilung am Morgen', description: 'Der Schirmtipp für deinen ersten Ort' },
    time: 'Uhrzeit',
    saveTime: 'Speichern',
    preview: 'Vorschau',
    noPreview: 'Die Vorschau erscheint, sobald die Vorhersage geladen ist.',
    alertsTitle: 'Wetterhinweise',
    alertsFooter:
      'Für alle deine Orte, jeweils höchstens einmal am Tag. Zwischen {{start}} und {{end}} kommt kein Hinweis.',
    heat: { label: 'Hitze', description: 'Höchstwert ab {{value}}' },
    uv: { label: 'Starke Sonne', description: 'UV-Index ab {{value}}' },
    wind: { label: 'Starker Wind', description: 'Ab {{value}}' },
    swing: {
      label: 'Temperatursprung',
      description: 'Morgen mindestens {{value}} wärmer oder kälter',
    },
  },
};
