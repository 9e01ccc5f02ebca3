import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'معاينة الخلفية. {{text}}',
  previewHint: 'يفتح ملء الشاشة',
  fullScreen: 'ملء الشاشة',
  timeLabel: 'الوقت خلال 24 ساعة القادمة',
  style: 'النمط',
  styles: { story: 'حكاية', realistic: 'واقعي', dailyMix: 'مزيج يومي' },
  lockedLabel: '{{label}}، يتطلب Plus',
  scene: 'المشهد',
  dailyMixNote: 'يتغيّر عند منتصف الليل',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: 'موضع النص',
  positions: { top: 'أعلى', center: 'وسط', bottom: 'أسفل' },
  place: 'مكان الخلفية',
  placeLabel: 'مكان الخلفية: {{place}}',
  noForecast: 'تعرض المعاينة وقت اليوم دون الطقس.',
  set: 'تعيين كخلفية متحركة',
  setFailed: 'تعذّر تعيين الخلفية. قد لا يدعم هذا الهاتف الخلفيات المتحركة.',
  active: { title: 'خلفيتك الآن من Skysill', body: 'تُطبَّق التغييرات هنا فورًا.' },
  save: 'حفظ كصورة',
  saveFailed: 'تعذّر حفظ الصورة. حاول مرة أخرى.',
  stillNote:
    'لا تستطيع تطبيقات iPhone تعيين خلفية متحركة. احفظ هذا المشهد كصورة دون النص، ثم اخترها من الإعدادات في قسم خلفية الشاشة.',
};
