import escape from 'lodash/escape';

import {
  ALIGNMENT,
  assetsOf,
  baselineOf,
  layersOf,
  paperSize,
  WHITE,
  type FontName,
  type Page,
  type PagePhoto,
  type Shape,
  type TextLine,
} from './page';
import { roundedPath } from './shapes';

/** The base64 of each file that `assetsOf` names. A photo that is absent leaves its frame empty. */
export type PageAssets = {
  fonts: Partial<Record<FontName, string>>;
  photos: Partial<Record<string, string>>;
};

type Attributes = Record<string, string | number | undefined>;

function element(name: string, attributes: Attributes, content = ''): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${escape(String(value))}"`,
  );
  return `<${name}${written.join('')}>${content}</${name}>`;
}

function transformOf({ x, y, tilt, scale }: Pick<Shape, 'x' | 'y' | 'tilt' | 'scale'>): string {
  return `translate(${x.toFixed(2)} ${y.toFixed(2)})${tilt ? ` rotate(${tilt})` : ''}${scale ? ` scale(${scale})` : ''}`;
}

function paintShape(shape: Shape): string {
  return element('path', {
    d: shape.path,
    transform: transformOf(shape),
    fill: shape.fill ?? 'none',
    stroke: shape.stroke,
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.dash,
    'fill-opacity': shape.opacity,
    'stroke-opacity': shape.opacity,
  });
}

function paintPhoto(photo: PagePhoto, imageId: string, clipId: string): string {
  const { x, y, width, height } = photo.image;
  const transform = `translate(${x + width / 2} ${y + height / 2}) rotate(${photo.rotation}) scale(${width} ${height}) translate(-.5 -.5)`;
  return element(
    'g',
    { transform: transformOf(photo) },
    element('clipPath', { id: clipId }, element('path', { d: roundedPath(photo, ...photo.corners) })) +
      element('g', { 'clip-path': `url(#${clipId})` }, element('use', { href: `#${imageId}`, transform })),
  );
}

function paintLine(line: TextLine): string {
  const [left, right] = line.rtl ? ['end', 'start'] : ['start', 'end'];
  const attributes = {
    transform: transformOf(line),
    x: line.width * ALIGNMENT[line.align],
    y: baselineOf(line),
    'text-anchor': { left, center: 'middle', right }[line.align],
    direction: line.rtl ? 'rtl' : undefined,
    'font-family': `${line.font}, sans-serif`,
    'font-size': line.size,
    fill: line.colour,
  };
  return element('text', attributes, escape(line.text));
}

/** A logo may be a PNG, whose base64 always starts the same way. */
function dataUrlOf(photo: string): string {
  return `data:image/${photo.startsWith('iVBOR') ? 'png' : 'jpeg'};base64,${photo}`;
}

/** Fonts and photos, written once however many pages use them. */
function definitions(pages: Page[], assets: PageAssets): string {
  const { fonts, photoIds } = assetsOf(pages);
  const faces = fonts.map((font) => {
    const file = assets.fonts[font];
    return file ? `@font-face{font-family:${font};src:url(data:font/ttf;base64,${file})}` : '';
  });
  const images = photoIds.map((photoId, index) => {
    const file = assets.photos[photoId];
    return file
      ? `<image id="photo${index}" width="1" height="1" preserveAspectRatio="none" href="${dataUrlOf(file)}"/>`
      : '';
  });
  return `<defs><style>${faces.join('')}</style>${images.join('')}</defs>`;
}

function paintPage(page: Page, id: string, photoIds: string[], size: Attributes = {}, defs = ''): string {
  const { back, photos, front, lines } = layersOf(page);
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${page.width} ${page.height}`,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'text-rendering': 'geometricPrecision',
    ...size,
  };
  const content = [
    defs,
    element('rect', { width: page.width, height: page.height, fill: WHITE }),
    ...back.map(paintShape),
    ...photos.map((photo, index) =>
      paintPhoto(photo, `photo${photoIds.indexOf(photo.photoId)}`, `${id}-${index}`),
    ),
    ...front.map(paintShape),
    ...lines.map(paintLine),
  ];
  return element('svg', attributes, content.join(''));
}

/** One page as an SVG file that needs nothing else. */
export function pageSvg(page: Page, assets: PageAssets): string {
  return paintPage(page, 'page', assetsOf([page]).photoIds, paperSize(page), definitions([page], assets));
}

/**
 * The document that a phone prints, on the paper of its first page. Pages are a shade narrower than the
 * paper because, at full width, rounding spills each one on to a blank sheet.
 */
export function printHtml(pages: Page[], assets: PageAssets, title: string): string {
  const { photoIds } = assetsOf(pages);
  const paper = pages[0] && paperSize(pages[0]);
  return [
    '<!DOCTYPE html><html lang="en-AU"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escape(title)}</title><style>`,
    paper ? `@page{size:${paper.width}pt ${paper.height}pt;margin:0}` : '',
    'body{margin:0}body>svg{position:absolute}section svg{display:block;width:99%;margin:0 auto}',
    'section+section{page-break-before:always}</style></head><body>',
    `<svg width="0" height="0">${definitions(pages, assets)}</svg>`,
    ...pages.map((page, index) => `<section>${paintPage(page, `page${index}`, photoIds)}</section>`),
    '</body></html>',
  ].join('');
}
