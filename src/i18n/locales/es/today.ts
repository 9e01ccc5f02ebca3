import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'Sensación de {{feelsLike}} · {{low}} a {{high}}',
  explainHint: 'Muestra los motivos, hora por hora',
  airQuality: 'Calidad del aire: {{band}}',
  tip: 'Consejo del día',
  tiles: {
    today: {
      am: 'Esta mañana',
      pm: 'Esta tarde',
    },
    tomorrow: {
      am: 'Mañana a.\u00a0m.',
      pm: 'Mañana p.\u00a0m.',
    },
    label: '{{title}}: {{condition}}, {{chance}} de probabilidad de lluvia',
    passedLabel: '{{title}}, ya pasó: {{condition}}, {{chance}} de probabilidad de lluvia',
  },
  explanation: {
    title: 'Por qué lo recomendamos',
    hours: 'Hora por hora',
    tomorrow: 'Mañana',
    rule: 'Cómo decide Skysill',
    decidingHour: 'La hora decisiva',
    hourLabel: '{{time}}: {{condition}}, {{chance}} de probabilidad, {{amount}}',
  },
};
