import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: { hours: '48時間', days: '7日間' },
  columns: { am: '午前', pm: '午後' },
  today: '今日',
  updated: '{{time}} 更新',
  updatedOn: '{{date}} {{time}} 更新',
  refresh: '更新',
  hourLabel: '{{time}}：{{condition}}、{{temperature}}、降水確率{{chance}}、風速{{wind}}',
  dayLabel:
    '{{date}}。午前は{{amCondition}}、降水確率{{amChance}}。午後は{{pmCondition}}、降水確率{{pmChance}}。最低{{low}}、最高{{high}}。',
  dayHint: '日付をタップすると、日の出・日の入り、UV、風を表示します。',
  details: {
    daylight: '日中',
    sunrise: '日の出',
    sunset: '日の入り',
    uv: '最大UV指数',
    wind: '最大風速',
  },
  banner: {
    offline: 'オフラインです',
    server: '現在更新できません',
    stale: '予報が古くなっています',
    offlineStale: 'オフラインのため古い予報です',
  },
  unavailable: {
    title: '接続できません。再試行してください',
    offline: 'オンラインに戻ると、予報が表示されます。',
    server: '気象サービスが応答していません。しばらくお待ちください。',
  },
  expired: { title: '予報の期間が過ぎました', description: '更新すると、週間予報を確認できます。' },
};
