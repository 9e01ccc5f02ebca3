import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'Matinée ensoleillée',
      clear: 'Ciel dégagé ce matin',
      partlyCloudy: 'Quelques nuages ce matin',
      overcast: 'Matinée grise',
      fog: 'Matinée de brouillard',
      rain: 'Matinée pluvieuse',
      snow: 'Matinée neigeuse',
    },
    afternoon: {
      sunny: 'Après-midi ensoleillé',
      clear: 'Ciel dégagé cet après-midi',
      partlyCloudy: 'Quelques nuages cet après-midi',
      overcast: 'Après-midi gris',
      fog: 'Après-midi de brouillard',
      rain: 'Après-midi pluvieux',
      snow: 'Après-midi neigeux',
    },
    evening: {
      sunny: 'Belle soirée',
      clear: 'Ciel dégagé ce soir',
      partlyCloudy: 'Quelques nuages ce soir',
      overcast: 'Soirée nuageuse',
      fog: 'Soirée de brouillard',
      rain: 'Soirée pluvieuse',
      snow: 'Soirée neigeuse',
    },
    night: {
      sunny: 'Nuit lumineuse',
      clear: 'Nuit étoilée',
      partlyCloudy: 'Quelques nuages cette nuit',
      overcast: 'Nuit nuageuse',
      fog: 'Nuit de brouillard',
      rain: 'Nuit pluvieuse',
      snow: 'Nuit neigeuse',
    },
  },
  severe: {
    thunder: 'Temps orageux, prudence',
    freezingRain: 'Pluie verglaçante, ça glisse',
    heavyRain: 'Il pleut à verse',
    heavySnow: 'Forte neige, partez en avance',
    wind: 'Vent fort, tenez votre chapeau',
    heat: 'Forte chaleur, restez à l’ombre',
    cold: 'Froid glacial',
  },
};
