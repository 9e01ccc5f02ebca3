import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'المحسوسة {{feelsLike}} · من {{low}} إلى {{high}}',
  explainHint: 'يعرض الأسباب ساعة بساعة',
  airQuality: 'جودة الهواء: {{band}}',
  tip: 'نصيحة اليوم',
  tiles: {
    today: { am: 'الصباح', pm: 'بعد الظهر' },
    tomorrow: { am: 'صباح الغد', pm: 'غدًا بعد الظهر' },
    label: '{{title}}: {{condition}}، احتمال المطر {{chance}}',
    passedLabel: '{{title}}، فترة مضت: {{condition}}، احتمال المطر {{chance}}',
  },
  explanation: {
    title: 'لماذا هذه النصيحة',
    hours: 'ساعة بساعة',
    tomorrow: 'غدًا',
    rule: 'كيف يقرر Skysill',
    decidingHour: 'الساعة الحاسمة',
    hourLabel: '{{time}}: {{condition}}، الاحتمال {{chance}}، {{amount}}',
  },
};
