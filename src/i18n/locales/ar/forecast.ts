import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: { hours: '48 ساعة', days: '7 أيام' },
  columns: { am: 'صباحًا', pm: 'بعد الظهر' },
  today: 'اليوم',
  updated: 'آخر تحديث {{time}}',
  updatedOn: 'آخر تحديث {{date}}، {{time}}',
  refresh: 'تحديث',
  hourLabel: '{{time}}: {{condition}}، {{temperature}}، احتمال المطر {{chance}}، الرياح {{wind}}',
  dayLabel:
    '{{date}}. صباحًا: {{amCondition}}، احتمال المطر {{amChance}}. بعد الظهر: {{pmCondition}}، احتمال المطر {{pmChance}}. الصغرى {{low}}، العظمى {{high}}.',
  dayHint: 'اضغط على يوم لعرض الشروق والغروب والأشعة فوق البنفسجية والرياح.',
  details: {
    daylight: 'ضوء النهار',
    sunrise: 'الشروق',
    sunset: 'الغروب',
    uv: 'مؤشر الأشعة',
    wind: 'أقوى رياح',
  },
  banner: {
    offline: 'أنت غير متصل',
    server: 'يتعذّر التحديث الآن',
    stale: 'هذه التوقعات قديمة',
    offlineStale: 'غير متصل والتوقعات قديمة',
  },
  unavailable: {
    title: 'لا يوجد اتصال — حاول مجددًا',
    offline: 'ستظهر التوقعات فور عودة الاتصال.',
    server: 'خدمة الطقس لا تستجيب. يُتوقع أن تعود قريبًا.',
  },
  expired: { title: 'انتهت أيام هذه التوقعات', description: 'حدّثها لترى الأسبوع القادم.' },
};
