import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: {
    hours: '48 heures',
    days: '7 jours',
  },
  columns: {
    am: 'Matin',
    pm: 'Apr.-m.',
  },
  today: 'Auj.',
  updated: 'Mis à jour à {{time}}',
  updatedOn: 'Mis à jour le {{date}} à {{time}}',
  refresh: 'Actualiser',
  hourLabel:
    '{{time}}\u00a0: {{condition}}, {{temperature}}, {{chance}} de risque de pluie, vent à {{wind}}',
  dayLabel:
    '{{date}}. Matin\u00a0: {{amCondition}}, {{amChance}} de risque de pluie. Après-midi\u00a0: {{pmCondition}}, {{pmChance}} de risque de pluie. Minimale {{low}}, maximale {{high}}.',
  dayHint: 'Touchez un jour pour le lever et le coucher du soleil, les UV et le vent.',
  details: {
    daylight: 'Durée du jour',
    sunrise: 'Lever du soleil',
    sunset: 'Coucher du soleil',
    uv: 'UV max.',
    wind: 'Vent max.',
  },
  banner: {
    offline: 'Vous êtes hors ligne',
    server: 'Mise à jour impossible',
    stale: 'Ces prévisions sont anciennes',
    offlineStale: 'Hors ligne, prévisions anciennes',
  },
  unavailable: {
    title: 'Pas de connexion, réessayez',
    offline: 'Les prévisions s’afficheront dès le retour de la connexion.',
    server: 'Le service météo ne répond pas. Il devrait revenir sous peu.',
  },
  expired: {
    title: 'Ces prévisions ont expiré',
    description: 'Actualisez pour voir la semaine à venir.',
  },
};
