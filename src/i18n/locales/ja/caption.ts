import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  // Always two lines: automatic wrapping would break inside a word.
  line: '{{sky}}\n{{detail}}',
  twoLines: '{{sky}}\n{{detail}}',
  sky: {
    morning: {
      sunny: 'よく晴れた朝',
      clear: '澄んだ空の朝',
      partlyCloudy: '雲の浮かぶ朝',
      overcast: 'くもり空の朝',
      fog: '霧の朝',
      rain: '雨の朝',
      snow: '雪の朝',
    },
    afternoon: {
      sunny: 'よく晴れた午後',
      clear: '澄んだ空の午後',
      partlyCloudy: '雲の浮かぶ午後',
      overcast: 'くもり空の午後',
      fog: '霧の午後',
      rain: '雨の午後',
      snow: '雪の午後',
    },
    evening: {
      sunny: 'よく晴れた夕方',
      clear: '澄んだ空の宵',
      partlyCloudy: '雲の浮かぶ夕べ',
      overcast: 'くもり空の夕べ',
      fog: '霧の夕べ',
      rain: '雨の夕べ',
      snow: '雪の夕べ',
    },
    night: {
      sunny: '空の明るい夜',
      clear: 'よく晴れた夜',
      partlyCloudy: '雲の浮かぶ夜',
      overcast: 'くもり空の夜',
      fog: '霧の夜',
      rain: '雨の夜',
      snow: '雪の夜',
    },
  },
  severe: {
    thunder: '雷に気をつけて',
    freezingRain: '凍る雨、足元に気をつけて',
    heavyRain: 'どしゃ降りの雨',
    heavySnow: '大雪、時間に余裕を持って',
    wind: '強い風に気をつけて',
    heat: '厳しい暑さ、なるべく日陰へ',
    cold: '凍えるような寒さ',
  },
};
