import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'Pagi yang cerah',
      clear: 'Langit pagi cerah',
      partlyCloudy: 'Pagi cerah berawan',
      overcast: 'Pagi yang mendung',
      fog: 'Pagi berkabut',
      rain: 'Hujan pagi ini',
      snow: 'Pagi bersalju',
    },
    afternoon: {
      sunny: 'Siang yang cerah',
      clear: 'Langit siang cerah',
      partlyCloudy: 'Siang cerah berawan',
      overcast: 'Siang yang mendung',
      fog: 'Siang berkabut',
      rain: 'Hujan siang ini',
      snow: 'Siang bersalju',
    },
    evening: {
      sunny: 'Sore yang cerah',
      clear: 'Petang yang cerah',
      partlyCloudy: 'Petang cerah berawan',
      overcast: 'Petang yang mendung',
      fog: 'Petang berkabut',
      rain: 'Hujan petang ini',
      snow: 'Petang bersalju',
    },
    night: {
      sunny: 'Malam yang terang',
      clear: 'Malam yang cerah',
      partlyCloudy: 'Malam cerah berawan',
      overcast: 'Malam berawan',
      fog: 'Malam berkabut',
      rain: 'Hujan malam ini',
      snow: 'Malam bersalju',
    },
  },
  severe: {
    thunder: 'Ada petir, hati-hati',
    freezingRain: 'Hujan beku, awas licin',
    heavyRain: 'Hujan turun deras',
    heavySnow: 'Salju lebat, berangkat lebih awal',
    wind: 'Angin kencang, hati-hati',
    heat: 'Sangat terik, berteduhlah',
    cold: 'Dingin menusuk',
  },
};
