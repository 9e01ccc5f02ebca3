import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: '体感{{feelsLike}} · {{low}}至{{high}}',
  explainHint: '显示逐小时的依据',
  airQuality: '空气质量：{{band}}',
  tip: '今日小贴士',
  tiles: {
    today: { am: '上午', pm: '下午' },
    tomorrow: { am: '明天上午', pm: '明天下午' },
    label: '{{title}}：{{condition}}，降水概率{{chance}}',
    passedLabel: '{{title}}（已过）：{{condition}}，降水概率{{chance}}',
  },
  explanation: {
    title: '为什么这样建议',
    hours: '逐小时预报',
    tomorrow: '明天',
    rule: 'Skysill 如何判断',
    decidingHour: '起决定作用的时段',
    hourLabel: '{{time}}：{{condition}}，降水概率{{chance}}，{{amount}}',
  },
};
