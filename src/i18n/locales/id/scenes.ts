import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'Desa tepi danau',
  'lighthouse-coast': 'Pantai mercusuar',
  'rice-terraces': 'Sawah terasering',
  'city-rooftops': 'Atap kota',
  'desert-oasis': 'Oasis gurun',
  'forest-cabin': 'Pondok hutan',
  'alpine-lake': 'Danau gunung',
  'autumn-valley': 'Lembah musim gugur',
  dunes: 'Bukit pasir',
  fjord: 'Fyord',
  'misty-ridges': 'Bukit berkabut',
  volcano: 'Gunung api',
};
