import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'Parapluie ou pas, en une phrase.',
  languageTitle: 'Choisissez votre langue',
  continue: 'Continuer',
  placeTitle: 'Où est votre ciel\u00a0?',
  searchCity: 'Rechercher une ville',
  benefits: {
    advice: {
      title: 'L’essentiel avant de sortir',
      description: 'Quoi emporter et quoi porter.',
    },
    sky: {
      title: 'Votre ciel prend vie',
      description: 'Des paysages qui suivent la météo.',
    },
    privacy: {
      title: 'Sans compte',
      description: 'Vos lieux restent sur ce téléphone.',
    },
  },
};
