import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'اليوم',
    forecast: 'التوقعات',
    places: 'الأماكن',
    wallpaper: 'الخلفية',
    settings: 'الإعدادات',
  },
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  loading: 'جارٍ التحميل',
  now: 'الآن',
  tryAgain: 'إعادة المحاولة',
  openSettings: 'فتح الإعدادات',
  useMyLocation: 'استخدام موقعي',
  locating: 'جارٍ تحديد موقعك',
  saveFailed: 'تعذّر الحفظ. أخلِ بعض مساحة التخزين وحاول مجددًا.',
  planningNotice: 'للتخطيط اليومي، وليس خدمة إنذار للطوارئ.',
  providerCredit: 'بيانات الطقس من Open-Meteo.com',
  failure: { title: 'حدث خطأ', description: 'لم تتغير أماكنك وإعداداتك.' },
};
