import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'Pratinjau wallpaper. {{text}}',
  previewHint: 'Membuka layar penuh',
  fullScreen: 'Layar penuh',
  timeLabel: 'Waktu dalam 24 jam ke depan',
  style: 'Gaya',
  styles: {
    story: 'Dongeng',
    realistic: 'Realistis',
    dailyMix: 'Mix Harian',
  },
  lockedLabel: '{{label}}, perlu Plus',
  scene: 'Pemandangan',
  dailyMixNote: 'Berganti tiap tengah malam',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: 'Posisi teks',
  positions: {
    top: 'Atas',
    center: 'Tengah',
    bottom: 'Bawah',
  },
  place: 'Lokasi wallpaper',
  placeLabel: 'Lokasi wallpaper: {{place}}',
  noForecast: 'Pratinjau menampilkan waktu saja, tanpa cuaca.',
  set: 'Jadikan wallpaper animasi',
  setFailed: 'Wallpaper gagal dipasang. Ponsel ini mungkin tidak mendukung wallpaper animasi.',
  active: {
    title: 'Skysill sudah jadi wallpaper-mu',
    body: 'Perubahan di sini langsung berlaku.',
  },
  save: 'Simpan sebagai gambar',
  saveFailed: 'Gambar gagal disimpan. Coba lagi.',
  stillNote:
    'Aplikasi iPhone tidak bisa memasang wallpaper bergerak. Simpan tampilan ini sebagai gambar, tanpa teksnya, lalu pilih di Pengaturan, bagian Wallpaper.',
};
