import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: '今日',
    forecast: '予報',
    places: '地点',
    wallpaper: '壁紙',
    settings: '設定',
  },
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  loading: '読み込み中',
  now: '現在',
  tryAgain: '再試行',
  openSettings: '設定を開く',
  useMyLocation: '現在地を使う',
  locating: '現在地を取得中',
  saveFailed: '保存できませんでした。空き容量を増やして、もう一度お試しください。',
  planningNotice: '日々の予定の参考用です。警報などの防災情報ではありません。',
  providerCredit: '気象データ提供：Open-Meteo.com',
  failure: { title: '問題が発生しました', description: '地点と設定は変更されていません。' },
};
