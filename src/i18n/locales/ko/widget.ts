import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: '오전',
  pm: '오후',
  tomorrowAm: '{{weekday}}요일 오전',
  tomorrowPm: '{{weekday}}요일 오후',
  stale: '지난 예보',
  noPlace: { headline: '지역을 추가하세요', detail: '눌러서 첫 지역 선택' },
  noForecast: { headline: '아직 예보가 없어요', detail: '눌러서 불러오기' },
  expired: { headline: '새로고침이 필요해요', detail: '눌러서 새 예보 받기' },
  settings: {
    title: '위젯',
    place: '위젯 지역',
    footer: '홈 화면을 길게 누른 뒤 위젯 목록에서 Skysill을 찾아 추가하세요.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: '강수확률은 오전 {{am}}, 오후 {{pm}}예요.',
    rainTomorrow: '내일 강수확률은 오전 {{am}}, 오후 {{pm}}예요.',
    stale: '하루 넘게 지난 예보예요.',
  },
};
