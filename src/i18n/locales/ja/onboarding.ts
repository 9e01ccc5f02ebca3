import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: '傘がいるかどうか、ひと言で。',
  languageTitle: '言語を選択',
  continue: '続ける',
  placeTitle: 'どこの空を見ますか？',
  searchCity: '都市を検索',
  benefits: {
    advice: { title: '出かける前にわかる', description: '持ち物と服装をお知らせします。' },
    sky: { title: '動き出す、あなたの空', description: '天気に合わせて風景が変わります。' },
    privacy: { title: 'アカウント不要', description: '地点はこの端末だけに保存されます。' },
  },
};
