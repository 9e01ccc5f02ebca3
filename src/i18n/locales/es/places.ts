import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'Ubicación actual',
  add: 'Añadir un lugar',
  count: '{{used}} de {{limit}}',
  hint: 'Arrastra el control para ordenar. Desliza un lugar para eliminarlo.',
  singleHint: 'Añade los lugares a los que viajas y desliza en Hoy para pasar de uno a otro.',
  noForecast: 'Aún sin pronóstico',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: 'Subir',
  moveDown: 'Bajar',
  delete: 'Eliminar',
  deleted: 'Se eliminó {{name}}',
  undo: 'Deshacer',
  locationDescription: 'Te sigue cuando viajas',
};
