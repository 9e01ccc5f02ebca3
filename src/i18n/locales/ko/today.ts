import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: '체감 {{feelsLike}} · 최저 {{low}} 최고 {{high}}',
  explainHint: '시간대별 근거를 보여 줘요',
  airQuality: '대기질: {{band}}',
  tip: '오늘의 팁',
  tiles: {
    today: { am: '오전', pm: '오후' },
    tomorrow: { am: '내일 오전', pm: '내일 오후' },
    label: '{{title}}: {{condition}}, 강수확률 {{chance}}',
    passedLabel: '{{title}}, 지난 시간대: {{condition}}, 강수확률 {{chance}}',
  },
  explanation: {
    title: '이렇게 안내한 이유',
    hours: '시간별 예보',
    tomorrow: '내일',
    rule: 'Skysill의 판단 기준',
    decidingHour: '판단의 근거가 된 시간',
    hourLabel: '{{time}}: {{condition}}, 강수확률 {{chance}}, {{amount}}',
  },
};
