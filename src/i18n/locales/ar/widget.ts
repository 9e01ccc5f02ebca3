import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'صباحًا',
  pm: 'بعد الظهر',
  tomorrowAm: '{{weekday}} ص',
  tomorrowPm: '{{weekday}} م',
  stale: 'قديمة',
  noPlace: { headline: 'أضف مكانًا', detail: 'اضغط لاختيار مكانك الأول' },
  noForecast: { headline: 'لا توقعات بعد', detail: 'اضغط لتحميلها' },
  expired: { headline: 'حان وقت التحديث', detail: 'اضغط لتوقعات جديدة' },
  settings: {
    title: 'الأداة',
    place: 'مكان الأداة',
    footer: 'لإضافتها، اضغط مطولًا على الشاشة الرئيسية وابحث عن Skysill بين الأدوات.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}، {{temperature}}، {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'احتمال المطر: {{am}} صباحًا و{{pm}} بعد الظهر.',
    rainTomorrow: 'احتمال المطر غدًا: {{am}} صباحًا و{{pm}} بعد الظهر.',
    stale: 'مضى على هذه التوقعات أكثر من يوم.',
  },
};
