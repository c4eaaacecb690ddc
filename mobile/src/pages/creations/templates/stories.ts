import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import { joinWords } from '../../../domain/text';
import { backed, leading, middle, padded, tappable, together } from '../../flow/boxes';
import { drawing, type Flow } from '../../flow/flow';
import { frameAspect } from '../../flow/gallery';
import { beside, column, narrowed, row } from '../../flow/stacks';
import { paragraph } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { rule, shape } from '../../shapes';
import { stamp } from '../../themes/art';
import { swatchAt } from '../../themes/theme';
import { hasPhotos, solePicture, takeAll, takeShot, type Person, type Section, type Shot } from '../content';
import {
  badge,
  byline,
  cornerTitle,
  dateLine,
  panelAbove,
  scriptTitle,
  spread,
  title,
  titleBlock,
} from '../elements';
import { centred, restyled, type Kit, type Sheet } from '../kit';
import { tagLine } from '../outcomes';
import {
  bordered,
  captioned,
  flourish,
  illustration,
  lineUp,
  pictureIn,
  portrait,
  ROUND,
  shapedFrame,
} from '../pictures';
import { airmail, postage } from '../props';
import { BRIEF, panel, sectionFlow, sectionFlows, speech } from '../sections';
import { filmStrips, snapshotRow } from '../snapshots';

function isBrief({ sections }: Kit): boolean {
  return sections.every((section) => section.text.length <= BRIEF);
}

function classic(kit: Kit): Flow {
  return spread(kit, [
    cornerTitle(kit, 'A learning story'),
    flourish(kit),
    ...sectionFlows(kit, kit.sections, { titles: { text: 'What happened' } }),
    tagLine(kit),
  ]);
}

function letter(kit: Kit): Flow {
  const { children, theme, educatorName } = kit;
  const hand = { ...kit.text.hand, size: kit.size * 1.25, spacing: 1.42, ruled: theme.line };
  const written = { ...kit, text: { ...kit.text, body: hand, hand } };
  const flourished = { ...kit.text.script, size: kit.size * 1.9 };
  const stampArt = (box: Box): Item[] => [
    ...postage(box, theme),
    ...pictureIn(kit, inset(box, 7), solePicture(kit), 0),
  ];
  const heading = middle(column([dateLine(kit), title(kit, kit.grow(26, 40))], 4));
  const opening = kit.sections.find((section) => section.role === 'text')?.text ?? '';
  const greeting = `Dear ${joinWords(children.map((child) => child.firstName))},`;
  const snapshots = ({ shots }: Section): Flow =>
    column(
      chunk(shots, shots.length > 4 ? 3 : 2).map((some, index) =>
        snapshotRow(kit, some, shots.length > 1 ? kit.grow(100, 230) : kit.grow(160, 310), index * 3),
      ),
      10,
    );
  const look = { open: true, titles: { learning: 'What you are learning' }, draw: { photos: snapshots } };
  const above = takeWhile(kit.sections, ({ role }) => role === 'photos');
  const page = spread(kit, [
    leading(row([heading, { flow: drawing(92, stampArt), width: 78 }], 42)),
    ...sectionFlows(written, above, look),
    children.length > 0 &&
      !/^(dear|hi|hello)\b/i.test(opening) &&
      leading(tappable('children', 'children', paragraph(greeting, flourished))),
    ...sectionFlows(written, kit.sections.slice(above.length), look),
    educatorName !== '' && paragraph(`From ${educatorName}`, { ...flourished, align: 'right' }),
    // The child's portrait is already on the stamp.
    flourish({ ...kit, children: [] }),
    tagLine(kit),
  ]);
  return backed(page, [26, 26], (box) => airmail(box, theme));
}

function moment(plain: Kit): Flow {
  const kit = centred(plain);
  const [shot, rest] = takeShot(kit.sections);
  const aspect = shot ? frameAspect(shot) : 0.8;
  const isArched = aspect < 1;
  const hero = shapedFrame(aspect, kit.grow(220, shot ? 480 : 370), (box) =>
    bordered(kit, box, shot ?? solePicture(kit), isArched ? ROUND : undefined),
  );
  const backdrop = ({ y, height }: Box): Item[] => {
    const field = panelAbove(kit, y + height * 0.62);
    const outline = `M0 0H${field.width}V${field.height}Q${field.width / 2} ${field.height + 90} 0 ${field.height}Z`;
    return [
      shape(outline, { fill: kit.main.deep }, field.x, field.y),
      ...stamp(kit.ornaments.garland(kit.panel.width), kit.panel.x, kit.panel.y),
    ];
  };
  return spread(kit, [
    captioned(kit, shot, backed(hero, [isArched && shot ? 30 : 54, 0, 0], backdrop)),
    leading(column([scriptTitle(kit, kit.grow(38, 62)), byline(kit)], 4)),
    ...sectionFlows(
      isBrief(kit) ? kit : plain,
      sortBy(rest, ({ role }) => role === 'photos'),
      { open: true },
    ).map((flow) => padded(flow, [0, 16])),
    tagLine(kit),
  ]);
}

/** Photos on alternate sides of a dotted path, each facing its caption. */
function path(kit: Kit, shots: Shot[], firstIndex: number): Flow {
  const height = kit.grow(124, 220);
  // Neighbouring photos are on opposite sides, so they can overlap in height and each be larger.
  const overlap = kit.grow(30, 10);
  const stops = shots.map((shot, offset) => {
    const index = firstIndex + offset;
    const swatch = swatchAt(kit.theme, index);
    const style = { ...kit.text.hand, size: kit.size * 1.5, colour: swatch.deep, balanced: true };
    const words = paragraph(shot.caption ?? '', { ...style, align: index % 2 ? 'right' : 'left' });
    const cells = [
      shapedFrame(frameAspect(shot), frameAspect(shot) < 1 ? height * 1.45 : height, (box) =>
        pictureIn(kit, box, shot),
      ),
      { flow: middle(drawing(30, (box) => badge(kit, box, index + 1, swatch))), width: 30 },
      padded(middle(words), [overlap + 4, 0]),
    ];
    return together(row(index % 2 ? cells.reverse() : cells, 14));
  });
  return backed(
    narrowed(column(stops, -overlap), kit.grow(440, 600)),
    0,
    ({ x, y, width, height: length }) => [
      rule(x + width / 2, y, 0, length, { stroke: kit.main.bright, strokeWidth: 2.5, dash: '0.1 7' }),
    ],
  );
}

function sequence(kit: Kit): Flow {
  const all = kit.sections.flatMap((section) => section.shots);
  const isNarrated = all.filter((shot) => shot.caption).length * 2 >= all.length;
  const numbered = ({ shots }: Section): Flow => {
    const first = all.findIndex((shot) => shots.includes(shot));
    return (isNarrated && all.length > 1 ? path : filmStrips)(kit, shots, first);
  };
  return spread(kit, [
    cornerTitle(kit, hasPhotos(kit) ? 'A story in pictures' : 'A learning story'),
    flourish(kit),
    ...sectionFlows(kit, kit.sections, { draw: { photos: numbered } }),
    tagLine(kit),
  ]);
}

function group(kit: Kit): Flow {
  const middled = centred(kit);
  const hasCard = (child: Person): boolean =>
    kit.sections.some((section) => section.role === 'child' && section.child === child);
  const showsFaces = kit.children.length > 1 && !kit.children.every(hasCard);
  const inMiddle = (section: Section): Flow => sectionFlow(middled, section);
  return spread(kit, [
    column([title(middled), showsFaces ? dateLine(middled) : byline(middled)], 3),
    showsFaces && lineUp(kit, kit.grow(40, 66)),
    flourish(kit),
    ...sectionFlows(
      kit,
      kit.sections,
      isBrief(kit) ? { draw: { heading: inMiddle, text: inMiddle, outcomes: inMiddle } } : {},
    ),
    tagLine(middled),
  ]);
}

function inMyWords(kit: Kit): Flow {
  const [pictures, others] = takeAll(kit.sections, 'photos');
  // A heading just before the child's words is the question that they answer.
  const [interview, rest] = partition(
    others,
    (section) =>
      (section.role === 'heading' ? others[others.indexOf(section) + 1] : section)?.role === 'voice',
  );
  const [author] = kit.children;
  const size = kit.grow(76, 110);
  const masthead = row(
    [
      middle(titleBlock(restyled(kit, { colour: WHITE }), 'In my words')),
      author && kit.children.length === 1 && { flow: middle(portrait(kit, author, 1, size)), width: size },
    ],
    14,
  );
  const slant = ({ y, height }: Box): Item[] => {
    const field = panelAbove(kit, y + height);
    const wedge = (left: number, right: number, fill: string): Item =>
      shape(
        `M0 0H${field.width}V${field.height - right}L0 ${field.height - left}Z`,
        { fill },
        field.x,
        field.y,
      );
    return [wedge(12, 0, kit.theme.swatches[2].bright), wedge(0, 22, kit.main.deep)];
  };
  const look = {
    titles: { next: 'My next challenge' },
    draw: {
      voice: (section: Section) => speech(kit, section, swatchAt(kit.theme, others.indexOf(section))),
      text: (section: Section) => panel(kit, sectionFlow(kit, section), WHITE),
    },
  };
  const height = kit.grow(200, 360);
  const shots = pictures.flatMap((section) => section.shots);
  // The child's portrait is already in the masthead.
  const picture =
    shots.length === 1
      ? snapshotRow(kit, shots, height)
      : illustration({ ...kit, children: [] }, pictures, height);
  const isWide = sumBy(shots, frameAspect) > 1;
  const talk = column(sectionFlows(kit, interview, look), kit.size * 0.8, { loose: 14, middle: true });
  return spread(kit, [
    leading(backed(masthead, [0, 0, 32], slant)),
    beside([{ flow: middle(picture), share: isWide ? 1.5 : 1 }, { flow: talk }], 16),
    ...sectionFlows(kit, rest, look),
    tagLine(kit),
  ]);
}

export const STORIES = {
  'story-classic': { frame: 'corner', largestText: 18, compose: classic },
  'story-letter': { frame: 'dotted', largestText: 18, compose: letter },
  'story-moment': { frame: 'quiet', largestText: 17, compose: moment },
  'story-sequence': { frame: 'corner', largestText: 18, compose: sequence },
  'story-group': { frame: 'paperChain', largestText: 18, compose: group },
  'story-in-my-words': { frame: 'squared', largestText: 18, compose: inMyWords },
} satisfies Record<string, Sheet>;
