import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: '表示',
  temperature: '気温',
  wind: '風速',
  language: '言語',
  theme: 'テーマ',
  units: {
    celsius: '摂氏（°C）',
    fahrenheit: '華氏（°F）',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: { system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
  dataFooter: 'Skysillにアカウントはありません。地点と設定はこの端末だけに保存されます。',
  deleteData: {
    label: 'すべてのデータを削除',
    title: 'すべてのデータを削除しますか？',
    description:
      '地点、予報、設定、通知を削除し、ウィジェットと壁紙をリセットします。元に戻すことはできません。Plusのサブスクリプションは解約されません。',
  },
  about: {
    title: 'Skysillについて',
    version: 'バージョン {{version}}',
    officialWarnings: '危険な天候のときは、気象機関や自治体の情報に従ってください。',
    creditsTitle: 'データ提供元',
    credits: {
      weather: '気象データ',
      airQuality: '空気質（Open-Meteo経由）',
      places: '地名',
      licence: 'データのライセンス',
    },
    modified: 'Skysillはこれらのデータを端数処理・要約してアドバイスを作成しています。',
  },
  privacy: {
    title: 'プライバシー',
    device: {
      title: 'データはこの端末だけに',
      body: 'Skysillにはアカウント、広告、利用状況の解析がありません。地点、予報、設定はこの端末だけに保存されます。',
    },
    requests: {
      title: '送信される情報',
      body: '予報の取得時は約1km単位に丸めた位置を、検索時は入力した文字と言語をSkysillのサーバーに送信します。サーバーはこれらをIPアドレスを含めずにOpen-Meteoへ渡し、その応答を利用者とひも付けずに最長7日間保存します。IPアドレスは位置や入力文字を含めずに記録し、不正利用の抑止に使います。Open-Meteoはリクエストの記録を90日間保存します。',
    },
    location: {
      title: '位置情報',
      body: '許可した場合、アプリを開いている間だけおおよその位置を取得します。バックグラウンドでは取得しません。地名は端末の位置情報サービスから取得します。',
    },
    purchases: {
      title: '購入',
      body: 'お支払いはアプリストアが処理します。Skysillが把握するのは、Plusが有効かどうかと無料体験の開始日時だけです。',
    },
    deletion: {
      title: 'データの削除',
      body: '設定の「すべてのデータを削除」で、無料体験の開始日を除くすべてのデータを削除できます。',
    },
  },
};
