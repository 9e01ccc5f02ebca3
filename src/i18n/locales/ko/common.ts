import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: '오늘',
    forecast: '예보',
    places: '지역',
    wallpaper: '배경화면',
    settings: '설정',
  },
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  loading: '불러오는 중',
  now: '지금',
  tryAgain: '다시 시도',
  openSettings: '설정 열기',
  useMyLocation: '현재 위치 사용',
  locating: '위치를 찾는 중',
  saveFailed: '저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  planningNotice: '일상 참고용이며 기상특보 서비스가 아니에요.',
  providerCredit: '날씨 데이터 제공: Open-Meteo.com',
  failure: { title: '문제가 생겼어요', description: '저장한 지역과 설정은 그대로예요.' },
};
