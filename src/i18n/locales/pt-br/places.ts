import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'Localização atual',
  add: 'Adicionar local',
  count: '{{used}} de {{limit}}',
  hint: 'Arraste a alça para reordenar. Deslize um local para excluí-lo.',
  singleHint: 'Adicione os locais para onde você viaja e deslize entre eles em Hoje.',
  noForecast: 'Ainda sem previsão',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: 'Mover para cima',
  moveDown: 'Mover para baixo',
  delete: 'Excluir',
  deleted: 'Você excluiu {{name}}',
  undo: 'Desfazer',
  locationDescription: 'Acompanha você nas viagens',
};
