import { WHITE } from '../page';
import { THEMES } from './themes';

function luminance(colour: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((start) => parseInt(colour.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.values(THEMES))(
  'every text colour of $name has a contrast of 4.5 on every ground',
  (theme) => {
    const texts = [theme.ink, theme.muted, ...theme.swatches.map(({ deep }) => deep)];
    const grounds = [WHITE, theme.paper, ...theme.swatches.map(({ soft }) => soft)];
    const least = (Math.min(...grounds.map(luminance)) + 0.05) / (Math.max(...texts.map(luminance)) + 0.05);
    expect(least).toBeGreaterThanOrEqual(4.5);
  },
);
