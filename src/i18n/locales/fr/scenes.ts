import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {
  'lakeside-village': 'Village du lac',
  'lighthouse-coast': 'Côte du phare',
  'rice-terraces': 'Rizières',
  'city-rooftops': 'Toits de la ville',
  'desert-oasis': 'Oasis',
  'forest-cabin': 'Cabane en forêt',
  'alpine-lake': 'Lac alpin',
  'autumn-valley': 'Vallée d’automne',
  dunes: 'Dunes',
  fjord: 'Fjord',
  'misty-ridges': 'Crêtes brumeuses',
  volcano: 'Volcan',
};
