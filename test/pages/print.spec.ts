import { expect, test, type Page as Tab } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { OTHER_SCRIPTS } from './arbitraries';
import { block, CONTEXT } from './fixtures';
import { linesOf } from './inspect';
import { clearedSample, layOutSample, pixelsOf, printToPdf, showPrintHtml } from './print';
import { LONG_STORY, RECIPIENTS, SAMPLES } from './sampleCreations';
import { THEME_IDS } from '../../mobile/src/domain/records/creation';
import { TEMPLATES } from '../../mobile/src/pages/creations/catalogue';
import { layOutCreation } from '../../mobile/src/pages/creations/layOutCreation';
import { paperSize, type Page } from '../../mobile/src/pages/page';
import { THEMES } from '../../mobile/src/pages/themes/themes';

/** Chromium makes one sheet of the right size for each page, and draws each line inside its laid-out box. */
async function expectPrintToMatch(tab: Tab, pages: Page[]) {
  const pdf = await PDFDocument.load(await printToPdf(tab, pages));
  expect(pdf.getPages().map((sheet) => sheet.getSize())).toEqual(
    pages.map(paperSize).map(({ width, height }) => ({
      width: expect.closeTo(width, -0.5),
      height: expect.closeTo(height, -0.5),
    })),
  );
  const drawn = await tab.locator('section').evaluateAll((sections) =>
    sections.map((section) =>
      [...section.querySelectorAll('text')].map((line) => {
        const { x, width } = line.getBBox();
        return { text: line.textContent, left: x, right: x + width };
      }),
    ),
  );
  expect(drawn.map((lines) => lines.map(({ text }) => text))).toEqual(
    pages.map((page) => linesOf([page]).map(({ text }) => text)),
  );
  const boxes = linesOf(pages);
  const spilling = drawn.flat().filter(({ left, right }, index) => {
    const { width = 0, size = 0 } = boxes[index] ?? {};
    // A letter's ink may lean a little past the room that it takes up.
    return Math.max(-left, right - width) > size * 0.2;
  });
  expect(spilling).toEqual([]);
}

test('every template prints as it was laid out', async ({ page }) => {
  for (const { id } of TEMPLATES) await expectPrintToMatch(page, layOutSample(id, SAMPLES[id]));
});

test('a long story and seven certificates print page for page', async ({ page }) => {
  await expectPrintToMatch(page, layOutSample('story-classic', LONG_STORY));
  await expectPrintToMatch(page, layOutSample('certificate-achievement', { recipients: RECIPIENTS }));
});

test('other scripts, emoji and markup print inside their lines in every theme', async ({ page }) => {
  const blocks = Object.values(OTHER_SCRIPTS).flatMap((text) => [
    block('heading', text),
    block('text', `${text} `.repeat(4)),
    block('voice', text),
  ]);
  for (const themeId of THEME_IDS) {
    await expectPrintToMatch(
      page,
      layOutSample('story-classic', { title: '<b>Tom & "Jo"</b>', themeId, blocks }),
    );
  }
});

test('the page shows through the clear parts of a logo', async ({ page }) => {
  await page.setContent('<svg width="300" height="100"><circle cx="250" cy="50" r="50" fill="red"/></svg>');
  const png = await page.locator('svg').screenshot({ omitBackground: true });
  const logo = { id: 'logo', width: 300, height: 100, png: true };
  const pages = layOutCreation(clearedSample('story-classic', {}), { ...CONTEXT, logo });
  const pdf = await printToPdf(page, pages, () => png);
  expect(pdf.toString('latin1')).toContain('/SMask');
  const pixels = await pixelsOf(page, await page.locator('use').screenshot(), 15, 5);
  const colourAt = (across: number) =>
    Buffer.from(pixels[2 * 15 + across])
      .toString('hex')
      .toUpperCase();
  expect([`#${colourAt(3)}`, `#${colourAt(12)}`]).toEqual([THEMES.gumLeaf.paper, '#FF0000']);
});

test('no ornament puts ink within 12 mm of an edge', async ({ page }) => {
  const pages = TEMPLATES.flatMap(({ id }) =>
    THEME_IDS.map((themeId) => layOutSample(id, { ...SAMPLES[id], themeId })[0]),
  );
  await showPrintHtml(page, pages);
  const inked = await page.locator('section > svg').evaluateAll((sheets: SVGSVGElement[]) =>
    Promise.all(
      sheets.map(async (sheet) => {
        const { width, height } = sheet.viewBox.baseVal;
        // Apart from its document a page has no fonts. Its text is checked above.
        sheet.querySelectorAll('text').forEach((line) => line.remove());
        const image = new Image();
        image.src = `data:image/svg+xml,${encodeURIComponent(sheet.outerHTML)}`;
        await image.decode();
        const canvas = new OffscreenCanvas(width, height).getContext('2d');
        if (!canvas) throw new Error('No canvas');
        canvas.drawImage(image, 0, 0, width, height);
        canvas.fillStyle = 'white';
        canvas.fillRect(34, 34, width - 68, height - 68);
        return canvas.getImageData(0, 0, width, height).data.filter((value) => value < 250).length;
      }),
    ),
  );
  expect(inked).toEqual(Array(pages.length).fill(0));
});
