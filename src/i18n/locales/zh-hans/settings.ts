import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: '显示',
  temperature: '温度',
  wind: '风速',
  language: '语言',
  theme: '主题',
  units: {
    celsius: '摄氏度（°C）',
    fahrenheit: '华氏度（°F）',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: { system: '跟随系统', light: '浅色', dark: '深色' },
  dataFooter: 'Skysill 没有账号，你的城市和设置只保存在这部手机上。',
  deleteData: {
    label: '删除所有数据',
    title: '要删除所有数据吗？',
    description:
      '这会删除你的城市、预报、设置和通知，并重置小组件和壁纸，且无法撤销。Plus 订阅不会因此取消。',
  },
  about: {
    title: '关于 Skysill',
    version: '版本 {{version}}',
    officialWarnings: '遇到危险天气时，请以气象部门和当地政府发布的信息为准。',
    creditsTitle: '数据来源',
    credits: {
      weather: '天气数据',
      airQuality: '空气质量（经由 Open-Meteo）',
      places: '地名',
      licence: '数据许可协议',
    },
    modified: 'Skysill 会对这些数据取整和汇总，再给出建议。',
  },
  privacy: {
    title: '隐私',
    device: {
      title: '数据只留在这部手机上',
      body: 'Skysill 没有账号、广告和统计分析。你的城市、预报和设置只保存在这部手机上。',
    },
    requests: {
      title: '会发送哪些信息',
      body: '获取预报时，应用会把精确到约1公里的位置发送给 Skysill 服务器；搜索时，会发送搜索文字和你的语言。服务器将这些信息转给 Open-Meteo，不附带你的 IP 地址，返回的结果最多保留7天，且不与你关联。服务器会记录你的 IP 地址（不含位置和搜索文字），用于防止滥用。Open-Meteo 会将请求日志保留90天。',
    },
    location: {
      title: '位置',
      body: '经你允许后，Skysill 只在应用打开时读取大致位置，绝不在后台读取。地名由手机自带的定位服务提供。',
    },
    purchases: {
      title: '购买',
      body: '付款由应用商店处理。Skysill 只会知道 Plus 是否有效，以及免费体验的开始时间。',
    },
    deletion: {
      title: '删除数据',
      body: '设置中的“删除所有数据”会清除免费体验开始日期以外的全部内容。',
    },
  },
};
