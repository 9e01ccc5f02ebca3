import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'Pueblo del lago',
  'lighthouse-coast': 'Costa del faro',
  'rice-terraces': 'Arrozales',
  'city-rooftops': 'Tejados',
  'desert-oasis': 'Oasis',
  'forest-cabin': 'Cabaña del bosque',
  'alpine-lake': 'Lago alpino',
  'autumn-valley': 'Valle de otoño',
  dunes: 'Dunas',
  fjord: 'Fiordo',
  'misty-ridges': 'Sierra con niebla',
  volcano: 'Volcán',
};
