import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: '上午',
  pm: '下午',
  tomorrowAm: '{{weekday}}上午',
  tomorrowPm: '{{weekday}}下午',
  stale: '已过时',
  noPlace: { headline: '添加城市', detail: '点按选择第一个城市' },
  noForecast: { headline: '暂无预报', detail: '点按加载' },
  expired: { headline: '该刷新了', detail: '点按获取最新预报' },
  settings: {
    title: '小组件',
    place: '小组件城市',
    footer: '长按主屏幕，在小组件中找到 Skysill 即可添加。',
  },
  spoken: {
    message: '{{title}}。{{headline}}。{{detail}}。',
    conditions: '{{place}}，{{temperature}}，{{condition}}。{{headline}}。{{reason}}。',
    rainToday: '降水概率：上午{{am}}，下午{{pm}}。',
    rainTomorrow: '明天降水概率：上午{{am}}，下午{{pm}}。',
    stale: '这份预报已超过一天未更新。',
  },
};
