import type { ReactElement } from 'react';

import { VERDICT_ARTWORK } from '@/components/icons/artwork.generated';
import { VectorIcon } from '@/components/icons/vector-icon';
import type { VerdictIconId } from '@/constants/verdict-icons';

interface VerdictIconProps {
  id: VerdictIconId;
  size: number;
  color: string;
}

export function VerdictIcon({ id, size, color }: VerdictIconProps): ReactElement {
  return <VectorIcon artwork={VERDICT_ARTWORK[id]} size={size} color={color} />;
}
