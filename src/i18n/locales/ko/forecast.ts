import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: { hours: '48시간', days: '7일' },
  columns: { am: '오전', pm: '오후' },
  today: '오늘',
  updated: '{{time}} 업데이트',
  updatedOn: '{{date}} {{time}} 업데이트',
  refresh: '새로고침',
  hourLabel: '{{time}}: {{condition}}, {{temperature}}, 강수확률 {{chance}}, 풍속 {{wind}}',
  dayLabel:
    '{{date}}. 오전 {{amCondition}}, 강수확률 {{amChance}}. 오후 {{pmCondition}}, 강수확률 {{pmChance}}. 최저 {{low}}, 최고 {{high}}.',
  dayHint: '날짜를 누르면 일출, 일몰, 자외선, 바람을 볼 수 있어요.',
  details: {
    daylight: '낮 시간',
    sunrise: '일출',
    sunset: '일몰',
    uv: '최고 자외선지수',
    wind: '최대 풍속',
  },
  banner: {
    offline: '오프라인 상태예요',
    server: '지금은 업데이트할 수 없어요',
    stale: '오래된 예보예요',
    offlineStale: '오프라인이라 예보가 오래됐어요',
  },
  unavailable: {
    title: '연결되지 않아요. 다시 시도해 주세요',
    offline: '인터넷에 연결되면 예보가 바로 표시돼요.',
    server: '날씨 서비스가 응답하지 않아요. 곧 복구될 거예요.',
  },
  expired: {
    title: '예보 기간이 모두 지났어요',
    description: '새로고침하면 주간 예보를 볼 수 있어요.',
  },
};
