import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'Perlu payung atau tidak, sekali baca.',
  languageTitle: 'Pilih bahasamu',
  continue: 'Lanjutkan',
  placeTitle: 'Di mana langitmu?',
  searchCity: 'Cari kota',
  benefits: {
    advice: {
      title: 'Tahu sebelum berangkat',
      description: 'Apa yang perlu dibawa dan dipakai.',
    },
    sky: {
      title: 'Langitmu jadi hidup',
      description: 'Pemandangan yang mengikuti cuacamu.',
    },
    privacy: {
      title: 'Tanpa akun',
      description: 'Daftar lokasimu tetap di ponsel ini.',
    },
  },
};
