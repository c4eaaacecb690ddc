import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import type { Shot } from './content';
import { badge } from './elements';
import type { Kit } from './kit';
import { pictureIn } from './pictures';
import { film } from './props';
import { backed, decorated, middle, tappable, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { frameAspect, SIDE_CROP, TOP_CROP } from '../flow/gallery';
import { column, narrowed, row } from '../flow/stacks';
import { paragraph } from '../flow/text';
import { inset, WHITE, type Box, type Item } from '../page';
import { rectangle, tilted } from '../shapes';
import { swatchAt } from '../themes/theme';

const TILTS = [-2.2, 1.6, -1.1, 2.3, 1.2, -1.8];

/** An instant print, taped up a little crooked, with its caption in handwriting. */
function snapshot(kit: Kit, shot: Shot, index: number, height: number): Flow {
  const caption = paragraph(shot.caption ?? '', {
    ...kit.text.hand,
    size: kit.grow(12, 16),
    align: 'center',
    balanced: true,
  });
  const print = column(
    [drawing(height, (box) => pictureIn(kit, box, shot, 1), height * (SIDE_CROP - 1)), caption],
    4,
  );
  const taped = decorated(print, [11, 8, shot.caption ? 8 : 16], (room, content) => {
    const box = inset(room, 0, 3);
    const tape = { x: box.x + box.width / 2 - 22, y: box.y - 5, width: 44, height: 15 };
    const items = [
      rectangle({ ...box, x: box.x + 1.5, y: box.y + 2 }, { fill: '#000000', opacity: 0.11 }, 2),
      rectangle(box, { fill: WHITE, stroke: kit.theme.line, strokeWidth: 0.4 }, 2),
      ...content,
      ...tilted(
        [rectangle(tape, { fill: swatchAt(kit.theme, index).bright, opacity: 0.85, front: true })],
        tape,
        index % 2 ? -5 : 4,
      ),
    ];
    // A large print turns less, so that its corners stay near where they would have been.
    return tilted(
      items,
      box,
      (TILTS[index % TILTS.length] ?? 0) * Math.min(1, 200 / Math.max(box.width, box.height)),
    );
  });
  return tappable(shot.part, 'photos', together(taped));
}

/** Snapshots in a row, all of one height. Anything else among them takes about a third of the row. */
export function snapshotRow(kit: Kit, entries: (Shot | Flow)[], tallest: number, firstIndex = 0): Flow {
  const shareOf = (entry: Shot | Flow): number =>
    typeof entry === 'function' ? 0.4 * entries.length : frameAspect(entry);
  return (width) => {
    const shares = sumBy(entries, shareOf);
    const borders = entries.length * 30 - 14;
    const height = Math.min(tallest, (width - borders) / shares);
    const cells = entries.map((entry, index) => ({
      flow: typeof entry === 'function' ? entry : middle(snapshot(kit, entry, firstIndex + index, height)),
      share: shareOf(entry) + 16 / height,
    }));
    return narrowed(row(cells, 14), shares * height * TOP_CROP + borders)(width);
  };
}

const FRAME_GAP = 8;

/** Numbered photos on one length of film, which runs off both sides of the page. */
function filmStrip(kit: Kit, shots: Shot[], tallest: number, firstIndex: number): Flow {
  const isAlone = sumBy(kit.sections, (section) => section.shots.length) === 1;
  return (width) => {
    const shares = sumBy(shots, frameAspect);
    const gaps = FRAME_GAP * (shots.length - 1);
    const height = Math.min(tallest, (width - gaps) / shares);
    const used = Math.min(width, shares * height * SIDE_CROP + gaps);
    const across = (flowOf: (shot: Shot, offset: number) => Flow): Flow => {
      const cells = shots.map((shot, offset) => ({ flow: flowOf(shot, offset), share: frameAspect(shot) }));
      return narrowed(row(cells, FRAME_GAP), used);
    };
    const frames = across((shot, offset) => {
      const draw = (box: Box): Item[] => [
        ...pictureIn(kit, box, shot, 3),
        ...(isAlone
          ? []
          : badge(
              kit,
              { x: box.x + 6, y: box.y + 6, width: 26, height: 26 },
              firstIndex + offset + 1,
              kit.second,
            )),
      ];
      return drawing(height, draw, height * (SIDE_CROP - 1));
    });
    const strip = backed(frames, [17, 0], (box) => {
      const whole = { ...box, x: kit.panel.x - 2, width: kit.panel.width + 4 };
      const blank = { ...inset(whole, 0, 17), width: (whole.width - used) / 2 - FRAME_GAP };
      const blanks = [blank, { ...blank, x: whole.x + whole.width - blank.width }];
      return [
        ...film(whole, kit.theme),
        ...blanks.map((each) => rectangle(each, { fill: kit.main.soft, opacity: 0.3 }, 3)),
      ];
    });
    const captions = across((shot) => paragraph(shot.caption ?? '', kit.text.caption));
    return together(column([strip, captions], 4))(width);
  };
}

/** Photos on as many lengths of film as suit their number and shapes. One on its own has no number. */
export function filmStrips(kit: Kit, shots: Shot[], firstIndex: number): Flow {
  const areUpright = meanBy(shots, frameAspect) < 1.1;
  const across = shots.length > 4 || (areUpright && shots.length < 4) ? 3 : Math.ceil(shots.length / 2);
  const strips = chunk(shots, across);
  const tallest = kit.grow(120, strips.length > 1 ? 210 : 350);
  return column(
    strips.map((some, index) => filmStrip(kit, some, tallest, firstIndex + index * across)),
    10,
  );
}
