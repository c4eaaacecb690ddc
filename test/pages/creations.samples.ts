import { expect, test, type Page as Tab } from '@playwright/test';

import { OTHER_SCRIPTS } from './arbitraries';
import { block, CONTEXT, photoBlock } from './fixtures';
import { clearedSample, layOutSample, printToPdf, showPrintHtml } from './print';
import { LONG_STORY, RECIPIENTS, SAMPLES } from './sampleCreations';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';
import { TWO_SENTENCES } from './sampleStories';
import { THEME_IDS } from '../../mobile/src/domain/records/creation';
import { TEMPLATES } from '../../mobile/src/pages/creations/catalogue';
import { layOutFeedImage } from '../../mobile/src/pages/creations/feedImage';
import { layOutDocument } from '../../mobile/src/pages/document/layOutDocument';
import type { Page } from '../../mobile/src/pages/page';
import { pdfPageCount, saveSample } from '../support/files';

async function savePdf(tab: Tab, name: string, pages: Page[]) {
  const pdf = await printToPdf(tab, pages);
  expect(await pdfPageCount(pdf)).toBe(pages.length);
  await saveSample(`creations/${name}.pdf`, pdf);
}

async function saveContactSheet(tab: Tab, name: string, pages: Page[], across: number) {
  await tab.setViewportSize({ width: across * 320, height: 600 });
  await showPrintHtml(tab, pages);
  await tab.addStyleTag({
    content: `body{display:grid;grid-template-columns:repeat(${across},1fr);align-items:center;gap:12px;padding:12px;background:#ccc}`,
  });
  await saveSample(`creations/${name}.png`, await tab.screenshot({ fullPage: true, timeout: 120_000 }));
}

test('every template, and a batch of certificates', async ({ page }) => {
  for (const { id } of TEMPLATES) await savePdf(page, id, layOutSample(id, SAMPLES[id]));
  await savePdf(
    page,
    'certificate-batch',
    layOutSample('certificate-achievement', { recipients: RECIPIENTS }),
  );
});

test('contact sheets of every template in every theme, and of their feed images', async ({ page }) => {
  const firstPages = TEMPLATES.flatMap(({ id }) =>
    THEME_IDS.flatMap((themeId) => layOutSample(id, { ...SAMPLES[id], themeId }).slice(0, 1)),
  );
  await saveContactSheet(page, 'contact-sheet', firstPages, 2 * THEME_IDS.length);
  await saveContactSheet(
    page,
    'feed-images',
    TEMPLATES.map(({ id }) => layOutFeedImage(clearedSample(id, SAMPLES[id]), CONTEXT)),
    6,
  );
});

test('contact sheets of stories with few words, many words and other scripts, and of plain records', async ({
  page,
}) => {
  const words = block('text', TWO_SENTENCES);
  const { vietnamese, arabic, hindi, chinese, emoji } = OTHER_SCRIPTS;
  const drafts = [
    { blocks: [words] },
    { blocks: [photoBlock({ tower: '' }), words] },
    { blocks: [photoBlock({ bridge: '' }), words] },
    {
      title: 'Tòa tháp của bé Nguyễn',
      blocks: [
        photoBlock({ tower: emoji }),
        block('text', vietnamese),
        block('voice', chinese),
        block('learning', arabic),
        block('next', hindi),
      ],
    },
  ];
  const stories = TEMPLATES.filter(({ kind }) => kind === 'story');
  const short = drafts.flatMap((draft, index) =>
    stories.flatMap(({ id }) =>
      layOutSample(id, { childIds: ['mia'], themeId: THEME_IDS[(index + 1) % 4], ...draft }),
    ),
  );
  await saveContactSheet(page, 'short-stories', short, 6);
  await saveContactSheet(
    page,
    'long-stories',
    stories.flatMap(({ id }) => layOutSample(id, LONG_STORY)),
    7,
  );
  await saveContactSheet(
    page,
    'records',
    SAMPLE_DOCUMENTS.flatMap((each) => layOutDocument(each, CONTEXT)),
    3,
  );
});
