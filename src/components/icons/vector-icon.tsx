import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconArtwork } from '@/components/icons/icon-artwork';

interface VectorIconProps {
  artwork: IconArtwork;
  /** A percentage stretches the artwork to that share of the parent's width and height. */
  size: number | `${number}%`;
  /** The value of `currentColor`. */
  color?: string;
}

/** Decorative: the text beside an icon, or its parent's label, carries the meaning. */
export const VectorIcon = memo(function VectorIcon({
  artwork,
  size,
  color,
}: VectorIconProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${artwork.gridSize} ${artwork.gridSize}`}
      preserveAspectRatio="none"
      color={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {artwork.paths.map((path, index) =>
        path.strokeWidth === undefined ? (
          <Path key={index} d={path.d} fill={path.color} />
        ) : (
          <Path
            key={index}
            d={path.d}
            fill="none"
            stroke={path.color}
            strokeWidth={path.strokeWidth}
          />
        ),
      )}
    </Svg>
  );
});
