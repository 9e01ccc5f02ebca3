import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'Sensação de {{feelsLike}} · {{low}} a {{high}}',
  explainHint: 'Mostra os motivos, hora a hora',
  airQuality: 'Qualidade do ar: {{band}}',
  tip: 'Dica do dia',
  tiles: {
    today: {
      am: 'Manhã',
      pm: 'Tarde',
    },
    tomorrow: {
      am: 'Amanhã cedo',
      pm: 'Amanhã à tarde',
    },
    label: '{{title}}: {{condition}}, {{chance}} de chance de chuva',
    passedLabel: '{{title}}, já passou: {{condition}}, {{chance}} de chance de chuva',
  },
  explanation: {
    title: 'Por que esta recomendação',
    hours: 'Hora a hora',
    tomorrow: 'Amanhã',
    rule: 'Como o Skysill decide',
    decidingHour: 'O horário decisivo',
    hourLabel: '{{time}}: {{condition}}, {{chance}} de chance, {{amount}}',
  },
};
