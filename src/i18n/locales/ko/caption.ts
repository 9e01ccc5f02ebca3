import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  // Always two lines: automatic wrapping would break inside a word.
  line: '{{sky}}\n{{detail}}',
  twoLines: '{{sky}}\n{{detail}}',
  sky: {
    morning: {
      sunny: '화창한 아침',
      clear: '맑은 아침',
      partlyCloudy: '구름이 조금 낀 아침',
      overcast: '흐린 아침',
      fog: '안개 낀 아침',
      rain: '비 내리는 아침',
      snow: '눈 내리는 아침',
    },
    afternoon: {
      sunny: '햇살 좋은 오후',
      clear: '맑은 오후',
      partlyCloudy: '구름이 조금 낀 오후',
      overcast: '흐린 오후',
      fog: '안개 낀 오후',
      rain: '비 내리는 오후',
      snow: '눈 내리는 오후',
    },
    evening: {
      sunny: '하늘 맑은 저녁',
      clear: '맑은 저녁',
      partlyCloudy: '구름이 조금 낀 저녁',
      overcast: '흐린 저녁',
      fog: '안개 낀 저녁',
      rain: '비 내리는 저녁',
      snow: '눈 내리는 저녁',
    },
    night: {
      sunny: '환한 밤',
      clear: '맑은 밤',
      partlyCloudy: '구름이 조금 낀 밤',
      overcast: '흐린 밤',
      fog: '안개 낀 밤',
      rain: '비 내리는 밤',
      snow: '눈 내리는 밤',
    },
  },
  severe: {
    thunder: '천둥번개를 조심하세요',
    freezingRain: '어는 비, 빙판길을 조심하세요',
    heavyRain: '비가 세차게 쏟아져요',
    heavySnow: '눈이 많이 와요, 여유 있게 나서세요',
    wind: '바람이 강하니 조심하세요',
    heat: '무척 더워요, 그늘로 다니세요',
    cold: '매서운 추위',
  },
};
