import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'Paraguas o no, en una frase.',
  languageTitle: 'Elige tu idioma',
  continue: 'Continuar',
  placeTitle: '¿Dónde está tu cielo?',
  searchCity: 'Buscar una ciudad',
  benefits: {
    advice: {
      title: 'Entérate antes de salir',
      description: 'Qué llevar y qué ponerte.',
    },
    sky: {
      title: 'Tu cielo, en vivo',
      description: 'Paisajes que cambian con el tiempo.',
    },
    privacy: {
      title: 'Sin cuenta',
      description: 'Tus lugares se quedan en este teléfono.',
    },
  },
};
