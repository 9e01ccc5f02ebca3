import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'إضافة مكان',
  placeholder: 'اسم المدينة',
  clear: 'مسح النص',
  saved: 'محفوظ',
  credit: 'أسماء الأماكن من GeoNames',
  tooShort: { title: 'ابحث عن أي مدينة', description: 'اكتب اسمها المحلي أو اسمها الدولي.' },
  tooLong: { title: 'الاسم طويل جدًا', description: 'استخدم {{limit}} حرف على الأكثر.' },
  noResults: {
    title: 'لم نعثر على مدينة',
    description: 'جرّب الاسم الدولي بالحروف اللاتينية، أو مدينة أكبر قريبة.',
  },
  offline: { title: 'لا يوجد اتصال', description: 'يحتاج البحث إلى الإنترنت. تحقق من اتصالك.' },
  server: { title: 'البحث لا يعمل الآن', description: 'المشكلة من جهتنا. حاول مجددًا بعد قليل.' },
  limitReached: {
    title: 'لديك {{limit}} مكانًا بالفعل',
    description: 'احذف مكانًا من «الأماكن» لتضيف غيره.',
  },
  location: {
    denied: { title: 'لم يُسمح بالوصول إلى الموقع', description: 'ابحث عن مدينتك بدلًا من ذلك.' },
    blocked: {
      title: 'إذن الموقع متوقف',
      description: 'اسمح به في الإعدادات، أو ابحث عن مدينتك.',
    },
    servicesOff: {
      title: 'خدمة الموقع متوقفة على هذا الهاتف',
      description: 'شغّلها، أو ابحث عن مدينتك.',
    },
    timeout: { title: 'تعذّر تحديد موقعك', description: 'حاول مجددًا قرب نافذة، أو ابحث عن مدينتك.' },
  },
};
