import type { Drawing } from './rasterise';
import { WREN } from '../../mobile/src/content/wren';

const VIOLET = '#6547E8';

/** The wren in the middle of a 100-unit square. */
function wren(size: number): string {
  const inset = (100 - size) / 2;
  const paths = WREN.paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  return `<svg x="${inset}" y="${inset}" width="${size}" height="${size}" viewBox="${WREN.viewBox}">${paths}</svg>`;
}

function tile(radius: number): string {
  return `<rect width="100" height="100" rx="${radius}" fill="${VIOLET}"/>`;
}

/** Android tints a themed icon by its opacity, so lightness becomes opacity. */
function stencil(shapes: string): string {
  return `<mask id="stencil">${shapes}</mask><rect width="100" height="100" fill="#fff" mask="url(#stencil)"/>`;
}

function icon(name: string, pixels: number, shapes: string): Drawing {
  return { path: `mobile/assets/${name}.png`, width: pixels, height: pixels, viewBox: '0 0 100 100', shapes };
}

/** Android's launchers may crop all but the middle 61% of an adaptive icon. */
const ADAPTIVE_SIZE = 64;

export const ICONS = [
  icon('icon', 1024, tile(0) + wren(100)),
  icon('adaptive-icon', 1024, wren(ADAPTIVE_SIZE)),
  icon('monochrome-icon', 1024, stencil(wren(ADAPTIVE_SIZE))),
  icon('splash', 1024, wren(100)),
  icon('favicon', 96, tile(22) + wren(108)),
];
