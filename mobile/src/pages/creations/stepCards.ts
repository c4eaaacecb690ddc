import compact from 'lodash/compact';
import meanBy from 'lodash/meanBy';

import type { Shot } from './content';
import { badge } from './elements';
import type { Kit } from './kit';
import { captioned, pictureIn, shapedFrame } from './pictures';
import { card, tappable, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { frameAspect } from '../flow/gallery';
import { column, grid } from '../flow/stacks';
import { headline } from '../flow/text';
import { WHITE, type Box, type Item } from '../page';
import { swatchAt } from '../themes/theme';

type Step = { shot?: Shot; words?: { part: string; text: string } };

/** Numbered cards in a grid. A step with no photo shows its number large instead. */
export function stepCards(kit: Kit, steps: Step[]): Flow {
  // Every frame has the same shape, so that the cards line up.
  const aspect = meanBy(compact(steps.map(({ shot }) => shot)), frameAspect);
  const areUpright = aspect < 0.9;
  const across = steps.length > (areUpright ? 4 : 6) ? 3 : Math.min(2, steps.length);
  const height = kit.grow(90, steps.length > across ? 200 : 330) * (areUpright ? 1.25 : 1);
  const cards = steps.map(({ shot, words }, index) => {
    const swatch = swatchAt(kit.theme, index);
    const number = (box: Box): Item[] => badge(kit, box, index + 1, swatch);
    const disc = 14 + kit.size * 1.1;
    const numbered = (box: Box): Item[] => [
      ...pictureIn(kit, box, shot),
      ...number({ x: box.x - 3, y: box.y - 3, width: disc, height: disc }),
    ];
    const picture = shot
      ? captioned(kit, shot, shapedFrame(aspect, height, numbered))
      : drawing(2 * disc, number);
    const style = { ...kit.text.heading, size: kit.size, colour: swatch.deep, align: 'center' } as const;
    const content = [
      picture,
      words && tappable(words.part, 'steps', headline(words.text, style, kit.size * 4)),
    ];
    const body = column(content, 8, { middle: !shot });
    return together(
      card(
        body,
        shot ? 9 : [kit.size, 9],
        { fill: WHITE, stroke: swatch.bright, strokeWidth: 2.5 },
        kit.theme.radius * 1.4,
      ),
    );
  });
  return grid(cards, across || 1, 12);
}
