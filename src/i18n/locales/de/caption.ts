import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'Ein sonniger Morgen',
      clear: 'Ein klarer Morgen',
      partlyCloudy: 'Ein paar Wolken am Morgen',
      overcast: 'Ein grauer Morgen',
      fog: 'Ein nebliger Morgen',
      rain: 'Ein nasser Morgen',
      snow: 'Ein verschneiter Morgen',
    },
    afternoon: {
      sunny: 'Ein sonniger Nachmittag',
      clear: 'Ein klarer Nachmittag',
      partlyCloudy: 'Ein paar Wolken am Nachmittag',
      overcast: 'Ein grauer Nachmittag',
      fog: 'Ein nebliger Nachmittag',
      rain: 'Ein nasser Nachmittag',
      snow: 'Ein verschneiter Nachmittag',
    },
    evening: {
      sunny: 'Ein schöner Abend',
      clear: 'Ein klarer Abend',
      partlyCloudy: 'Ein paar Wolken am Abend',
      overcast: 'Ein trüber Abend',
      fog: 'Ein nebliger Abend',
      rain: 'Ein nasser Abend',
      snow: 'Ein verschneiter Abend',
    },
    night: {
      sunny: 'Eine helle Nacht',
      clear: 'Eine klare Nacht',
      partlyCloudy: 'Ein paar Wolken in der Nacht',
      overcast: 'Eine bewölkte Nacht',
      fog: 'Eine neblige Nacht',
      rain: 'Eine nasse Nacht',
      snow: 'Eine verschneite Nacht',
    },
  },
  severe: {
    thunder: 'Gewitter, pass auf dich auf',
    freezingRain: 'Eisregen, Vorsicht glatt',
    heavyRain: 'Es schüttet',
    heavySnow: 'Starker Schneefall, plane mehr Zeit ein',
    wind: 'Starker Wind, halt den Hut fest',
    heat: 'Sehr heiß, bleib im Schatten',
    cold: 'Klirrend kalt',
  },
};
