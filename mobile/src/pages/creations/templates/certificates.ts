import { backed, card, middle, padded, tappable, together } from '../../flow/boxes';
import { drawing, space, type Flow } from '../../flow/flow';
import type { Picture } from '../../flow/photo';
import { column, narrowed, row } from '../../flow/stacks';
import { headline, paragraph } from '../../flow/text';
import { takeShot, type Content } from '../content';
import { dateLine, eyebrow, ribbon, spread, title, writeOn } from '../elements';
import type { FrameName } from '../frames';
import { centred, restyled, type Kit, type Layout, type Sheet } from '../kit';
import { artIn, pictureIn, ROUND, sprig, wreathed } from '../pictures';
import { envelope, pencils, rosette } from '../props';
import { sectionFlows } from '../sections';

/** The parts of one child's certificate, for a design to arrange. */
type Award = {
  picture?: Picture;
  name: (size: number) => Flow;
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
        const name = (size: number): Flow =>
          theirs(
            person
              ? headline(
                  person.name,
                  { ...plain.text.title, align: 'center', size, colour: kit.second.deep },
                  size * 1.3,
                )
              : narrowed(writeOn(kit, size), 340),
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

function achievement(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const medal = drawing(kit.grow(64, 104), (box) => artIn(box, rosette(kit.theme), 60));
  const size = kit.grow(64, 124);
  const cameo = drawing(size, (box) => pictureIn(kit, box, picture, ROUND));
  return spread(kit, [
    picture
      ? theirs(narrowed(card(cameo, 5, { stroke: kit.main.bright, strokeWidth: 2 }, ROUND), size + 10))
      : sprig(kit, 50),
    padded(title(kit, kit.grow(28, 40), 1.3), [0, 14]),
    column([eyebrow(kit, 'Proudly presented to'), name(kit.grow(40, 68))], 2),
    ...citation,
    signatures(kit, medal),
  ]);
}

function endOfYear(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  return spread(kit, [
    title(kit, kit.grow(28, 42), 1.6),
    theirs(drawing(kit.grow(170, 330), (box) => wreathed(kit, box, picture), 30)),
    tappable('date', 'date', ribbon(kit.date.slice(0, 4), { ...kit.text.heading, size: 22 }, kit.main)),
    name(kit.grow(38, 58)),
    ...citation.map((flow) => padded(flow, [0, 24])),
    signatures(kit),
  ]);
}

function offToSchool(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const doorway = theirs(drawing(260, (box) => pictureIn(kit, box, picture, ROUND, kit.theme.radius), 90));
  const words = spread(kit, [
    column([title(kit, kit.grow(30, 48), 1.6), sprig(kit, kit.grow(24, 38))], 2),
    column([eyebrow(kit, 'Congratulations to'), name(kit.grow(38, 62))], 2),
    ...citation,
    signatures(kit),
  ]);
  return column(
    [
      row([{ flow: middle(doorway), width: 276 }, words], 30),
      drawing(kit.grow(48, 64), (box) => pencils(box, kit.theme)),
    ],
    14,
  );
}

function thankYou(kit: Kit, { picture, name, citation, theirs }: Award): Flow {
  const depth = kit.grow(100, 140);
  const note = spread(kit, [
    theirs(drawing(kit.grow(100, 200), (box) => wreathed(kit, box, picture))),
    column(
      [title(restyled(kit, { font: kit.text.hand.font }), kit.grow(46, 80), 1.3), name(kit.grow(28, 42))],
      7,
    ),
    ...citation,
    signatures(kit),
  ]);
  return backed(note, [22, 50, depth - 4], (box) => envelope(box, depth, kit.theme));
}

export const CERTIFICATES = {
  'certificate-achievement': batch('opposingCorners', achievement),
  'certificate-end-of-year': batch('quiet', endOfYear),
  'certificate-off-to-school': batch('empty', offToSchool),
  'certificate-thank-you': batch('quiet', thankYou),
};
