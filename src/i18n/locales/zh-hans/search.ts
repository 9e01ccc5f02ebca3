import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: '添加城市',
  placeholder: '城市名称',
  clear: '清除文字',
  saved: '已添加',
  credit: '地名来自 GeoNames',
  tooShort: { title: '查找全球城市', description: '输入当地名称、拼音或英文名。' },
  tooLong: { title: '名称太长了', description: '最多可输入{{limit}}个字符。' },
  noResults: { title: '没有找到城市', description: '试试拼音或英文名，或附近较大的城市。' },
  offline: { title: '没有网络', description: '搜索需要联网，请检查网络连接。' },
  server: { title: '暂时无法搜索', description: '我们的服务出了问题，请稍后重试。' },
  limitReached: { title: '已添加{{limit}}个城市', description: '请先在“城市”中删除一个再添加。' },
  location: {
    denied: { title: '未获得位置权限', description: '可以改为搜索你所在的城市。' },
    blocked: {
      title: '位置权限已关闭',
      description: '请在设置中开启，或搜索你所在的城市。',
    },
    servicesOff: { title: '手机的定位服务已关闭', description: '请开启定位，或搜索你所在的城市。' },
    timeout: { title: '无法获取你的位置', description: '请到窗边重试，或搜索你所在的城市。' },
  },
};
