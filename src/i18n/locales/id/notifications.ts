import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Hujan: pagi {{am}}, siang {{pm}}.',
      tomorrow: 'Hujan besok: pagi {{am}}, siang {{pm}}.',
    },
    snow: {
      today: 'Salju: pagi {{am}}, siang {{pm}}.',
      tomorrow: 'Salju besok: pagi {{am}}, siang {{pm}}.',
    },
  },
  alerts: {
    heat: {
      title: 'Hari ini panas: hingga {{value}}',
      body: 'Bawa air minum dan berteduhlah di siang hari.',
    },
    uv: {
      title: 'Hari ini terik: indeks UV {{value}}',
      body: 'Pakai tabir surya dan topi, terutama di tengah hari.',
    },
    wind: {
      title: 'Angin kencang hari ini: hingga {{value}}',
      body: 'Amankan barang di luar dan hati-hati saat bersepeda atau bermotor.',
    },
    colder: {
      title: 'Besok {{value}} lebih dingin',
      body: 'Siapkan baju hangat tambahan malam ini.',
    },
    warmer: {
      title: 'Besok {{value}} lebih hangat',
      body: 'Pilih baju yang lebih tipis daripada hari ini.',
    },
  },
  offer: {
    title: 'Tahu sebelum berangkat',
    body: 'Dapatkan saran payung dan pakaian setiap hari pukul {{time}}.',
    accept: 'Aktifkan',
    decline: 'Tidak usah',
    accepted: 'Disetel pukul {{time}}. Kamu bisa mengubahnya di Setelan.',
  },
  denied: {
    title: 'Notifikasi diblokir',
    description: 'Izinkan notifikasi Skysill di setelan ponselmu.',
  },
  settings: {
    title: 'Notifikasi',
    morning: {
      label: 'Notifikasi pagi',
      description: 'Saran payung untuk lokasi pertamamu',
    },
    time: 'Waktu',
    saveTime: 'Simpan',
    preview: 'Pratinjau',
    noPreview: 'Pratinjau muncul setelah prakiraan dimuat.',
    alertsTitle: 'Peringatan cuaca',
    alertsFooter:
      'Untuk semua lokasimu, masing-masing maksimal sekali sehari. Tidak ada peringatan antara pukul {{start}} dan {{end}}.',
    heat: {
      label: 'Cuaca panas',
      description: 'Suhu tertinggi {{value}} atau lebih',
    },
    uv: {
      label: 'Matahari terik',
      description: 'Indeks UV {{value}} atau lebih',
    },
    wind: {
      label: 'Angin kencang',
      description: '{{value}} atau lebih',
    },
    swing: {
      label: 'Perubahan suhu',
      description: 'Besok naik atau turun setidaknya {{value}}',
    },
  },
};
