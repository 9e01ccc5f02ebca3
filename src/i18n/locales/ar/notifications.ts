import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'المطر: {{am}} صباحًا و{{pm}} بعد الظهر.',
      tomorrow: 'المطر غدًا: {{am}} صباحًا و{{pm}} بعد الظهر.',
    },
    snow: {
      today: 'الثلج: {{am}} صباحًا و{{pm}} بعد الظهر.',
      tomorrow: 'الثلج غدًا: {{am}} صباحًا و{{pm}} بعد الظهر.',
    },
  },
  alerts: {
    heat: { title: 'حر شديد اليوم: حتى {{value}}', body: 'احمل ماءً والزم الظل بعد الظهر.' },
    uv: {
      title: 'شمس قوية اليوم: مؤشر الأشعة {{value}}',
      body: 'ضع واقي الشمس وارتدِ قبعة، خاصة عند الظهيرة.',
    },
    wind: {
      title: 'رياح قوية اليوم: حتى {{value}}',
      body: 'ثبّت الأغراض في الخارج وانتبه على الدراجة.',
    },
    colder: { title: 'غدًا أبرد بمقدار {{value}}', body: 'جهّز الليلة طبقة ملابس إضافية.' },
    warmer: { title: 'غدًا أدفأ بمقدار {{value}}', body: 'تكفيك ملابس أخف من اليوم.' },
  },
  offer: {
    title: 'اعرف قبل أن تخرج',
    body: 'تصلك نصيحة المظلة والملابس كل يوم عند {{time}}.',
    accept: 'تفعيل',
    decline: 'لا، شكرًا',
    accepted: 'تم الضبط على {{time}}. يمكنك تغيير الوقت من الإعدادات.',
  },
  denied: {
    title: 'الإشعارات محظورة',
    description: 'اسمح بها لتطبيق Skysill من إعدادات هاتفك.',
  },
  settings: {
    title: 'الإشعارات',
    morning: { label: 'إشعار الصباح', description: 'نصيحة المظلة لمكانك الأول' },
    time: 'الوقت',
    saveTime: 'حفظ',
    preview: 'معاينة',
    noPreview: 'تظهر المعاينة بعد تحميل التوقعات.',
    alertsTitle: 'تنبيهات الطقس',
    alertsFooter:
      'لكل أماكنك، مرة واحدة يوميًا على الأكثر لكل تنبيه. لا يصلك تنبيه بين {{start}} و{{end}}.',
    heat: { label: 'الحر', description: 'عظمى تبلغ {{value}} أو أكثر' },
    uv: { label: 'الشمس القوية', description: 'مؤشر الأشعة فوق البنفسجية {{value}} أو أكثر' },
    wind: { label: 'الرياح القوية', description: 'بسرعة {{value}} أو أكثر' },
    swing: { label: 'تقلّب الحرارة', description: 'الغد أدفأ أو أبرد بمقدار {{value}} على الأقل' },
  },
};
