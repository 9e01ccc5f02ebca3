import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: '要不要带伞，一句话告诉你。',
  languageTitle: '选择语言',
  continue: '继续',
  placeTitle: '想看哪里的天空？',
  searchCity: '搜索城市',
  benefits: {
    advice: { title: '出门前就知道', description: '该带什么，该穿什么。' },
    sky: { title: '会动的天空', description: '风景随你那里的天气变化。' },
    privacy: { title: '无需账号', description: '你的城市只保存在这部手机上。' },
  },
};
