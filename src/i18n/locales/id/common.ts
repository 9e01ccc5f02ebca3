import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'Hari ini',
    forecast: 'Prakiraan',
    places: 'Lokasi',
    wallpaper: 'Wallpaper',
    settings: 'Setelan',
  },
  back: 'Kembali',
  cancel: 'Batal',
  close: 'Tutup',
  loading: 'Memuat',
  now: 'Kini',
  tryAgain: 'Coba lagi',
  openSettings: 'Buka setelan',
  useMyLocation: 'Gunakan lokasiku',
  locating: 'Mencari lokasimu',
  saveFailed: 'Gagal menyimpan. Kosongkan ruang penyimpanan, lalu coba lagi.',
  planningNotice: 'Untuk rencana sehari-hari; bukan layanan peringatan darurat.',
  providerCredit: 'Data cuaca dari Open-Meteo.com',
  failure: {
    title: 'Terjadi kesalahan',
    description: 'Lokasi dan setelanmu tidak berubah.',
  },
};
