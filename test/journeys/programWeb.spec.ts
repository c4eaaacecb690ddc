import type { Page } from '@playwright/test';

import { button, choose, field, fillIn, goBack, radio, shown, tap, tick } from '../support/controls';
import { catchDownload, expect, test } from '../support/journey';

async function centreOf(page: Page, name: string) {
  const { x, y, width, height } = await radio(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2, width };
}

/** The direction from the theme to a branch, in degrees, which zooming and panning leave alone. */
const bearing = (theme, branch) => (Math.atan2(branch.y - theme.y, branch.x - theme.x) * 180) / Math.PI;

/** Runs in the page, and finds the middle of each patch of colour in a picture. */
async function findColours({ jpeg, colours }) {
  const picture = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob());
  const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
  pen.drawImage(picture, 0, 0);
  const { data, width } = pen.getImageData(0, 0, picture.width, picture.height);
  const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];
  return colours.map((colour) => {
    const pixels = [...Array(data.length / 4).keys()].filter((pixel) =>
      colour.every((level, channel) => Math.abs(data[pixel * 4 + channel] - level) < 4),
    );
    return {
      x: median(pixels.map((pixel) => pixel % width)),
      y: median(pixels.map((pixel) => pixel / width)),
    };
  });
}

test('a dragged branch is where she left it after a reload, and in the exported image', async ({
  emptyPage: page,
}) => {
  const onScreen = async () => bearing(await centreOf(page, 'Rain'), await centreOf(page, 'Puddles'));
  await tap(page, 'Program Web');
  await tap(page, 'New web');
  await fillIn(page, { Theme: 'Rain' });
  await tap(page, 'Start the web');
  await tap(page, 'Add branch');
  await fillIn(page, { Name: 'Puddles' });
  await choose(page, 'Amber');
  await tap(page, 'Save');
  await expect.poll(onScreen).toBeCloseTo(-90, 0);

  await radio(page, 'Puddles').hover();
  const theme = await centreOf(page, 'Rain');
  await page.mouse.down();
  await page.mouse.move(theme.x + 120, theme.y + 120, { steps: 12 });
  await page.mouse.up();
  await expect(radio(page, 'Puddles')).toBeChecked();
  await expect(shown(page, 'Synced')).toBeVisible();

  await page.reload();
  await tap(page, 'Program Web');
  await tap(page, /^Rain/);
  await expect.poll(onScreen).toBeCloseTo(45, 0);

  await tap(page, 'Share');
  await tap(page, 'Image');
  const { bytes } = await catchDownload(page, () => tap(page.getByRole('dialog'), /image$/));
  const [violet, amber] = await page.evaluate(findColours, {
    jpeg: bytes.toString('base64'),
    colours: [
      [0x55, 0x38, 0xd1],
      [0xfd, 0xf2, 0xd8],
    ],
  });
  expect(bearing(violet, amber)).toBeCloseTo(45, -1);
});

test('a web starts from an interest, is worked with buttons alone, and becomes a plan', async ({
  demoPage: page,
}) => {
  const branches = page.getByRole('radiogroup', { name: 'The web' }).getByRole('radio');
  await tap(page, 'Program Web');
  await tap(page, 'New web');
  await choose(page, 'Snails');
  await tap(page, 'Start the web');
  const starter = await branches.nth(1).getAttribute('aria-label');

  await choose(page, starter);
  const before = await centreOf(page, starter);
  await tap(page, 'Move right');
  await expect.poll(async () => (await centreOf(page, starter)).x).toBeGreaterThan(before.x + 5);
  await tap(page, 'Zoom in');
  await expect.poll(async () => (await centreOf(page, starter)).width).toBeGreaterThan(before.width * 1.2);

  await tap(page, 'Add branch');
  await choose(page, 'Outcome');
  await tap(page, 'Add tags');
  await tick(page, /^2\.4 /);
  await tap(page, 'Done');
  await tap(page, 'Save');
  await tap(page, 'Plan it');
  await expect(field(page, 'Title')).toHaveValue(starter);
  await expect(page.getByRole('checkbox', { name: 'Arjun' })).toBeChecked();
  await tap(page, 'Save');
  await tap(page, 'Open plan');
  await expect(page.getByRole('heading', { name: starter })).toBeVisible();
  await goBack(page);

  await choose(page, /^EYLF 2\.4/);
  await tap(page, 'Change');
  await fillIn(page, { Name: 'Caring for creatures' });
  await tap(page, 'Link a plan');
  await page.getByRole('dialog').getByRole('button', { name: starter }).first().click();
  await tap(page, 'Save');
  await expect(radio(page, 'Caring for creatures')).toBeChecked();
  await expect(button(page, 'Open plan')).toBeVisible();
  await tap(page, 'Change');
  await tap(page, 'Delete');
  await expect(shown(page, 'Branch deleted')).toBeVisible();
  await expect(radio(page, 'Caring for creatures')).toHaveCount(0);
});
