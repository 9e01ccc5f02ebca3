import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {
  line: '{{sky}}. {{detail}}.',
  twoLines: '{{sky}}.\n{{detail}}.',
  sky: {
    morning: {
      sunny: 'صباح مشرق',
      clear: 'صباح صافٍ',
      partlyCloudy: 'بعض الغيوم هذا الصباح',
      overcast: 'صباح غائم',
      fog: 'صباح ضبابي',
      rain: 'صباح ماطر',
      snow: 'صباح مثلج',
    },
    afternoon: {
      sunny: 'ظهيرة مشمسة',
      clear: 'سماء صافية بعد الظهر',
      partlyCloudy: 'بعض الغيوم بعد الظهر',
      overcast: 'سماء غائمة بعد الظهر',
      fog: 'ضباب بعد الظهر',
      rain: 'مطر بعد الظهر',
      snow: 'ثلج بعد الظهر',
    },
    evening: {
      sunny: 'مساء جميل',
      clear: 'مساء صافٍ',
      partlyCloudy: 'بعض الغيوم هذا المساء',
      overcast: 'مساء غائم',
      fog: 'مساء ضبابي',
      rain: 'مساء ماطر',
      snow: 'مساء مثلج',
    },
    night: {
      sunny: 'ليلة مضيئة',
      clear: 'ليلة صافية',
      partlyCloudy: 'بعض الغيوم الليلة',
      overcast: 'ليلة غائمة',
      fog: 'ليلة ضبابية',
      rain: 'ليلة ماطرة',
      snow: 'ليلة مثلجة',
    },
  },
  severe: {
    thunder: 'عاصفة رعدية، انتبه لنفسك',
    freezingRain: 'مطر متجمد، انتبه لخطواتك',
    heavyRain: 'المطر ينهمر بغزارة',
    heavySnow: 'ثلوج كثيفة، اخرج مبكرًا',
    wind: 'رياح قوية، توخَّ الحذر',
    heat: 'حر شديد، ابقَ في الظل',
    cold: 'برد قارس',
  },
};
