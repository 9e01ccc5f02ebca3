import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'Aktueller Standort',
  add: 'Ort hinzufügen',
  count: '{{used}} von {{limit}}',
  hint: 'Zum Sortieren am Griff ziehen. Zum Löschen wischen.',
  singleHint: 'Füge weitere Orte hinzu und wische unter „Heute“ zwischen ihnen.',
  noForecast: 'Noch keine Prognose',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  delete: 'Löschen',
  deleted: '{{name}} gelöscht',
  undo: 'Rückgängig',
  locationDescription: 'Folgt dir auf Reisen',
};
