import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'الموقع الحالي',
  add: 'إضافة مكان',
  count: '{{used}} من {{limit}}',
  hint: 'اسحب المقبض لإعادة الترتيب. مرّر المكان جانبًا لحذفه.',
  singleHint: 'أضف الأماكن التي تسافر إليها، ثم مرّر بينها في «اليوم».',
  noForecast: 'لا توقعات بعد',
  rowLabel: '{{name}}، {{time}}، {{condition}}، {{temperature}}. {{verdict}}',
  moveUp: 'نقل لأعلى',
  moveDown: 'نقل لأسفل',
  delete: 'حذف',
  deleted: 'تم حذف {{name}}',
  undo: 'تراجع',
  locationDescription: 'يتبعك عندما تسافر',
};
