import { layOutCreation } from './creations/layOutCreation';
import { FONT_NAMES } from './page';
import { pageSvg, printHtml } from './svg';
import { clearedCreation, CONTEXT } from '../../../test/pages/fixtures';
import { RECIPIENTS } from '../../../test/pages/sampleCreations';

const assets = {
  fonts: Object.fromEntries(FONT_NAMES.map((name) => [name, `FILE${name}`])),
  photos: { face: 'FACE' },
};
const recipients = RECIPIENTS.map((recipient) => ({ ...recipient, photoId: 'face' }));
const TITLE = '<b>Tom & "Jo"</b>';
const pages = layOutCreation(
  clearedCreation('certificate-achievement', { title: TITLE, recipients }),
  CONTEXT,
);

test('markup in a title is printed as typed', () => {
  for (const painted of [printHtml(pages, assets, TITLE), ...pages.map((page) => pageSvg(page, assets))]) {
    expect(painted).toContain('>&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;</text>');
    expect(painted).not.toContain('<b>');
  }
});

test('a document holds each photo once, and only the fonts that it uses', () => {
  expect(
    printHtml(pages, assets, '')
      .match(/(?<=base64,)\w+/g)
      ?.sort(),
  ).toEqual([
    'FACE',
    'FILEDancingScript_700Bold',
    'FILEFraunces_600SemiBold',
    'FILENunito_400Regular',
    'FILENunito_700Bold',
  ]);
});

test('a logo that is a PNG is not passed off as a JPEG', () => {
  const png = Buffer.from('89504e470d0a1a0a', 'hex').toString('base64');
  expect(printHtml(pages, { ...assets, photos: { face: png } }, '')).toContain(
    `data:image/png;base64,${png}`,
  );
});

test('a photo that is not on this device leaves its frame empty', () => {
  expect(printHtml(pages, { ...assets, photos: {} }, '')).not.toContain('<image');
});
