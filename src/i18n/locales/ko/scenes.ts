import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': '호숫가 마을',
  'lighthouse-coast': '등대 해안',
  'rice-terraces': '다랑논',
  'city-rooftops': '도시의 지붕',
  'desert-oasis': '사막 오아시스',
  'forest-cabin': '숲속 오두막',
  'alpine-lake': '고산 호수',
  'autumn-valley': '가을 계곡',
  dunes: '모래 언덕',
  fjord: '피오르',
  'misty-ridges': '안개 낀 능선',
  volcano: '화산',
};
