import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: '현재 위치',
  add: '지역 추가',
  count: '{{used}}/{{limit}}',
  hint: '핸들을 끌어 순서를 바꾸고, 옆으로 밀어 삭제하세요.',
  singleHint: '자주 가는 지역을 추가하면 오늘 탭에서 넘겨 볼 수 있어요.',
  noForecast: '아직 예보가 없어요',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: '위로 이동',
  moveDown: '아래로 이동',
  delete: '삭제',
  deleted: '{{name}} 삭제됨',
  undo: '실행 취소',
  locationDescription: '이동하면 위치도 따라 바뀌어요',
};
