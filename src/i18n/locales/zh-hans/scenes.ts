import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': '湖畔小村',
  'lighthouse-coast': '灯塔海岸',
  'rice-terraces': '梯田',
  'city-rooftops': '城市屋顶',
  'desert-oasis': '沙漠绿洲',
  'forest-cabin': '林间小屋',
  'alpine-lake': '高山湖泊',
  'autumn-valley': '秋日山谷',
  dunes: '沙丘',
  fjord: '峡湾',
  'misty-ridges': '云雾山峦',
  volcano: '火山',
};
