import { DOMParser } from '@xmldom/xmldom';
import svgpath from 'svgpath';

import type { IconArtwork, IconPath } from '@/components/icons/icon-artwork';

/** The attributes that an element inherits from its ancestors. */
interface InheritedAttributes {
  transform: string;
  fill: string;
}

const DECIMAL_PLACES = 2;

function parseSvg(source: string): Document {
  return new DOMParser().parseFromString(source, 'image/svg+xml');
}

function getChildElements(element: Element): Element[] {
  return Array.from(element.childNodes).filter(
    (node): node is Element => node.nodeType === node.ELEMENT_NODE,
  );
}

function getRequiredAttribute(element: Element, name: string): string {
  const value = element.getAttribute(name);
  if (!value) throw new Error(`<${element.tagName}> has no ${name} attribute`);
  return value;
}

function convertCircleToPathData(circle: Element): string {
  const centreX = Number(getRequiredAttribute(circle, 'cx'));
  const centreY = Number(getRequiredAttribute(circle, 'cy'));
  const radius = Number(getRequiredAttribute(circle, 'r'));
  const arc = `A${radius} ${radius} 0 0 0`;
  const left = `${centreX - radius} ${centreY}`;
  return `M${left}${arc} ${centreX + radius} ${centreY}${arc} ${left}Z`;
}

/** The factor by which `transform`, which must scale uniformly, changes a length. */
function getScale(transform: string): number {
  let scale = 1;
  svgpath('M0 0l1 0')
    .transform(transform)
    .iterate(([command, ...offsets]) => {
      if (command !== 'M') scale = Math.hypot(...offsets);
    });
  return scale;
}

function buildPath(element: Element, pathData: string, inherited: InheritedAttributes): IconPath {
  const d = svgpath(pathData).transform(inherited.transform).round(DECIMAL_PLACES).toString();
  const stroke = element.getAttribute('stroke');
  if (!stroke) return { d, color: inherited.fill };

  const strokeWidth =
    Number(getRequiredAttribute(element, 'stroke-width')) * getScale(inherited.transform);
  return { d, color: stroke, strokeWidth: Number(strokeWidth.toFixed(DECIMAL_PLACES)) };
}

function flattenElement(
  element: Element,
  parent: InheritedAttributes,
  parts: Document,
): IconPath[] {
  const inherited = {
    transform: `${parent.transform} ${element.getAttribute('transform') ?? ''}`,
    fill: element.getAttribute('fill') || parent.fill,
  };
  switch (element.tagName) {
    case 'svg':
    case 'g':
      return getChildElements(element).flatMap((child) => flattenElement(child, inherited, parts));
    case 'use': {
      const [, partId = ''] = getRequiredAttribute(element, 'href').split('#');
      const part = parts.getElementById(partId);
      if (!part) throw new Error(`parts.svg has no element with id "${partId}"`);
      return flattenElement(part, inherited, parts);
    }
    case 'path':
      return [buildPath(element, getRequiredAttribute(element, 'd'), inherited)];
    case 'circle':
      return [buildPath(element, convertCircleToPathData(element), inherited)];
    default:
      throw new Error(`Unsupported element <${element.tagName}>: use g, use, path or circle`);
  }
}

/** Flattens an icon's SVG `source` to a list of paths. `<use>` refers to ids in `partsSource`. */
export function parseIcon(source: string, partsSource: string): IconArtwork {
  const root = parseSvg(source).documentElement;
  return {
    gridSize: Number(getRequiredAttribute(root, 'viewBox').split(' ')[2]),
    paths: flattenElement(root, { transform: '', fill: '#000000' }, parseSvg(partsSource)),
  };
}
