import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: '写实风景、每日一景和专属壁纸',
  status: {
    free: '开通 Plus',
    preview: '免费体验',
    plus: 'Plus 已开通',
    previewEnded: '免费体验已结束',
    subscriptionEnded: '订阅已到期',
    unverified: '无法确认 Plus 状态',
  },
  timeLeft: {
    days_other: '剩余{{count}}天',
    hours_other: '剩余{{count}}小时',
    minutes_other: '剩余{{count}}分钟',
  },
  previewStatus: '免费体验：{{timeLeft}}',
  manage: '管理订阅',
  restore: '恢复购买',
  restored: 'Plus 已恢复。',
  headline: '看天气，也看风景',
  benefits: {
    realistic: { title: '写实风景', body: '六处风景，光影随你的天气变化。' },
    dailyMix: { title: '每日一景', body: '十二处风景，每天换一处。' },
    live: { title: '动态壁纸', body: '主屏幕跟随窗外的天空变化。' },
    still: { title: '壁纸图片', body: '任何风景都能存为静态壁纸。' },
  },
  subscribe: '按月订阅',
  subscribeFor: '以每月 {{price}} 订阅',
  startPreview: '开始3天免费体验',
  previewTerms: '体验到期自动结束，不会扣费。',
  renewalTerms: '每月自动续订，可在应用商店取消。',
  success: {
    plus: { title: '欢迎使用 Plus', body: '所有风景都已解锁，感谢你的支持。' },
    preview: { title: '免费体验已开始', body: '体验期间可使用所有风景。不会续订，也无需取消。' },
    continue: '继续',
  },
  notices: {
    unreachable: { title: '无法连接应用商店', body: '请检查网络连接以查看价格。' },
    pending: { title: '等待付款', body: '应用商店确认后，Plus 会立即解锁。' },
    previewUsed: { title: '已使用过免费体验', body: '免费体验仅限一次。' },
    nothingToRestore: { title: '没有可恢复的购买', body: '此商店账号没有有效的 Plus 订阅。' },
    purchaseFailed: { title: '购买未完成', body: '请重试。如已扣费，请选择“恢复购买”。' },
    restoreFailed: { title: '恢复失败', body: '应用商店没有响应，请检查网络后重试。' },
  },
  prompt: {
    story: '已切换回绘本风景。',
    staticWallpaper: '没有 Plus 时，壁纸为静态图片。',
    unverified: '请联网，以便应用商店确认。',
    action: '了解 Plus',
  },
  terms: {
    title: '使用条款',
    link: '条款',
    use: {
      title: '使用 Skysill',
      body: 'Skysill 仅供日常参考，不提供灾害预警服务。预报可能有误。风景仅供你在自己的设备上个人使用。',
    },
    subscription: {
      title: '订阅',
      body: 'Plus 按购买前显示的月费，从你的应用商店账号扣款。除非在当期结束前至少24小时取消，否则每月自动续订。你可以随时在应用商店的订阅设置中取消，并继续使用 Plus 至已付费周期结束。',
    },
    preview: {
      title: '免费体验',
      body: '免费体验可解锁 Plus 全部功能72小时，仅限一次。它不会续期，也不会转为订阅。',
    },
    ending: {
      title: 'Plus 结束后',
      body: '风景会恢复为绘本风格，动态壁纸会变为静态图片。预报、建议、通知和小组件仍然免费。无法连接应用商店时，订阅可继续使用三天。',
    },
    refunds: {
      title: '退款',
      body: '付款和退款由应用商店按其条款处理，该条款同样适用。删除应用或其数据不会取消订阅。',
    },
  },
};
