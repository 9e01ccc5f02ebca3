import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: '現在地',
  add: '地点を追加',
  count: '{{used}}/{{limit}}',
  hint: 'ハンドルをドラッグで並べ替え、スワイプで削除できます。',
  singleHint: 'よく行く地点を追加すると、「今日」でスワイプして切り替えられます。',
  noForecast: '予報はまだありません',
  rowLabel: '{{name}}、{{time}}、{{condition}}、{{temperature}}。{{verdict}}',
  moveUp: '上へ移動',
  moveDown: '下へ移動',
  delete: '削除',
  deleted: '{{name}}を削除しました',
  undo: '元に戻す',
  locationDescription: '移動に合わせて切り替わります',
};
