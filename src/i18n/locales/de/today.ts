import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'Gefühlt {{feelsLike}} · {{low}} bis {{high}}',
  explainHint: 'Zeigt die Gründe, Stunde für Stunde',
  airQuality: 'Luftqualität: {{band}}',
  tip: 'Tipp des Tages',
  tiles: {
    today: { am: 'Vormittag', pm: 'Nachmittag' },
    tomorrow: { am: 'Morgen Vorm.', pm: 'Morgen Nachm.' },
    label: '{{title}}: {{condition}}, {{chance}} Regenrisiko',
    passedLabel: '{{title}}, schon vorbei: {{condition}}, {{chance}} Regenrisiko',
  },
  explanation: {
    title: 'Warum dieser Rat',
    hours: 'Stunde für Stunde',
    tomorrow: 'Morgen',
    rule: 'So entscheidet Skysill',
    decidingHour: 'Die entscheidende Stunde',
    hourLabel: '{{time}}: {{condition}}, {{chance}} Risiko, {{amount}}',
  },
};
