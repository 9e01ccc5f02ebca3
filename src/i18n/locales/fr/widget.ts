import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'Matin',
  pm: 'Après-midi',
  tomorrowAm: '{{weekday}} matin',
  tomorrowPm: '{{weekday}} ap.-m.',
  stale: 'Ancien',
  noPlace: {
    headline: 'Ajoutez un lieu',
    detail: 'Touchez pour choisir le premier',
  },
  noForecast: {
    headline: 'Aucune prévision',
    detail: 'Touchez pour la charger',
  },
  expired: {
    headline: 'À actualiser',
    detail: 'Touchez pour mettre à jour',
  },
  settings: {
    title: 'Widget',
    place: 'Lieu du widget',
    footer:
      'Pour l’ajouter, faites un appui long sur l’écran d’accueil et cherchez Skysill parmi les widgets.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Risque de pluie\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
    rainTomorrow: 'Risque de pluie demain\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
    stale: 'Ces prévisions datent de plus d’un jour.',
  },
};
