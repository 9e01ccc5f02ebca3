export const scenes = {
  'lakeside-village': 'Lakeside village',
  'lighthouse-coast': 'Lighthouse coast',
  'rice-terraces': 'Rice terraces',
  'city-rooftops': 'City rooftops',
  'desert-oasis': 'Desert oasis',
  'forest-cabin': 'Forest cabin',
  'alpine-lake': 'Alpine lake',
  'autumn-valley': 'Autumn valley',
  dunes: 'Dunes',
  fjord: 'Fjord',
  'misty-ridges': 'Misty ridges',
  volcano: 'Volcano',
};
