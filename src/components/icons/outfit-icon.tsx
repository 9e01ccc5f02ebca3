import type { ReactElement } from 'react';

import { OUTFIT_ARTWORK } from '@/components/icons/artwork.generated';
import { VectorIcon } from '@/components/icons/vector-icon';
import type { Outfit } from '@/constants/outfits';

interface OutfitIconProps {
  outfit: Outfit;
  size: number;
}

export function OutfitIcon({ outfit, size }: OutfitIconProps): ReactElement {
  return <VectorIcon artwork={OUTFIT_ARTWORK[outfit]} size={size} />;
}
