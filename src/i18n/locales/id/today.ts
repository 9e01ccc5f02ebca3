import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'Terasa {{feelsLike}} · {{low}} hingga {{high}}',
  explainHint: 'Menampilkan alasannya, per jam',
  airQuality: 'Kualitas udara: {{band}}',
  tip: 'Tips hari ini',
  tiles: {
    today: {
      am: 'Pagi',
      pm: 'Siang',
    },
    tomorrow: {
      am: 'Besok pagi',
      pm: 'Besok siang',
    },
    label: '{{title}}: {{condition}}, peluang hujan {{chance}}',
    passedLabel: '{{title}}, sudah lewat: {{condition}}, peluang hujan {{chance}}',
  },
  explanation: {
    title: 'Alasan saran ini',
    hours: 'Per jam',
    tomorrow: 'Besok',
    rule: 'Cara Skysill memutuskan',
    decidingHour: 'Jam penentu',
    hourLabel: '{{time}}: {{condition}}, peluang {{chance}}, {{amount}}',
  },
};
