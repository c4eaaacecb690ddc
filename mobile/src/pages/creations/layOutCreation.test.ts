import inRange from 'lodash/inRange';

import { OTHER_SCRIPTS, sizeFromId } from '../../../../test/pages/arbitraries';
import { block, CHILDREN, clearedCreation, CONTEXT, photoBlock } from '../../../../test/pages/fixtures';
import { faultsOf, linesOf, lostFrom, textOf } from '../../../../test/pages/inspect';
import { LONG_STORY, RECIPIENTS, SAMPLES } from '../../../../test/pages/sampleCreations';
import { TWO_SENTENCES } from '../../../../test/pages/sampleStories';
import { assetsOf, layersOf, paperSize, WHITE } from '../page';
import { templateOf, TEMPLATES } from './catalogue';
import { layOutCreation, layOutWithHints, smallPhotoIds } from './layOutCreation';

const layOut = (...args: Parameters<typeof clearedCreation>) =>
  layOutCreation(clearedCreation(...args), CONTEXT);
const idsOf = (kind: string) => TEMPLATES.filter((template) => template.kind === kind).map(({ id }) => id);

describe.each(idsOf('certificate'))('%s', (id) => {
  test.each([
    ['usual', RECIPIENTS],
    ['longest', RECIPIENTS.map((each) => ({ ...each, photoId: 'face', awardLine: 'Wonderful '.repeat(20) }))],
  ])('seven certificates with the %s award lines are exactly seven A4 pages', (_lines, recipients) => {
    const pages = layOut(id, { recipients });
    expect(pages.map((page) => Object.values(paperSize(page)).sort())).toEqual(Array(7).fill([595, 842]));
    expect(pages.map((page) => CHILDREN.filter(({ name }) => textOf([page]).includes(name)))).toEqual(
      CHILDREN.map((child) => [child]),
    );
  });

  test('a paragraph about one child is only on that child’s certificate', () => {
    const pages = layOut(id, {
      recipients: RECIPIENTS.slice(0, 2),
      blocks: [block('child', 'Snails!', 'arjun')],
    });
    expect(pages.map((page) => textOf([page]).includes('Snails!'))).toEqual([false, true]);
  });
});

describe.each(idsOf('story'))('%s', (id) => {
  test('5,000 characters and ten photos flow over pages, each caption with its photo', () => {
    const pages = layOut(id, LONG_STORY);
    expect(pages.length).toBeGreaterThan(1);
    expect(faultsOf(pages)).toEqual([]);
    expect(
      lostFrom(
        pages,
        LONG_STORY.blocks.map(({ text = '' }) => text),
      ),
    ).toEqual([]);
    for (const { photoId, caption } of LONG_STORY.blocks.flatMap(({ photos = [] }) => photos)) {
      const itsPages = pages.filter((page) => assetsOf([page]).photoIds.includes(photoId));
      expect(lostFrom(itsPages, [caption])).toEqual([]);
    }
  });

  test.each(['', '1600x1200', '1200x1600'])('two sentences and the photo "%s" fill one page', (photoId) => {
    const blocks = [block('text', TWO_SENTENCES), photoBlock(photoId ? { [photoId]: '' } : {})];
    const pages = layOut(id, { childIds: ['mia'], tagIds: ['eylf-4.1'], blocks }, { sizeOf: sizeFromId });
    expect(pages).toHaveLength(1);
    const { lines, photos } = layersOf(pages[0]);
    expect(lines.find(({ text }) => text.startsWith('Mia built')).size).toBeGreaterThan(13);
    expect(lines.find(({ text }) => text === 'EYLF 4.1').y).toBeGreaterThan(640);
    expect(photos.map(({ width, height }) => width * height > 240 ** 2)).toEqual(photoId ? [true] : []);
  });

  test('no page ends with a heading', () => {
    for (let sentences = 1; sentences < 30; sentences += 2) {
      const blocks = [...Array(12).keys()].flatMap((index) => [
        block('heading', `Part${index}:`),
        block('text', `Start${index}: ${'They kept on digging. '.repeat(sentences)}`),
      ]);
      for (const page of layOut(id, { blocks })) {
        expect(textOf([page]).match(/(?<=Part)\d+/g)).toEqual(textOf([page]).match(/(?<=Start)\d+/g));
      }
    }
  });
});

test.each(TEMPLATES)('$id fills its page with believable content, in text of 11 points or more', ({ id }) => {
  const pages = layOut(id, SAMPLES[id]);
  expect(pages).toHaveLength(id === 'display-banner' ? 4 : 1);
  const isSmallPrint = (text: string) => text === CONTEXT.serviceName || /^\d$/.test(text);
  expect(linesOf(pages).filter(({ size, text }) => size < 11 && !isSmallPrint(text))).toEqual([]);
  for (const page of pages) {
    const { regions } = layersOf(page);
    const spanned =
      Math.max(...regions.map(({ y, height }) => y + height)) - Math.min(...regions.map(({ y }) => y));
    expect(spanned / page.height).toBeGreaterThan(0.45);
  }
});

test.each(TEMPLATES)('$id shows hints when it is being chosen, and never prints them', ({ id, starters }) => {
  const blank = clearedCreation(id, { childIds: ['mia'] });
  const hints = starters
    .filter(({ role }) => !['photos', 'outcomes', 'family'].includes(role))
    .flatMap(({ hint }) => hint.split('\n'));
  expect(lostFrom(layOutWithHints(blank, CONTEXT), hints)).toEqual([]);
  expect(lostFrom(layOutCreation(blank, CONTEXT), hints)).toEqual(hints);
});

test('other scripts stay inside the margins, and Arabic starts from the right', () => {
  const texts = Object.values(OTHER_SCRIPTS).map((sentence) => `${sentence} `.repeat(4));
  const pages = layOut('story-classic', { blocks: texts.map((text) => block('text', text)) });
  expect(faultsOf(pages)).toEqual([]);
  expect(lostFrom(pages, texts)).toEqual([]);
  const arabic = linesOf(pages).filter((line) => /[\u0600-\u06ff]/.test(line.text));
  expect(new Set(arabic.map(({ rtl, align }) => `${rtl} ${align}`))).toEqual(new Set(['true right']));
});

test.each(TEMPLATES)('$id shows nothing of a child whom the gate left out', ({ id }) => {
  const draft = {
    recipients: RECIPIENTS,
    blocks: [block('child', 'Snails!', 'arjun'), block('voice', 'Slimy!', 'arjun')],
  };
  const pages = layOut(id, draft, { children: CHILDREN.filter((child) => child.id !== 'arjun') });
  expect(textOf(pages)).not.toMatch(/Arjun|Snails|Slimy|smallest/);
});

test('a photo is pointed out when it is too small for its frame on that paper', () => {
  const small = (paper: 'A4' | 'A3', photoId: string) =>
    smallPhotoIds(
      layOut('poster-notice', { paper, blocks: [photoBlock({ [photoId]: '' })] }, { sizeOf: sizeFromId }),
    );
  expect(small('A4', '320x240')).toEqual(['320x240']);
  expect(small('A4', '1000x750')).toEqual([]);
  expect(small('A3', '1000x750')).toEqual(['1000x750']);
  expect(small('A3', '1600x1200')).toEqual([]);
});

test('only posters and displays print on A3', () => {
  expect(layOut('poster-welcome', { paper: 'A3' }).map(paperSize)).toEqual([{ width: 842, height: 1191 }]);
  expect(layOut('story-classic', { paper: 'A3' }).map(paperSize)).toEqual([{ width: 595, height: 842 }]);
});

test('every part of a story can be tapped', () => {
  const draft = {
    childIds: ['mia'],
    tagIds: ['eylf-4.1'],
    blocks: [block('text', 'Up it went.'), photoBlock({ tower: '' })],
  };
  const parts = layOut('story-classic', draft).flatMap((page) =>
    layersOf(page).regions.map(({ part }) => part),
  );
  expect(parts).toEqual(['title', 'children', 'date', 'block0', 'block1', 'tags']);
});

test('a tap on a photo edits its own block, when several blocks share a gallery', () => {
  const [page] = layOut('display-project', { blocks: [photoBlock({ a: '', b: '' }), photoBlock({ c: '' })] });
  const { photos, regions } = layersOf(page);
  const partUnder = (photo) =>
    regions.findLast(
      ({ x, y, width, height }) => inRange(photo.x + 5 - x, width) && inRange(photo.y + 5 - y, height),
    ).part;
  expect(photos.map(partUnder)).toEqual(['block0', 'block0', 'block1']);
});

test('ink saver fills no shape with colour', () => {
  const pages = TEMPLATES.flatMap(({ id }) => layOut(id, { ...SAMPLES[id], themeId: 'inkSaver' }));
  const fills = pages.flatMap(({ items }) =>
    items.map((item) => (item.kind === 'shape' && item.fill) || WHITE),
  );
  expect(new Set(fills)).toEqual(new Set([WHITE]));
});

test.each([
  ['9.30am - Morning tea', ['9.30am', 'Morning tea']],
  ['• 12:30–2 pm: Rest', ['12:30–2 pm', 'Rest']],
  ['3 stories before rest', ['3 stories before rest']],
  ['1. Amble to the park', ['Amble to the park']],
])('a routine reads "%s"', (typed, printed) => {
  const lines = linesOf(layOut('poster-routine', { blocks: [block('list', typed)] }));
  expect(lines.slice(1, -1).map((line) => line.text)).toEqual(printed);
});

test('two children with one first name get different labels', () => {
  const children = ['Mia Green', 'Mia Tran'].map((name) => ({ id: name, name, firstName: 'Mia' }));
  const pages = layOut('display-name-labels', { childIds: children.map(({ id }) => id) }, { children });
  expect(textOf(pages)).toMatch(/Mia Green.*Mia Tran/);
});

test('a template from a newer version of the app gives way to one of the same kind', () => {
  expect(templateOf({ kind: 'poster', templateId: 'poster-future' }).id).toBe('poster-notice');
});
