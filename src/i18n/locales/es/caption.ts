import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'Una mañana de sol',
      clear: 'Una mañana despejada',
      partlyCloudy: 'Algunas nubes esta mañana',
      overcast: 'Una mañana gris',
      fog: 'Una mañana de niebla',
      rain: 'Una mañana de lluvia',
      snow: 'Una mañana de nieve',
    },
    afternoon: {
      sunny: 'Una tarde de sol',
      clear: 'Una tarde despejada',
      partlyCloudy: 'Algunas nubes esta tarde',
      overcast: 'Una tarde gris',
      fog: 'Una tarde de niebla',
      rain: 'Una tarde de lluvia',
      snow: 'Una tarde de nieve',
    },
    evening: {
      sunny: 'El día termina con sol',
      clear: 'El día termina despejado',
      partlyCloudy: 'El día termina con algunas nubes',
      overcast: 'El día termina nublado',
      fog: 'El día termina con niebla',
      rain: 'El día termina con lluvia',
      snow: 'El día termina con nieve',
    },
    night: {
      sunny: 'Una noche luminosa',
      clear: 'Una noche despejada',
      partlyCloudy: 'Algunas nubes esta noche',
      overcast: 'Una noche nublada',
      fog: 'Una noche de niebla',
      rain: 'Una noche de lluvia',
      snow: 'Una noche de nieve',
    },
  },
  severe: {
    thunder: 'Hay tormenta, ten cuidado',
    freezingRain: 'Lluvia helada, pisa con cuidado',
    heavyRain: 'Llueve a cántaros',
    heavySnow: 'Nieva mucho, sal con tiempo',
    wind: 'Viento fuerte, ve con cuidado',
    heat: 'Mucho calor, busca la sombra',
    cold: 'Hace un frío glacial',
  },
};
