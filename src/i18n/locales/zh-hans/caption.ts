import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  // Always two lines: automatic wrapping would break inside a word.
  line: '{{sky}}\n{{detail}}',
  twoLines: '{{sky}}\n{{detail}}',
  sky: {
    morning: {
      sunny: '阳光明媚的早晨',
      clear: '晴朗的清晨',
      partlyCloudy: '飘着几朵云的早晨',
      overcast: '阴天的早晨',
      fog: '雾蒙蒙的早晨',
      rain: '下雨的早晨',
      snow: '飘雪的早晨',
    },
    afternoon: {
      sunny: '阳光正好的午后',
      clear: '晴朗的午后',
      partlyCloudy: '飘着几朵云的午后',
      overcast: '阴天的午后',
      fog: '雾蒙蒙的午后',
      rain: '下雨的午后',
      snow: '飘雪的午后',
    },
    evening: {
      sunny: '晴朗的傍晚',
      clear: '晴朗的晚上',
      partlyCloudy: '飘着几朵云的傍晚',
      overcast: '阴天的傍晚',
      fog: '雾蒙蒙的傍晚',
      rain: '下雨的傍晚',
      snow: '飘雪的傍晚',
    },
    night: {
      sunny: '天色明亮的夜晚',
      clear: '晴朗的夜晚',
      partlyCloudy: '飘着几朵云的夜晚',
      overcast: '阴云笼罩的夜晚',
      fog: '雾蒙蒙的夜晚',
      rain: '下雨的夜晚',
      snow: '飘雪的夜晚',
    },
  },
  severe: {
    thunder: '有雷电，注意安全',
    freezingRain: '有冻雨，小心路滑',
    heavyRain: '大雨倾盆',
    heavySnow: '雪很大，提早出门',
    wind: '风很大，注意安全',
    heat: '天气炎热，尽量走阴凉处',
    cold: '天寒地冻',
  },
};
