import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: '午前',
  pm: '午後',
  tomorrowAm: '{{weekday}}曜 午前',
  tomorrowPm: '{{weekday}}曜 午後',
  stale: '古い予報',
  noPlace: { headline: '地点を追加', detail: 'タップして最初の地点を選択' },
  noForecast: { headline: '予報はまだありません', detail: 'タップして読み込む' },
  expired: { headline: '更新が必要です', detail: 'タップして最新の予報へ' },
  settings: {
    title: 'ウィジェット',
    place: 'ウィジェットの地点',
    footer: 'ホーム画面を長押しし、ウィジェットの一覧からSkysillを追加してください。',
  },
  spoken: {
    message: '{{title}}。{{headline}}。{{detail}}。',
    conditions: '{{place}}、{{temperature}}、{{condition}}。{{headline}}。{{reason}}。',
    rainToday: '降水確率は午前{{am}}、午後{{pm}}です。',
    rainTomorrow: '明日の降水確率は午前{{am}}、午後{{pm}}です。',
    stale: 'この予報は1日以上前のものです。',
  },
};
