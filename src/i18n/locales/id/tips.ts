import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {
  goIndoors:
    'Jika guntur terdengar, petir bisa menjangkaumu. Tunggu di dalam hingga 30 menit setelah guntur terakhir.',
  avoidTrees:
    'Jangan berteduh di bawah pohon saat ada petir. Masuklah ke gedung atau mobil beratap logam.',
  chargePhone: 'Badai bisa memadamkan listrik. Isi daya ponselmu dan siapkan senter.',
  closeWindows: 'Angin kencang sering datang sebelum hujan. Tutup jendela sebelum pergi.',
  shortSteps:
    'Di atas es, melangkahlah pendek dengan telapak rata, dan keluarkan tangan dari saku.',
  bridgesFreeze: 'Jembatan dan tangga membeku lebih dulu. Jika jalan tampak basah, anggap itu es.',
  gritEarly:
    'Taburkan garam di depan pintu sebelum es terbentuk. Jauh lebih mudah daripada mengeriknya nanti.',
  leaveEarly:
    'Salju memperlambat perjalanan. Berangkat 15 menit lebih awal dan pakai sepatu antiselip.',
  shovelFresh: 'Bersihkan salju selagi baru turun. Setelah terinjak, salju menjadi es.',
  clearCarRoof:
    'Bersihkan juga salju di atap mobil agar tidak meluncur ke kaca depan saat mengerem.',
  spareSocks: 'Bawa kaus kaki cadangan. Kaki yang basah kena salju akan dingin seharian.',
  exerciseIndoors:
    'Berolahragalah di dalam ruangan. Napas berat menghirup udara kotor berkali-kali lipat.',
  wearMask: 'Masker N95 atau FFP2 yang rapat menahan debu halus. Syal tidak bisa.',
  sideStreets:
    'Pilih jalan kecil saat berjalan kaki. Satu blok dari jalan raya, udara sudah lebih bersih.',
  dryShoes:
    'Isi sepatu basah dengan kertas dan keringkan jauh dari sumber panas agar bentuknya terjaga.',
  lineBag: 'Kantong plastik di dalam ransel menjaga laptop dan dokumen tetap kering saat hujan.',
  brakeEarly: 'Jalan paling licin saat hujan baru turun. Jaga jarak dua kali lipat.',
  beSeen:
    'Pandangan pengemudi terbatas saat hujan. Pakai baju cerah dan angkat payungmu sebelum menyeberang.',
  skipDenim: 'Celana jin basah berjam-jam. Bahan sintetis atau wol jauh lebih cepat kering.',
  airUmbrella:
    'Keringkan payung dalam keadaan setengah terbuka. Jika dilipat basah, payung berkarat dan bau.',
  drinkEarly: 'Minumlah sebelum haus, dan bawa botol air ke mana pun kamu pergi.',
  closeBlinds: 'Tutup tirai dan jendela di siang hari, lalu buka saat udara di luar lebih sejuk.',
  parkedCar:
    'Mobil yang diparkir bisa sangat panas dalam hitungan menit. Jangan pernah tinggalkan anak atau hewan di dalamnya.',
  hotPavement:
    'Jika aspal terlalu panas untuk punggung tanganmu, kaki telanjang dan kaki hewan pun bisa melepuh.',
  checkNeighbours:
    'Cuaca panas paling berat bagi lansia. Sempatkan menelepon tetangga atau kerabat.',
  secureBalcony: 'Masukkan atau ikat barang ringan di balkon: pot, kursi, dan jemuran.',
  avoidBranches: 'Saat angin kencang, jangan berjalan atau parkir dekat pohon tua dan perancah.',
  crosswinds:
    'Saat berkendara, waspadai embusan angin dari samping di jembatan dan di antara gedung.',
  holdCarDoor: 'Pegang erat pintu mobil saat membukanya. Angin bisa menyentaknya dari tanganmu.',
  dippedLights: 'Gunakan lampu dekat saat berkabut. Lampu jauh memantul dan mengurangi pandangan.',
  wearReflectors:
    'Dalam kabut, pengemudi terlambat melihatmu. Pakai pemantul cahaya dan nyalakan lampu sepeda.',
  checkDepartures: 'Kabut bisa menunda pesawat dan feri. Cek jadwalmu sebelum berangkat.',
  thinLayers:
    'Beberapa lapis baju tipis lebih hangat daripada satu yang tebal, dan mudah dilepas di dalam ruangan.',
  warmPhone: 'Udara dingin menguras baterai ponsel. Simpan di saku bagian dalam.',
  shadedFrost: 'Embun beku bertahan di tempat teduh. Hati-hati di jalan yang tak terkena matahari.',
  airBriefly:
    'Buka jendela lebar-lebar selama lima menit. Udara berganti dan dinding tetap hangat.',
  reapplySunscreen:
    'Matahari terik di hari seperti ini. Pakai tabir surya sebelum keluar dan ulangi tiap dua jam.',
  shadowRule:
    'Saat bayanganmu lebih pendek dari tubuhmu, matahari paling cepat membakar kulit. Cari tempat teduh.',
  uvThroughCloud:
    'Sebagian besar sinar UV menembus awan tipis, jadi kulit bisa terbakar meski udara sejuk.',
  hatAndGlasses:
    'Telinga, leher, dan mata sering terlupa. Topi lebar dan kacamata hitam melindungi ketiganya.',
  morningLight: 'Sepuluh menit cahaya pagi membantumu tidur nyenyak, meski langit mendung.',
  walkErrand:
    'Cuaca tenang cocok untuk berjalan kaki. Satu kilometer hanya sekitar dua belas menit.',
  crossVentilate:
    'Buka jendela di dua sisi rumah yang berseberangan. Udara berganti dalam hitungan menit.',
  proofShoes:
    'Semprot sepatu dengan cairan antiair selagi kering. Lapisannya perlu semalam untuk meresap.',
  checkDrains: 'Selagi cuaca tenang, bersihkan daun dari talang dan saluran air.',
  restEyes: 'Rehatlah di luar dan pandang yang jauh. Mata yang lelah karena layar jadi segar lagi.',
};
