import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}。{{chances}}',
    rain: {
      today: '降水確率は午前{{am}}、午後{{pm}}です。',
      tomorrow: '明日の降水確率は午前{{am}}、午後{{pm}}です。',
    },
    snow: {
      today: '雪の確率は午前{{am}}、午後{{pm}}です。',
      tomorrow: '明日の雪の確率は午前{{am}}、午後{{pm}}です。',
    },
  },
  alerts: {
    heat: {
      title: '今日は暑くなります：最高{{value}}',
      body: '飲み物を持ち歩き、午後は日陰で過ごしましょう。',
    },
    uv: {
      title: '今日は強い日差し：UV指数{{value}}',
      body: '特に昼前後は、日焼け止めと帽子で対策しましょう。',
    },
    wind: {
      title: '今日は強い風：最大{{value}}',
      body: '屋外のものを固定し、自転車では気をつけましょう。',
    },
    colder: {
      title: '明日は今日より{{value}}下がります',
      body: '今夜のうちに、上着をもう一枚用意しましょう。',
    },
    warmer: {
      title: '明日は今日より{{value}}上がります',
      body: '今日より一枚少なめがよさそうです。',
    },
  },
  offer: {
    title: '出かける前にお知らせ',
    body: '毎日{{time}}に、傘と服装のアドバイスをお届けします。',
    accept: 'オンにする',
    decline: '今はしない',
    accepted: '{{time}}に設定しました。時刻は「設定」で変更できます。',
  },
  denied: {
    title: '通知がオフになっています',
    description: '端末の設定でSkysillの通知を許可してください。',
  },
  settings: {
    title: '通知',
    morning: { label: '朝の通知', description: '先頭の地点の傘予報' },
    time: '時刻',
    saveTime: '保存',
    preview: 'プレビュー',
    noPreview: '予報を読み込むと、プレビューが表示されます。',
    alertsTitle: '天気のお知らせ',
    alertsFooter:
      'すべての地点が対象で、それぞれ1日1回までです。{{start}}〜{{end}}はお知らせしません。',
    heat: { label: '暑さ', description: '最高気温{{value}}以上' },
    uv: { label: '強い紫外線', description: 'UV指数{{value}}以上' },
    wind: { label: '強風', description: '風速{{value}}以上' },
    swing: { label: '気温の急変', description: '明日の気温が{{value}}以上変わるとき' },
  },
};
