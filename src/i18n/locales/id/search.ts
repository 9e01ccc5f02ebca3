import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'Tambah lokasi',
  placeholder: 'Nama kota',
  clear: 'Hapus teks',
  saved: 'Tersimpan',
  credit: 'Nama tempat dari GeoNames',
  tooShort: {
    title: 'Temukan kota mana pun',
    description: 'Ketik nama lokal atau ejaan internasionalnya.',
  },
  tooLong: {
    title: 'Nama terlalu panjang',
    description: 'Gunakan maksimal {{limit}} karakter.',
  },
  noResults: {
    title: 'Kota tidak ditemukan',
    description: 'Coba ejaan internasionalnya, atau kota lebih besar di dekatnya.',
  },
  offline: {
    title: 'Tidak ada koneksi',
    description: 'Pencarian perlu internet. Periksa koneksimu.',
  },
  server: {
    title: 'Pencarian sedang bermasalah',
    description: 'Masalahnya ada di pihak kami. Coba lagi sebentar lagi.',
  },
  limitReached: {
    title: 'Kamu sudah punya {{limit}} lokasi',
    description: 'Hapus satu di tab Lokasi untuk menambah yang lain.',
  },
  location: {
    denied: {
      title: 'Akses lokasi tidak diizinkan',
      description: 'Cari kotamu saja.',
    },
    blocked: {
      title: 'Akses lokasi nonaktif',
      description: 'Izinkan di setelan, atau cari kotamu.',
    },
    servicesOff: {
      title: 'Lokasi di ponsel ini nonaktif',
      description: 'Aktifkan, atau cari kotamu.',
    },
    timeout: {
      title: 'Lokasimu tidak ditemukan',
      description: 'Coba lagi di dekat jendela, atau cari kotamu.',
    },
  },
};
