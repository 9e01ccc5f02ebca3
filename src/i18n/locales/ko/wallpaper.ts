import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: '배경화면 미리보기. {{text}}',
  previewHint: '전체 화면으로 열어요',
  fullScreen: '전체 화면',
  timeLabel: '앞으로 24시간 중 시각',
  style: '스타일',
  styles: { story: '동화', realistic: '실사', dailyMix: '데일리 믹스' },
  lockedLabel: '{{label}}, Plus 필요',
  scene: '풍경',
  dailyMixNote: '자정마다 바뀌어요',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: '글자 위치',
  positions: { top: '위', center: '가운데', bottom: '아래' },
  place: '배경화면 지역',
  placeLabel: '배경화면 지역: {{place}}',
  noForecast: '미리보기에는 날씨 없이 시간대만 반영돼요.',
  set: '라이브 배경화면으로 설정',
  setFailed: '배경화면을 설정하지 못했어요. 이 휴대폰이 라이브 배경화면을 지원하지 않을 수 있어요.',
  active: { title: 'Skysill 배경화면을 사용 중이에요', body: '여기서 바꾸면 바로 적용돼요.' },
  save: '이미지로 저장',
  saveFailed: '이미지를 저장하지 못했어요. 다시 시도해 주세요.',
  stillNote:
    'iPhone 앱은 움직이는 배경화면을 설정할 수 없어요. 이 화면을 글자 없는 이미지로 저장한 뒤 설정의 ‘배경화면’에서 선택하세요.',
};
