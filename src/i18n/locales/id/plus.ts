import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'Pemandangan realistis, Mix Harian, dan wallpaper-mu sendiri',
  status: {
    free: 'Dapatkan Plus',
    preview: 'Uji coba gratis',
    plus: 'Plus aktif',
    previewEnded: 'Uji coba gratismu berakhir',
    subscriptionEnded: 'Langgananmu berakhir',
    unverified: 'Plus belum bisa dikonfirmasi',
  },
  timeLeft: {
    days_other: '{{count}} hari lagi',
    hours_other: '{{count}} jam lagi',
    minutes_other: '{{count}} menit lagi',
  },
  previewStatus: 'Uji coba gratis: {{timeLeft}}',
  manage: 'Kelola langganan',
  restore: 'Pulihkan pembelian',
  restored: 'Plus sudah dipulihkan.',
  headline: 'Cuacamu, lebih indah',
  benefits: {
    realistic: {
      title: 'Pemandangan realistis',
      body: 'Enam lanskap, sesuai matahari dan cuacamu.',
    },
    dailyMix: {
      title: 'Mix Harian',
      body: 'Dua belas pemandangan, berganti tiap hari.',
    },
    live: {
      title: 'Wallpaper animasi',
      body: 'Layar utamamu mengikuti langit di luar.',
    },
    still: {
      title: 'Gambar wallpaper',
      body: 'Simpan pemandangan apa pun sebagai gambar.',
    },
  },
  subscribe: 'Langganan bulanan',
  subscribeFor: 'Langganan {{price}} per bulan',
  startPreview: 'Coba gratis 3 hari',
  previewTerms: 'Uji coba berakhir sendiri, tanpa tagihan.',
  renewalTerms: 'Diperpanjang tiap bulan hingga dibatalkan di toko.',
  success: {
    plus: {
      title: 'Selamat datang di Plus',
      body: 'Semua pemandangan kini milikmu. Terima kasih atas dukunganmu.',
    },
    preview: {
      title: 'Uji coba gratismu dimulai',
      body: 'Semua pemandangan milikmu hingga uji coba berakhir. Tanpa perpanjangan, tak perlu dibatalkan.',
    },
    continue: 'Lanjutkan',
  },
  notices: {
    unreachable: {
      title: 'Toko tidak bisa dihubungi',
      body: 'Periksa koneksimu untuk melihat harga.',
    },
    pending: {
      title: 'Menunggu pembayaran',
      body: 'Plus aktif begitu toko mengonfirmasinya.',
    },
    previewUsed: {
      title: 'Uji coba sudah dipakai',
      body: 'Uji coba gratis hanya bisa dipakai sekali.',
    },
    nothingToRestore: {
      title: 'Tak ada yang bisa dipulihkan',
      body: 'Akun toko ini tidak punya langganan Plus yang aktif.',
    },
    purchaseFailed: {
      title: 'Belum berhasil',
      body: 'Coba lagi. Jika sudah tertagih, pilih Pulihkan pembelian.',
    },
    restoreFailed: {
      title: 'Gagal memulihkan',
      body: 'Toko tidak merespons. Periksa koneksimu, lalu coba lagi.',
    },
  },
  prompt: {
    story: 'Kamu kembali ke gaya Dongeng.',
    staticWallpaper: 'Tanpa Plus, wallpaper-mu menjadi gambar diam.',
    unverified: 'Sambungkan ke internet agar toko bisa mengonfirmasi.',
    action: 'Lihat Plus',
  },
  terms: {
    title: 'Ketentuan penggunaan',
    link: 'Ketentuan',
    use: {
      title: 'Menggunakan Skysill',
      body: 'Skysill ditujukan untuk rencana sehari-hari dan bukan layanan peringatan darurat. Prakiraan bisa keliru. Pemandangan hanya untuk penggunaan pribadi di perangkatmu sendiri.',
    },
    subscription: {
      title: 'Langganan',
      body: 'Biaya Plus adalah harga bulanan yang ditampilkan sebelum membeli dan ditagihkan ke akun toko aplikasimu. Langganan diperpanjang tiap bulan, kecuali dibatalkan paling lambat 24 jam sebelum periodenya berakhir. Kamu bisa membatalkan kapan saja di setelan langganan toko aplikasi dan tetap memakai Plus hingga akhir bulan yang sudah dibayar.',
    },
    preview: {
      title: 'Uji coba gratis',
      body: 'Uji coba membuka semua fitur Plus selama 72 jam dan hanya bisa dimulai sekali. Uji coba tidak pernah diperpanjang atau berubah menjadi langganan.',
    },
    ending: {
      title: 'Saat Plus berakhir',
      body: 'Pemandanganmu kembali ke gaya Dongeng dan wallpaper animasi menjadi gambar diam. Prakiraan, saran, notifikasi, dan widget tetap gratis. Jika toko tidak bisa dihubungi, langganan tetap berlaku selama tiga hari.',
    },
    refunds: {
      title: 'Pengembalian dana',
      body: 'Toko aplikasimu menangani pembayaran dan pengembalian dana sesuai ketentuannya sendiri, yang juga berlaku. Menghapus aplikasi atau datanya tidak membatalkan langganan.',
    },
  },
};
