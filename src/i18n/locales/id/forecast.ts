import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: {
    hours: '48 jam',
    days: '7 hari',
  },
  columns: {
    am: 'Pagi',
    pm: 'Siang',
  },
  today: 'Hari ini',
  updated: 'Diperbarui pukul {{time}}',
  updatedOn: 'Diperbarui {{date}}, {{time}}',
  refresh: 'Perbarui',
  hourLabel: '{{time}}: {{condition}}, {{temperature}}, peluang hujan {{chance}}, angin {{wind}}',
  dayLabel:
    '{{date}}. Pagi: {{amCondition}}, peluang hujan {{amChance}}. Siang: {{pmCondition}}, peluang hujan {{pmChance}}. Terendah {{low}}, tertinggi {{high}}.',
  dayHint: 'Ketuk hari untuk melihat matahari terbit, terbenam, UV, dan angin.',
  details: {
    daylight: 'Siang hari',
    sunrise: 'Terbit',
    sunset: 'Terbenam',
    uv: 'UV tertinggi',
    wind: 'Angin terkuat',
  },
  banner: {
    offline: 'Kamu sedang offline',
    server: 'Belum bisa diperbarui',
    stale: 'Prakiraan ini sudah lama',
    offlineStale: 'Offline dan belum diperbarui',
  },
  unavailable: {
    title: 'Tidak ada koneksi, coba lagi',
    offline: 'Prakiraan akan muncul begitu kamu online lagi.',
    server: 'Layanan cuaca tidak merespons. Semoga segera pulih.',
  },
  expired: {
    title: 'Prakiraan ini sudah kedaluwarsa',
    description: 'Perbarui untuk melihat sepekan ke depan.',
  },
};
