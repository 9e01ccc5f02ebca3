import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}。{{chances}}',
    rain: {
      today: '降雨概率：上午{{am}}，下午{{pm}}。',
      tomorrow: '明天降雨概率：上午{{am}}，下午{{pm}}。',
    },
    snow: {
      today: '降雪概率：上午{{am}}，下午{{pm}}。',
      tomorrow: '明天降雪概率：上午{{am}}，下午{{pm}}。',
    },
  },
  alerts: {
    heat: { title: '今天炎热：最高{{value}}', body: '随身带水，下午尽量待在阴凉处。' },
    uv: {
      title: '今天日晒强：紫外线指数{{value}}',
      body: '涂好防晒霜、戴上帽子，中午前后尤其要注意。',
    },
    wind: { title: '今天风大：最高{{value}}', body: '固定好室外物品，骑车注意安全。' },
    colder: { title: '明天降温{{value}}', body: '今晚就多备一件衣服吧。' },
    warmer: { title: '明天升温{{value}}', body: '可以比今天少穿一件。' },
  },
  offer: {
    title: '出门前提醒你',
    body: '每天{{time}}推送带伞和穿衣建议。',
    accept: '开启',
    decline: '不用了',
    accepted: '已设为{{time}}，可在“设置”中更改时间。',
  },
  denied: { title: '通知已被关闭', description: '请在手机设置中允许 Skysill 发送通知。' },
  settings: {
    title: '通知',
    morning: { label: '早间通知', description: '第一个城市的带伞建议' },
    time: '时间',
    saveTime: '保存',
    preview: '预览',
    noPreview: '预报加载后会显示预览。',
    alertsTitle: '天气提醒',
    alertsFooter: '适用于你的所有城市，每项每天最多一次。{{start}}至{{end}}不会提醒。',
    heat: { label: '高温', description: '最高气温达到{{value}}' },
    uv: { label: '强紫外线', description: '紫外线指数达到{{value}}' },
    wind: { label: '大风', description: '风速达到{{value}}' },
    swing: { label: '气温骤变', description: '明天升温或降温{{value}}及以上' },
  },
};
