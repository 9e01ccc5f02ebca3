import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'Schirm oder nicht, in einer Zeile.',
  languageTitle: 'Wähle deine Sprache',
  continue: 'Weiter',
  placeTitle: 'Wo ist dein Himmel?',
  searchCity: 'Stadt suchen',
  benefits: {
    advice: {
      title: 'Bescheid wissen an der Tür',
      description: 'Was du mitnimmst und was du anziehst.',
    },
    sky: { title: 'Dein Himmel, lebendig', description: 'Landschaften, die deinem Wetter folgen.' },
    privacy: { title: 'Kein Konto', description: 'Deine Orte bleiben auf diesem Handy.' },
  },
};
