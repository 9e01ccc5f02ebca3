import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'Pagi',
  pm: 'Siang',
  tomorrowAm: '{{weekday}} pagi',
  tomorrowPm: '{{weekday}} siang',
  stale: 'Data lama',
  noPlace: {
    headline: 'Tambah lokasi',
    detail: 'Ketuk untuk memilih',
  },
  noForecast: {
    headline: 'Belum ada prakiraan',
    detail: 'Ketuk untuk memuat',
  },
  expired: {
    headline: 'Saatnya diperbarui',
    detail: 'Ketuk untuk prakiraan baru',
  },
  settings: {
    title: 'Widget',
    place: 'Lokasi widget',
    footer: 'Untuk menambahkannya, sentuh lama layar utama, lalu cari Skysill di daftar widget.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Peluang hujan: pagi {{am}}, siang {{pm}}.',
    rainTomorrow: 'Peluang hujan besok: pagi {{am}}, siang {{pm}}.',
    stale: 'Prakiraan ini sudah lebih dari sehari.',
  },
};
