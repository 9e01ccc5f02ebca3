import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: { hours: '48小时', days: '7天' },
  columns: { am: '上午', pm: '下午' },
  today: '今天',
  updated: '{{time}} 更新',
  updatedOn: '{{date}} {{time}} 更新',
  refresh: '刷新',
  hourLabel: '{{time}}：{{condition}}，{{temperature}}，降水概率{{chance}}，风速{{wind}}',
  dayLabel:
    '{{date}}。上午{{amCondition}}，降水概率{{amChance}}。下午{{pmCondition}}，降水概率{{pmChance}}。最低{{low}}，最高{{high}}。',
  dayHint: '点按某一天，查看日出、日落、紫外线和风速。',
  details: {
    daylight: '白昼',
    sunrise: '日出',
    sunset: '日落',
    uv: '最高紫外线指数',
    wind: '最大风速',
  },
  banner: {
    offline: '当前没有网络',
    server: '暂时无法更新',
    stale: '这份预报已过时',
    offlineStale: '没有网络，预报已过时',
  },
  unavailable: {
    title: '无法连接，请重试',
    offline: '网络恢复后会立即显示预报。',
    server: '天气服务暂无响应，应该很快就会恢复。',
  },
  expired: { title: '这份预报已过期', description: '刷新即可查看未来一周的天气。' },
};
