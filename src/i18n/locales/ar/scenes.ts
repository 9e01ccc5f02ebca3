import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'قرية البحيرة',
  'lighthouse-coast': 'ساحل المنارة',
  'rice-terraces': 'مدرجات الأرز',
  'city-rooftops': 'أسطح المدينة',
  'desert-oasis': 'واحة الصحراء',
  'forest-cabin': 'كوخ الغابة',
  'alpine-lake': 'بحيرة جبلية',
  'autumn-valley': 'وادي الخريف',
  dunes: 'الكثبان',
  fjord: 'المضيق البحري',
  'misty-ridges': 'قمم الضباب',
  volcano: 'البركان',
};
