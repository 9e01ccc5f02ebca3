import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { CaptionPosition } from '@/services/scene/scene-format';

const LETTER_TOPS = { top: 4.5, center: 9.5, bottom: 14.5 };

interface TextPositionIconProps {
  position: CaptionPosition;
  color: string;
}

/** A phone with a letter T at `position`. */
export function TextPositionIcon({ position, color }: TextPositionIconProps): ReactElement {
  const stroke = { stroke: color, strokeWidth: 1.5, strokeLinecap: 'round', fill: 'none' } as const;
  return (
    <Svg width={26} height={26} viewBox="0 0 24 24">
      <Rect x={5} y={1} width={14} height={22} rx={3} {...stroke} />
      <Path d={`M9.5 ${LETTER_TOPS[position]}h5m-2.5 0v5`} {...stroke} />
    </Svg>
  );
}
