import { backed, card, middle, padded, tappable, together } from '../../flow/boxes';
import { drawing, space, type Flow } from '../../flow/flow';
import type { Picture } from '../../flow/photo';
import { column, narrowed, row } from '../../flow/stacks';
import { headline, paragraph, type TextStyle } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { rectangle, tilted } from '../../shapes';
import { takeShot, type Content } from '../content';
import { dateLine, ribbon, scriptTitle, spread, title, writeOn } from '../elements';
import type { FrameName } from '../frames';
import { centred, restyled, type Kit, type Layout, type Sheet } from '../kit';
import { artIn, bordered, pictureIn, ROUND, sprig, wreathed } from '../pictures';
import { chalkboard, envelope, rosette } from '../props';
import { sectionFlows } from '../sections';

/** The parts of one child's certificate, for a design to arrange. */
type Award = {
  picture?: Picture;
  name: (size: number, style?: Partial<TextStyle>) => Flow;
  /** The award line, then any blocks. */
  citation: Flow[];
  /** Makes a tap on the flow edit this recipient. */
  theirs: (flow: Flow) => Flow;
};

function signatures(kit: Kit, between?: Flow): Flow {
  const { caption, body } = kit.text;
  const field = (above: Flow, label: string): Flow =>
    middle(column([above, writeOn(kit, 6), paragraph(label, { ...caption, size: 12 })]));
  const date = field(dateLine(kit, { ...body, size: 15, spacing: 1.4 }), 'Date');
  const signature = field(space(21), kit.educatorName || 'Educator');
  return together(
    narrowed(
      row([date, { flow: between ?? space(58), width: between ? 110 : 10 }, signature], 16),
      between ? 470 : 380,
    ),
  );
}

/** One sheet for each recipient. With no children at all there is one, with a line for the name. */
function batch(frame: FrameName, design: (kit: Kit, award: Award) => Flow): Layout {
  return ({ recipients, children, sections }: Content) => {
    const people =
      recipients.length > 0 ? recipients : children.map((child) => ({ ...child, awardLine: '' }));
    return (people.length > 0 ? people : [undefined]).map((person): Sheet => {
      // A block about one child never goes home on another's certificate.
      const all = sections.filter(({ child }) => !child || child.id === person?.id);
      const [shot, withoutShot] = takeShot(all);
      const [picture, own] = person?.picture || shot?.caption ? [person?.picture, all] : [shot, withoutShot];
      const theirs = (flow: Flow): Flow =>
        tappable(person?.id ?? 'children', person?.firstName ?? 'children', flow);
      const compose = (plain: Kit): Flow => {
        const kit = centred(plain);
        const name: Award['name'] = (size, style) =>
          theirs(
            person
              ? headline(person.name, { ...kit.text.script, size, ...style }, size * 1.3)
              : narrowed(card(writeOn(kit, size * 0.8), 8, { fill: WHITE }, 6), 340),
          );
        const citation = [
          theirs(paragraph(person?.awardLine ?? '', kit.text.body)),
          ...sectionFlows(kit, own, { open: true, photoHeight: kit.grow(70, 180) }),
        ];
        return design(kit, { picture, name, citation, theirs });
      };
      return { frame, largestText: 20, compose };
    });
  };
}

function preamble(kit: Kit, words: string): Flow {
  return paragraph(words, { ...kit.text.caption, size: kit.grow(13, 16) });
}

function achievement(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const medal = drawing(kit.grow(64, 78), (box) => artIn(box, rosette(kit.theme), 60));
  const size = kit.grow(70, 96);
  const cameo = drawing(size, (box) => pictureIn(kit, box, picture, ROUND));
  return spread(kit, [
    picture
      ? theirs(narrowed(card(cameo, 5, { stroke: kit.main.bright, strokeWidth: 2 }, ROUND), size + 10))
      : sprig(kit, 50),
    column([
      padded(title(kit, kit.grow(28, 42), 1.3), [0, 14, 8]),
      preamble(kit, 'Proudly presented to'),
      name(kit.grow(52, 80)),
    ]),
    ...citation,
    signatures(kit, medal),
  ]);
}

function endOfYear(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  return spread(kit, [
    title(kit, kit.grow(28, 42), 1.6),
    theirs(drawing(kit.grow(170, 330), (box) => wreathed(kit, box, picture), 30)),
    tappable('date', 'date', ribbon(kit.date.slice(0, 4), { ...kit.text.heading, size: 22 }, kit.main)),
    name(kit.grow(46, 76)),
    ...citation.map((flow) => padded(flow, [0, 24])),
    signatures(kit),
  ]);
}

function offToSchool(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const schoolPhoto = (room: Box): Item[] => {
    const box = inset(room, 10);
    return [
      ...tilted([rectangle(box, { fill: kit.second.bright }, 6)], box, 3),
      ...tilted(bordered(kit, box, picture, 1, 1), box, -2.5),
    ];
  };
  const chalk = { font: kit.text.hand.font, colour: WHITE };
  const chalked = column([
    title(restyled(kit, chalk), kit.grow(28, 48), 1.6),
    name(kit.grow(38, 66), { font: kit.theme.fonts.display, colour: kit.theme.swatches[2].soft }),
  ]);
  const words = spread(kit, [
    together(backed(chalked, [kit.grow(18, 34), 26], (box) => chalkboard(box, kit.theme))),
    ...citation,
    signatures(kit),
  ]);
  return row([{ flow: middle(theirs(drawing(320, schoolPhoto))), width: 286 }, words], 24);
}

function thankYou(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const depth = kit.grow(100, 140);
  const note = spread(kit, [
    theirs(drawing(kit.grow(100, 200), (box) => wreathed(kit, box, picture))),
    column(
      [scriptTitle(kit, kit.grow(50, 84), 1.3), name(kit.grow(28, 40), { font: kit.theme.fonts.display })],
      7,
    ),
    ...citation,
    signatures(kit),
  ]);
  return backed(note, [22, 50, depth - 4], (box) => envelope(box, depth, kit.theme));
}

export const CERTIFICATES = {
  'certificate-achievement': batch('diploma', achievement),
  'certificate-end-of-year': batch('scalloped', endOfYear),
  'certificate-off-to-school': batch('pencils', offToSchool),
  'certificate-thank-you': batch('dotted', thankYou),
};
