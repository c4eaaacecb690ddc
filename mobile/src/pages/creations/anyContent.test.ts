import fc from 'fast-check';

import { anyPhotoId, sizeFromId, typedName, typedText } from '../../../../test/pages/arbitraries';
import { CHILDREN, clearedCreation, CONTEXT } from '../../../../test/pages/fixtures';
import { faultsOf, linesOf, lostFrom, textOf } from '../../../../test/pages/inspect';
import { BLOCK_ROLES, THEME_IDS } from '../../domain/records/creation';
import { assetsOf, type Page } from '../page';
import { TEMPLATES, type Template } from './catalogue';
import { layOutFeedImage } from './feedImage';
import { layOutCreation } from './layOutCreation';

const SETTINGS = { seed: 2027, numRuns: Number(process.env.LAYOUT_RUNS ?? 20) };

const maybe = <T>(arbitrary: fc.Arbitrary<T>) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const fraction = fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10);

const placedPhoto = fc.record({
  photoId: anyPhotoId,
  caption: typedText(200),
  crop: fc.record({ x: fraction, y: fraction, zoom: fc.integer({ min: 1, max: 4 }) }),
  rotation: fc.constantFrom(0, 90, 180, 270),
});

const block = fc.constantFrom(...BLOCK_ROLES, 'photos').chain((role) =>
  fc.record({
    role: fc.constant(role),
    text: role === 'private' ? fc.constant('SECRET') : typedText(role === 'photos' ? 20 : 5000),
    photos: fc.array(placedPhoto, { maxLength: role === 'photos' ? 6 : 0 }),
    childId: fc.constant(role === 'child' ? 'mia' : undefined),
  }),
);

function anyCreation(template: Template) {
  const person = fc.record({ name: typedName, photoId: maybe(anyPhotoId), awardLine: typedText(200) });
  return fc
    .record({
      title: typedText(200),
      themeId: fc.constantFrom(...THEME_IDS),
      paper: fc.constantFrom(...template.papers),
      tagIds: fc.subarray(['eylf-1.2', 'eylf-4.1', 'own', 'deleted']),
      blocks: fc.array(block, { maxLength: 8 }),
      people: fc.array(person, { minLength: 1, maxLength: template.fills === 'recipients' ? 2 : 7 }),
      names: fc.record({ serviceName: typedName, educatorName: typedName }),
      logoId: maybe(fc.constantFrom('600x600', '600x90', '200x600')),
      ownTag: fc.record({ code: typedText(20, [' ']), label: typedName }),
    })
    .map(({ people, names, logoId, ownTag, ...draft }) => {
      const children = CHILDREN.flatMap((child, index) => {
        const each = people[index];
        return each ? [{ ...child, ...each, childId: child.id, firstName: each.name }] : [];
      });
      const cleared = clearedCreation(
        template.id,
        { ...draft, recipients: children },
        { children, sizeOf: sizeFromId },
      );
      const logo = logoId && { id: logoId, ...sizeFromId(logoId) };
      const tagOf = (id: string) => (id === 'own' ? { id, frameworkId: id, ...ownTag } : CONTEXT.tagOf(id));
      return { cleared, context: { ...names, logo, tagOf } };
    });
}

const withoutSmallPrint = (page: Page) => ({
  ...page,
  items: page.items.filter((item) => item.kind !== 'text' || item.size >= 11),
});

describe.each(TEMPLATES)('$id, with any content in any theme', (template) => {
  test('keeps everything on the page, overlaps nothing and loses no word or photo, nor sets it under 11 points', () => {
    const property = fc.property(anyCreation(template), ({ cleared, context }) => {
      const pages = layOutCreation(cleared, context);
      const { title, blocks, recipients } = cleared.record;
      const photos = blocks.flatMap((each) => each.photos);
      const body = [
        ...blocks.filter((each) => each.role !== 'private').map((each) => each.text),
        ...photos.map((photo) => photo.caption),
        ...(template.fills === 'recipients' ? recipients.map((recipient) => recipient.awardLine) : []),
      ];
      expect(faultsOf(pages)).toEqual([]);
      expect(lostFrom(pages, [title.replace(/\n/g, ' ')])).toEqual([]);
      expect(lostFrom(pages.map(withoutSmallPrint), body)).toEqual([]);
      expect(assetsOf(pages).photoIds).toEqual(expect.arrayContaining(photos.map((photo) => photo.photoId)));
      expect(textOf(pages)).not.toContain('SECRET');
    });
    fc.assert(property, SETTINGS);
  });

  test('makes a feed image that is tidy and large enough to read', () => {
    const property = fc.property(anyCreation(template), ({ cleared }) => {
      const image = [layOutFeedImage(cleared, CONTEXT)];
      expect(faultsOf(image, 14)).toEqual([]);
      expect(linesOf(image).filter((line) => line.size < 17)).toEqual([]);
      expect(textOf(image)).not.toContain('SECRET');
    });
    fc.assert(property, SETTINGS);
  });
});
