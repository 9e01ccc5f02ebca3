import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {
  currentLocation: 'Lokasi saat ini',
  add: 'Tambah lokasi',
  count: '{{used}} dari {{limit}}',
  hint: 'Seret gagang untuk mengurutkan. Geser lokasi untuk menghapusnya.',
  singleHint:
    'Tambahkan lokasi yang sering kamu kunjungi, lalu geser untuk berpindah di tab Hari ini.',
  noForecast: 'Belum ada prakiraan',
  rowLabel: '{{name}}, {{time}}, {{condition}}, {{temperature}}. {{verdict}}',
  moveUp: 'Naikkan',
  moveDown: 'Turunkan',
  delete: 'Hapus',
  deleted: '{{name}} dihapus',
  undo: 'Urungkan',
  locationDescription: 'Mengikutimu saat bepergian',
};
