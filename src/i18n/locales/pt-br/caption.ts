import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'Manhã de sol',
      clear: 'Manhã de céu limpo',
      partlyCloudy: 'Manhã com algumas nuvens',
      overcast: 'Manhã cinzenta',
      fog: 'Manhã de neblina',
      rain: 'Manhã chuvosa',
      snow: 'Manhã de neve',
    },
    afternoon: {
      sunny: 'Tarde de sol',
      clear: 'Tarde de céu limpo',
      partlyCloudy: 'Tarde com algumas nuvens',
      overcast: 'Tarde cinzenta',
      fog: 'Tarde de neblina',
      rain: 'Tarde chuvosa',
      snow: 'Tarde de neve',
    },
    evening: {
      sunny: 'Fim de tarde com sol',
      clear: 'Fim de dia com céu limpo',
      partlyCloudy: 'Fim de dia com algumas nuvens',
      overcast: 'Fim de dia nublado',
      fog: 'Fim de dia com neblina',
      rain: 'Fim de dia chuvoso',
      snow: 'Fim de dia com neve',
    },
    night: {
      sunny: 'Noite clara',
      clear: 'Noite de céu limpo',
      partlyCloudy: 'Noite com algumas nuvens',
      overcast: 'Noite nublada',
      fog: 'Noite de neblina',
      rain: 'Noite chuvosa',
      snow: 'Noite de neve',
    },
  },
  severe: {
    thunder: 'Trovoadas por perto, cuidado',
    freezingRain: 'Chuva congelante, cuidado ao andar',
    heavyRain: 'Está caindo um toró',
    heavySnow: 'Muita neve, saia mais cedo',
    wind: 'Vento forte, segure o chapéu',
    heat: 'Muito calor, fique na sombra',
    cold: 'Frio de rachar',
  },
};
