import type { IconArtwork, IconPath } from '@/components/icons/icon-artwork';

export const GENERATED_NOTICE = 'Generated from assets/icons by `npm run generate:icons`.';

/** The widget tints single-colour icons itself, so their native files are white. */
function getNativeColor({ color }: IconPath): string {
  return color === 'currentColor' ? '#ffffff' : color;
}

export function serializeVectorDrawable({ gridSize, paths }: IconArtwork): string {
  const elements = paths.map((path) => {
    const paint =
      path.strokeWidth === undefined
        ? `android:fillColor="${getNativeColor(path)}"`
        : `android:strokeColor="${getNativeColor(path)}" android:strokeWidth="${path.strokeWidth}" android:strokeLineCap="round" android:strokeLineJoin="round"`;
    return `  <path android:pathData="${path.d}" ${paint} />`;
  });
  return [
    `<!-- ${GENERATED_NOTICE} -->`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${gridSize}dp" android:height="${gridSize}dp" android:viewportWidth="${gridSize}" android:viewportHeight="${gridSize}">`,
    ...elements,
    '</vector>\n',
  ].join('\n');
}

export function serializeSvg({ gridSize, paths }: IconArtwork): string {
  const elements = paths.map((path) => {
    const paint =
      path.strokeWidth === undefined
        ? `fill="${getNativeColor(path)}"`
        : `fill="none" stroke="${getNativeColor(path)}" stroke-width="${path.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
    return `  <path d="${path.d}" ${paint}/>`;
  });
  return [
    `<!-- ${GENERATED_NOTICE} -->`,
    `<svg xmlns="http://www.w3.org/2000/svg" width="${gridSize}" height="${gridSize}" viewBox="0 0 ${gridSize} ${gridSize}">`,
    ...elements,
    '</svg>\n',
  ].join('\n');
}
