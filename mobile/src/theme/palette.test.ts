import Color from 'color';

import { DARK, LIGHT } from './palette';

test.each([LIGHT, DARK])(
  'text has a contrast of 4.5 on every ground it is used on (dark: $dark)',
  (palette) => {
    const grounds = [palette.page, palette.card];
    const pairs = [
      ...[palette.text, palette.secondary, palette.muted].flatMap((ink) =>
        [...grounds, ...Object.values(palette.tint)].map((ground) => [ink, ground]),
      ),
      ...Object.entries(palette.tint).flatMap(([hue, tint]) =>
        [...grounds, tint, palette.onHue].map((ground) => [palette[hue], ground]),
      ),
    ];
    expect(pairs.filter(([ink, ground]) => Color(ink).contrast(Color(ground)) < 4.5)).toEqual([]);
  },
);
