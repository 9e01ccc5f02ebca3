import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: '当前位置',
  add: '添加城市',
  count: '{{used}}/{{limit}}',
  hint: '拖动手柄可排序，滑动城市可删除。',
  singleHint: '添加常去的城市，就能在“今天”中滑动切换。',
  noForecast: '暂无预报',
  rowLabel: '{{name}}，{{time}}，{{condition}}，{{temperature}}。{{verdict}}',
  moveUp: '上移',
  moveDown: '下移',
  delete: '删除',
  deleted: '已删除{{name}}',
  undo: '撤销',
  locationDescription: '随你的位置自动更新',
};
