import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'Dorf am See',
  'lighthouse-coast': 'Leuchtturmküste',
  'rice-terraces': 'Reisterrassen',
  'city-rooftops': 'Über den Dächern',
  'desert-oasis': 'Wüstenoase',
  'forest-cabin': 'Waldhütte',
  'alpine-lake': 'Bergsee',
  'autumn-valley': 'Herbsttal',
  dunes: 'Dünen',
  fjord: 'Fjord',
  'misty-ridges': 'Berge im Dunst',
  volcano: 'Vulkan',
};
