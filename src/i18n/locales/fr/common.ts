import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'Aujourd’hui',
    forecast: 'Prévisions',
    places: 'Lieux',
    wallpaper: 'Décor',
    settings: 'Réglages',
  },
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  loading: 'Chargement',
  now: 'Maint.',
  tryAgain: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  useMyLocation: 'Utiliser ma position',
  locating: 'Recherche de votre position',
  saveFailed: 'Enregistrement impossible. Libérez de l’espace et réessayez.',
  planningNotice: 'Pour organiser votre journée\u00a0; ce n’est pas un service d’alerte d’urgence.',
  providerCredit: 'Données météo\u00a0: Open-Meteo.com',
  failure: {
    title: 'Un problème est survenu',
    description: 'Vos lieux et vos réglages n’ont pas été modifiés.',
  },
};
