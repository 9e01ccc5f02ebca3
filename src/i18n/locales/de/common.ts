import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'Heute',
    forecast: 'Prognose',
    places: 'Orte',
    wallpaper: 'Hintergrund',
    settings: 'Optionen',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  loading: 'Wird geladen',
  now: 'Jetzt',
  tryAgain: 'Erneut versuchen',
  openSettings: 'Einstellungen',
  useMyLocation: 'Meinen Standort verwenden',
  locating: 'Standort wird gesucht',
  saveFailed: 'Das ließ sich nicht speichern. Gib Speicher frei und versuche es erneut.',
  planningNotice: 'Für die Alltagsplanung; kein Unwetterwarndienst.',
  providerCredit: 'Wetterdaten von Open-Meteo.com',
  failure: {
    title: 'Etwas ist schiefgelaufen',
    description: 'Deine Orte und Einstellungen sind unverändert.',
  },
};
