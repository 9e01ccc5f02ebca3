import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: '地点を追加',
  placeholder: '都市名',
  clear: '入力を消去',
  saved: '追加済み',
  credit: '地名提供：GeoNames',
  tooShort: { title: '世界の都市を検索', description: '現地の名前かローマ字で入力してください。' },
  tooLong: { title: '名前が長すぎます', description: '{{limit}}文字以内で入力してください。' },
  noResults: {
    title: '都市が見つかりません',
    description: 'ローマ字か、近くの大きな都市の名前でお試しください。',
  },
  offline: {
    title: '接続できません',
    description: '検索にはインターネットが必要です。接続を確認してください。',
  },
  server: {
    title: '現在検索できません',
    description: 'サーバーで問題が起きています。しばらくしてからお試しください。',
  },
  limitReached: {
    title: 'すでに{{limit}}地点を登録しています',
    description: '追加するには、「地点」でどれかを削除してください。',
  },
  location: {
    denied: { title: '位置情報が許可されませんでした', description: '都市名で検索してください。' },
    blocked: {
      title: '位置情報の許可がオフです',
      description: '設定で許可するか、都市名で検索してください。',
    },
    servicesOff: {
      title: '端末の位置情報がオフです',
      description: 'オンにするか、都市名で検索してください。',
    },
    timeout: {
      title: '現在地を取得できませんでした',
      description: '窓の近くでもう一度試すか、都市名で検索してください。',
    },
  },
};
