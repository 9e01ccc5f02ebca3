import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'مظلة أم لا، في سطر واحد.',
  languageTitle: 'اختر لغتك',
  continue: 'متابعة',
  placeTitle: 'أين سماؤك؟',
  searchCity: 'البحث عن مدينة',
  benefits: {
    advice: { title: 'اعرف قبل أن تخرج', description: 'ماذا تحمل وماذا ترتدي.' },
    sky: { title: 'سماؤك تنبض بالحياة', description: 'مناظر تتبع الطقس عندك.' },
    privacy: { title: 'بلا حساب', description: 'تبقى أماكنك على هذا الهاتف.' },
  },
};
