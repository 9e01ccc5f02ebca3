export const OUTFITS = ['heavyCoat', 'coat', 'jacket', 'layers', 'tshirt', 'lightHot'] as const;

export type Outfit = (typeof OUTFITS)[number];
