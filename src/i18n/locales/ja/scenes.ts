import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': '湖畔の村',
  'lighthouse-coast': '灯台の海岸',
  'rice-terraces': '棚田',
  'city-rooftops': '街の屋根',
  'desert-oasis': '砂漠のオアシス',
  'forest-cabin': '森の小屋',
  'alpine-lake': '高山の湖',
  'autumn-valley': '秋の渓谷',
  dunes: '砂丘',
  fjord: 'フィヨルド',
  'misty-ridges': '霧の山並み',
  volcano: '火山',
};
