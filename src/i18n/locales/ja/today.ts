import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: '体感{{feelsLike}} · 最低{{low}} 最高{{high}}',
  explainHint: '時間ごとの根拠を表示します',
  airQuality: '空気質：{{band}}',
  tip: '今日のひとこと',
  tiles: {
    today: { am: '午前', pm: '午後' },
    tomorrow: { am: '明日の午前', pm: '明日の午後' },
    label: '{{title}}：{{condition}}、降水確率{{chance}}',
    passedLabel: '{{title}}（過ぎた時間帯）：{{condition}}、降水確率{{chance}}',
  },
  explanation: {
    title: 'このアドバイスの理由',
    hours: '1時間ごとの予報',
    tomorrow: '明日',
    rule: 'Skysillの判断基準',
    decidingHour: '決め手になった時間',
    hourLabel: '{{time}}：{{condition}}、降水確率{{chance}}、{{amount}}',
  },
};
