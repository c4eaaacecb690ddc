/** SVG markup, nested as deeply as is convenient. Later shapes lie on top. */
export type Art = string | Art[];

export const PAINT = {
  ink: '#33283F',
  white: '#FFFDF8',
  red: '#EC6A55',
  pink: '#F6A6B2',
  yellow: '#FFC94D',
  orange: '#F59B42',
  green: '#56A86C',
  forest: '#35805A',
  lime: '#A5D178',
  teal: '#3AAFA9',
  blue: '#4C8FE0',
  navy: '#34477A',
  water: '#7CCBF2',
  violet: '#8A6FE8',
  wood: '#DDA66B',
  bark: '#A56F47',
  mud: '#6F4A33',
  sand: '#F4D9A0',
  steel: '#B4BFCE',
};

export function markup(art: Art): string {
  return typeof art === 'string' ? art : art.map(markup).join('');
}

export function box(x: number, y: number, width: number, height: number, fill: string, radius = 3): Art {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, across: number, down: number, fill: string): Art {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
}

export function dot(x: number, y: number, radius: number, fill: string): Art {
  return oval(x, y, radius, radius, fill);
}

export function shape(path: string, fill: string): Art {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width = 2): Art {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Places art by its origin. A negative scale mirrors it. */
export function at(x: number, y: number, art: Art, scale = 1, degrees = 0): Art {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})">${markup(art)}</g>`;
}

export function shadow(x: number, y: number, across: number): Art {
  return oval(x, y, across, 5, '#33283F1C');
}
