import { headed, leading, middle } from '../../flow/boxes';
import { drawing, type Flow } from '../../flow/flow';
import { beside, column } from '../../flow/stacks';
import { paragraph } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { centreOf, circle, rectangle, squareIn } from '../../shapes';
import type { Swatch } from '../../themes/theme';
import { takeAll, takeFirst, takeShot, type Section } from '../content';
import { cornerTitle, pill, spread, titleBlock } from '../elements';
import { centred, type Kit, type Sheet } from '../kit';
import { captioned, flourish, pictureIn, ROUND, tailpiece } from '../pictures';
import { gingham } from '../props';
import { markedList, panel, sectionColumn, sectionFlows, tagLine } from '../sections';

function experienceCard(kit: Kit): Flow {
  const [pictures, afterPhotos] = takeFirst(kit.sections, 'photos');
  const [aside, afterAside] = takeAll(afterPhotos, 'list', 'outcomes');
  const [method, rest] = takeAll(afterAside, 'heading', 'text', 'steps');
  const notes = sectionColumn(kit, aside, { titles: { list: 'You will need', outcomes: 'Learning links' } });
  const sidebar = panel(kit, column([notes, aside.length > 0 && tailpiece(kit)]), kit.main.soft);
  return spread(kit, [
    pictures ? sectionColumn(kit, [pictures], { photoHeight: kit.grow(200, 320) }) : flourish(kit),
    leading(titleBlock(kit, 'Experience')),
    beside(
      [
        { flow: sidebar, share: 0.66 },
        { flow: sectionColumn(kit, method, { titles: { steps: 'What to do' } }) },
      ],
      20,
    ),
    ...sectionFlows(kit, rest),
    tagLine(kit),
  ]);
}

function didAndLearned(kit: Kit): Flow {
  const [learned, others] = takeAll(kit.sections, 'learning', 'outcomes', 'next');
  const [pictures, worded] = takeAll(others, 'photos');
  const [comments, did] = takeAll(worded, 'family');
  const side = (name: string, sections: Section[], swatch: Swatch): Flow => {
    const body = sectionColumn(kit, sections, { open: true, titles: { learning: '' } });
    const words = headed(pill(name, kit.text.heading, swatch), body, kit.size);
    return panel(kit, column([words, sections.length > 0 && tailpiece(kit)]), swatch.soft);
  };
  const between =
    flourish(kit) ||
    sectionColumn(kit, pictures, { photoHeight: kit.grow(260, 330) / Math.min(2, pictures.length) });
  return spread(kit, [
    cornerTitle(kit, 'Experience'),
    beside(
      [
        { flow: side('What we did', did, kit.main) },
        { flow: middle(between) },
        { flow: side('What we learned', learned, kit.second) },
      ],
      14,
      1.1,
    ),
    ...sectionFlows(kit, comments),
    tagLine(kit),
  ]);
}

function recipe(kit: Kit): Flow {
  const [shot, afterShot] = takeShot(kit.sections);
  const [intro, afterIntro] = takeFirst(afterShot, 'text', 300);
  const [needs, rest] = takeFirst(afterIntro, 'list');
  const plate = (room: Box): Item[] => {
    const box = squareIn(room);
    return [
      circle(...centreOf(box), box.width / 2 - 1, { fill: WHITE, stroke: kit.theme.line, strokeWidth: 1 }),
      circle(...centreOf(box), box.width / 2 - 8, {
        stroke: kit.second.bright,
        strokeWidth: 3,
        dash: '0.1 8',
      }),
      ...pictureIn(kit, inset(box, 15), shot, ROUND),
    ];
  };
  const tickBox = (box: Box): Item[] => [
    rectangle(inset(box, box.width * 0.18), { stroke: kit.second.deep, strokeWidth: 1 }, 2),
  ];
  const tickList = (section: Section): Flow =>
    panel(
      kit,
      headed(
        paragraph('You will need', { ...kit.text.heading, colour: kit.second.deep }),
        markedList(kit, section, tickBox),
        7,
      ),
      WHITE,
    );
  const look = { titles: { steps: 'What to do' }, draw: { list: tickList } };
  return spread(kit, [
    drawing(kit.grow(30, 42), (box) => gingham(box, kit.second)),
    titleBlock(centred(kit), 'Try this at home'),
    intro && sectionColumn(centred(kit), [intro]),
    beside(
      [
        { flow: middle(captioned(kit, shot, drawing(kit.grow(160, 230), plate, needs ? 0 : 120))) },
        { flow: middle(sectionColumn(kit, needs ? [needs] : [], look)) },
      ],
      20,
    ),
    ...sectionFlows(kit, rest, look),
    tagLine(kit),
  ]);
}

export const EXPERIENCES = {
  'experience-card': { frame: 'quiet', largestText: 16, compose: experienceCard },
  'experience-did-and-learned': { frame: 'corner', largestText: 18, compose: didAndLearned },
  'experience-recipe': { frame: 'quiet', largestText: 17, compose: recipe },
} satisfies Record<string, Sheet>;
