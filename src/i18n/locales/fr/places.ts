import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'Ma position',
  add: 'Ajouter un lieu',
  count: '{{used}} sur {{limit}}',
  hint: 'Faites glisser la poignée pour réordonner. Balayez un lieu pour le supprimer.',
  singleHint:
    'Ajoutez vos destinations, puis balayez pour passer de l’une à l’autre dans Aujourd’hui.',
  noForecast: 'Pas encore de prévisions',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: 'Monter',
  moveDown: 'Descendre',
  delete: 'Supprimer',
  deleted: 'Lieu supprimé\u00a0: {{name}}',
  undo: 'Annuler',
  locationDescription: 'Vous suit dans vos déplacements',
};
