import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'Vila do lago',
  'lighthouse-coast': 'Costa do farol',
  'rice-terraces': 'Arrozais',
  'city-rooftops': 'Telhados',
  'desert-oasis': 'Oásis',
  'forest-cabin': 'Cabana na floresta',
  'alpine-lake': 'Lago alpino',
  'autumn-valley': 'Vale de outono',
  dunes: 'Dunas',
  fjord: 'Fiorde',
  'misty-ridges': 'Serra na névoa',
  volcano: 'Vulcão',
};
