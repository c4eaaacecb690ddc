import type { Page as Tab } from '@playwright/test';

import { OTHER_SCRIPTS } from './arbitraries';
import { block, clearedCreation } from './fixtures';
import { openPrintout, pixelsOf } from './print';
import { LONG_STORY } from './sampleCreations';
import { fromMenu } from '../creations/drive';
import { expect, pdfPageCount, test } from '../support/journey';
import { putOnServer } from '../sync/putOnServer';

// Tall enough to show three pages at once.
test.use({ viewport: { width: 1100, height: 3200 } });

/** The share of a page that differs between two pictures of it, in patches about 2 mm square. */
async function mismatch(tab: Tab, first: Buffer, second: Buffer) {
  const [ours, theirs] = [await pixelsOf(tab, first, 120, 120), await pixelsOf(tab, second, 120, 120)];
  const differing = ours.filter((pixel, at) =>
    pixel.some((value, channel) => Math.abs(value - theirs[at][channel]) > 32),
  );
  return differing.length / ours.length;
}

async function expectPrintToMatchPreview(app: Tab, title: string, count: number) {
  await fromMenu(app, title, 'Print or send');
  await expect(app.getByText(`Page ${count} of ${count} · for`)).toBeVisible();
  const printout = await openPrintout(app);
  expect(await pdfPageCount(await printout.pdf({ preferCSSPageSize: true }))).toBe(count);
  for (let index = 0; index < count; index += 1) {
    const preview = app
      .getByRole('group', { name: `Page ${index + 1}` })
      .locator('svg')
      .first();
    await printout.addStyleTag({ content: `section svg{width:${(await preview.boundingBox()).width}px}` });
    const printed = await printout.locator('section > svg').nth(index).screenshot();
    await expect
      .poll(async () => mismatch(printout, printed, await preview.screenshot()))
      .toBeLessThan(0.002);
  }
}

for (const title of ['The fourth tower', 'The mud kitchen bakery']) {
  test(`"${title}" prints as its preview looks`, ({ demoPage }) =>
    expectPrintToMatchPreview(demoPage, title, 1));
}

test('a long story in many scripts prints as its preview looks, page for page', async ({
  account,
  emptyPage,
}) => {
  const blocks = [...Object.values(OTHER_SCRIPTS).map((text) => block('text', text)), LONG_STORY.blocks[1]];
  const { record } = clearedCreation('story-classic', {
    id: '2027-03-story',
    title: 'A very big week',
    blocks,
  });
  await putOnServer(account.uid, [{ collection: 'creations', record }]);
  await expectPrintToMatchPreview(emptyPage, record.title, 2);
});
