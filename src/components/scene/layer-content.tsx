import { Image } from 'expo-image';
import { memo, type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { applyPalette, formatCssGradient } from '@/services/scene/palette';
import type { Layer, Palette } from '@/services/scene/scene-format';
import { getSceneImage } from '@/services/scene/scene-images';

/** Whole points, so that neighbouring tiles meet exactly. */
interface TileGrid {
  tileWidth: number;
  tileHeight: number;
  columnCount: number;
  rowCount: number;
}

function Tiles({ children, ...grid }: TileGrid & { children: ReactElement }): ReactElement[] {
  const { tileWidth, tileHeight, columnCount, rowCount } = grid;
  return Array.from({ length: columnCount * rowCount }, (_, index) => (
    <View
      key={index}
      style={{
        position: 'absolute',
        left: (index % columnCount) * tileWidth,
        top: Math.floor(index / columnCount) * tileHeight,
        width: tileWidth,
        height: tileHeight,
      }}
    >
      {children}
    </View>
  ));
}

/** Memoised on the coloured text, so that a new palette redraws only the layers that it changes. */
const SvgTiles = memo(function SvgTiles({
  svg,
  ...grid
}: TileGrid & { svg: string }): ReactElement {
  // SVG ids are global to a document, and the same artwork may be mounted in another palette.
  const idPrefix = useId().replace(/\W/g, '');
  const ast = useMemo(
    () => parse(svg.replace(/ id='|url\(#|href='#/g, `$&${idPrefix}`)),
    [svg, idPrefix],
  );
  return (
    <Tiles {...grid}>
      <SvgAst ast={ast} override={{ width: grid.tileWidth, height: grid.tileHeight }} />
    </Tiles>
  );
});

interface LayerContentProps {
  layer: Layer;
  palette: Palette;
  /** Points per scene unit. */
  scale: number;
  onImageSettled: (layerId: string) => void;
}

/** Draws the source of `layer` at its resolution, and stretches the result over the parent. */
export function LayerContent({
  layer,
  palette,
  scale,
  onImageSettled,
}: LayerContentProps): ReactElement {
  const { source } = layer;
  if (source.type === 'gradient') {
    return (
      <View
        style={[StyleSheet.absoluteFill, { backgroundImage: formatCssGradient(source, palette) }]}
      />
    );
  }

  const [, , width, height] = layer.rect;
  const [unitWidth, unitHeight] = layer.tile ?? [width, height];
  const resolution = source.type === 'svg' ? source.resolution : 1;
  const grid: TileGrid = {
    tileWidth: Math.ceil(unitWidth * scale * resolution),
    tileHeight: Math.ceil(unitHeight * scale * resolution),
    columnCount: Math.ceil(width / unitWidth),
    rowCount: Math.ceil(height / unitHeight),
  };
  const reportSettled = (): void => onImageSettled(layer.id);

  return (
    <View
      style={{
        position: 'absolute',
        width: grid.columnCount * grid.tileWidth,
        height: grid.rowCount * grid.tileHeight,
        transformOrigin: 'left top',
        transform: [
          { scaleX: (unitWidth * scale) / grid.tileWidth },
          { scaleY: (unitHeight * scale) / grid.tileHeight },
        ],
      }}
    >
      {source.type === 'svg' ? (
        <SvgTiles svg={applyPalette(source.svg, palette)} {...grid} />
      ) : (
        <Tiles {...grid}>
          <Image
            source={getSceneImage(source.assetId)}
            testID="scene-image"
            contentFit="fill"
            cachePolicy="memory"
            loading="eager"
            style={StyleSheet.absoluteFill}
            onDisplay={reportSettled}
            onError={reportSettled}
          />
        </Tiles>
      )}
    </View>
  );
}
