import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: '今天',
    forecast: '预报',
    places: '城市',
    wallpaper: '壁纸',
    settings: '设置',
  },
  back: '返回',
  cancel: '取消',
  close: '关闭',
  loading: '加载中',
  now: '现在',
  tryAgain: '重试',
  openSettings: '打开设置',
  useMyLocation: '使用当前位置',
  locating: '正在定位',
  saveFailed: '保存失败，请清理存储空间后重试。',
  planningNotice: '仅供日常参考，不提供灾害预警服务。',
  providerCredit: '天气数据来自 Open-Meteo.com',
  failure: { title: '出了点问题', description: '你的城市和设置没有改动。' },
};
