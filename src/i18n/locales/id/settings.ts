import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: 'Tampilan',
  temperature: 'Suhu',
  wind: 'Kecepatan angin',
  language: 'Bahasa',
  theme: 'Tema',
  units: {
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
    kmh: 'km/j',
    mph: 'mph',
    ms: 'm/dtk',
  },
  themes: {
    system: 'Ikuti ponsel',
    light: 'Terang',
    dark: 'Gelap',
  },
  dataFooter: 'Skysill tidak memakai akun. Lokasi dan setelanmu tetap di ponsel ini.',
  deleteData: {
    label: 'Hapus semua data',
    title: 'Hapus semua data?',
    description:
      'Lokasi, prakiraan, setelan, dan notifikasimu akan dihapus, lalu widget dan wallpaper direset. Tindakan ini tidak bisa diurungkan dan tidak membatalkan langganan Plus.',
  },
  about: {
    title: 'Tentang Skysill',
    version: 'Versi {{version}}',
    officialWarnings:
      'Saat cuaca berbahaya, ikuti arahan badan meteorologi nasional dan pihak berwenang setempat.',
    creditsTitle: 'Sumber data',
    credits: {
      weather: 'Data cuaca',
      airQuality: 'Kualitas udara, melalui Open-Meteo',
      places: 'Nama tempat',
      licence: 'Lisensi data',
    },
    modified: 'Skysill membulatkan dan merangkum data ini untuk memberi saran.',
  },
  privacy: {
    title: 'Privasi',
    device: {
      title: 'Datamu tetap di ponsel ini',
      body: 'Skysill tidak memakai akun, iklan, atau analitik. Lokasi, prakiraan, dan setelanmu hanya disimpan di ponsel ini.',
    },
    requests: {
      title: 'Data yang dikirim',
      body: 'Untuk prakiraan, aplikasi mengirim posisi yang dibulatkan hingga sekitar 1\u00a0km ke server Skysill. Untuk pencarian, aplikasi mengirim teks dan bahasamu. Server meneruskannya ke Open-Meteo tanpa alamat IP-mu dan menyimpan jawabannya hingga 7 hari, tanpa dikaitkan denganmu. Server mencatat alamat IP-mu, tanpa posisi atau teks, dan memakainya untuk membatasi penyalahgunaan. Open-Meteo menyimpan log permintaannya selama 90 hari.',
    },
    location: {
      title: 'Lokasi',
      body: 'Jika kamu izinkan, Skysill membaca perkiraan lokasimu saat aplikasi dibuka, tidak pernah di latar belakang. Nama tempat berasal dari layanan lokasi ponselmu.',
    },
    purchases: {
      title: 'Pembelian',
      body: 'Pembayaran ditangani toko aplikasimu. Skysill hanya tahu apakah Plus aktif dan kapan uji coba gratismu dimulai.',
    },
    deletion: {
      title: 'Menghapus datamu',
      body: '“Hapus semua data” di Setelan menghapus semuanya, kecuali tanggal mulai uji coba gratismu.',
    },
  },
};
