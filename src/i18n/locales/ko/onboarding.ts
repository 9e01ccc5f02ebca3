import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: '우산이 필요한지, 한 줄로 알려 드려요.',
  languageTitle: '언어를 선택하세요',
  continue: '계속',
  placeTitle: '어느 하늘 아래 계신가요?',
  searchCity: '도시 검색',
  benefits: {
    advice: { title: '나서기 전에 바로 확인', description: '무엇을 챙기고 입을지 알려 드려요.' },
    sky: { title: '살아 움직이는 하늘', description: '날씨에 따라 풍경이 바뀌어요.' },
    privacy: { title: '가입 없이 사용', description: '지역은 이 휴대폰에만 저장돼요.' },
  },
};
