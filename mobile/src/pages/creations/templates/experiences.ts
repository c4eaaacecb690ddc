import { headed, leading, middle, padded } from '../../flow/boxes';
import { drawing, type Flow } from '../../flow/flow';
import { frameAspect } from '../../flow/gallery';
import { beside, column } from '../../flow/stacks';
import { paragraph } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { rectangle, squareIn } from '../../shapes';
import type { Swatch } from '../../themes/theme';
import { takeAll, takeFirst, takeShot, type Section } from '../content';
import { pill, spread, titleBlock } from '../elements';
import { centred, type Kit, type Sheet } from '../kit';
import { tagLine } from '../outcomes';
import { captioned, illustration, pictureIn, ROUND, shapedFrame, sprig, tailpiece } from '../pictures';
import { markedList, panel, sectionColumn, sectionFlows } from '../sections';

function experienceCard(kit: Kit): Flow {
  const [pictures, afterPhotos] = takeAll(kit.sections, 'photos');
  const [aside, afterAside] = afterPhotos.some(({ role }) => role === 'list')
    ? takeAll(afterPhotos, 'list', 'outcomes')
    : [[], afterPhotos];
  const [method, rest] = takeAll(afterAside, 'heading', 'text', 'steps');
  const notes = sectionColumn(kit, aside, { titles: { list: 'You will need', outcomes: 'Learning links' } });
  const sidebar = panel(kit, column([notes, aside.length > 0 && tailpiece(kit)]), kit.main.soft);
  return spread(kit, [
    leading(titleBlock(kit, 'An experience')),
    illustration(kit, pictures, kit.grow(180, 340)),
    beside(
      [
        { flow: sidebar, share: 0.76 },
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
    const words = headed(
      pill(name, { ...kit.text.heading, size: Math.min(17, kit.text.heading.size) }, swatch),
      body,
      kit.size,
    );
    return panel(kit, column([words, sections.length > 0 && tailpiece(kit)]), WHITE);
  };
  const between = illustration(kit, pictures, kit.grow(260, 320));
  const [left, right] = [side('What we did', did, kit.main), side('What we learned', learned, kit.second)];
  // A side with next to nothing to say goes under the other, and the photos take its place.
  const lanes = [did, learned].every((sections) => sections.some(({ text }) => text))
    ? [{ flow: left }, { flow: middle(between), share: 1.15 }, { flow: right }]
    : [{ flow: middle(between), share: 1.15 }, { flow: column([left, right], 12) }];
  return spread(kit, [
    leading(padded(titleBlock(centred(kit), 'An experience'), [0, 96])),
    beside(lanes, 14, 1.1),
    ...sectionFlows(kit, comments),
    tagLine(kit),
  ]);
}

function recipe(kit: Kit): Flow {
  const [shot, afterShot] = takeShot(kit.sections);
  const [intro, afterIntro] = takeFirst(afterShot, 'text', 300);
  const [needs, rest] = takeFirst(afterIntro, 'list');
  const plate = (box: Box, radius: number): Item[] => [
    rectangle(box, { fill: kit.main.bright }, radius + 14),
    rectangle(inset(box, 7), { stroke: WHITE, strokeWidth: 3.5, dash: '0.1 8' }, radius + 7),
    ...pictureIn(kit, inset(box, 14), shot, radius),
  ];
  // A round plate would cut off whoever stands at the sides of a wide photo, so that gets a tray.
  const dish =
    shot && frameAspect(shot) > 1.15
      ? shapedFrame(frameAspect(shot) * 0.95, kit.grow(160, 300), (box) => plate(box, 14))
      : drawing(kit.grow(160, 230), (box) => plate(squareIn(box), ROUND), needs ? 0 : 120);
  const tickBox = (box: Box): Item[] => [
    rectangle(inset(box, box.width * 0.18), { fill: WHITE, stroke: kit.second.deep, strokeWidth: 1 }, 2),
  ];
  const tickList = (section: Section): Flow =>
    panel(
      kit,
      headed(
        paragraph('You will need', { ...kit.text.heading, colour: kit.second.deep }),
        markedList(kit, section, tickBox),
        7,
      ),
      kit.second.soft,
    );
  const look = { titles: { steps: 'What to do' }, draw: { list: tickList } };
  return spread(kit, [
    column([sprig(kit, kit.grow(26, 40)), titleBlock(centred(kit), 'Try this at home')], 2),
    intro && sectionColumn(centred(kit), [intro]),
    beside(
      [
        { flow: middle(captioned(kit, shot, dish)) },
        { flow: middle(sectionColumn(kit, needs ? [needs] : [], look)) },
      ],
      20,
    ),
    ...sectionFlows(kit, rest, look),
    tagLine(centred(kit)),
  ]);
}

export const EXPERIENCES = {
  'experience-card': { frame: 'clipboard', largestText: 16, compose: experienceCard },
  'experience-did-and-learned': { frame: 'hillside', largestText: 18, compose: didAndLearned },
  'experience-recipe': { frame: 'tablecloth', largestText: 17, compose: recipe },
} satisfies Record<string, Sheet>;
