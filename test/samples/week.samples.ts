import { demoChildren } from '../../dev/demo/records/children';
import { card, openPart, startCreation } from '../creations/drive';
import { catchImage, leftOut, openPortfolio, pdfText, unzip } from '../sharing/drive';
import { button, choose, field, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { catchDownload, expect, newLogin, test } from '../support/journey';
import {
  addPhotos,
  at,
  enrol,
  goToTab,
  group,
  keep,
  keepPdf,
  keepScreen,
  log,
  send,
  SUNDAY,
  writeUp,
} from '../week/drive';

test.use({ now: `${SUNDAY}T16:00+10:00` });

test('a new educator’s first week', async ({ page }) => {
  const firstMatch = page
    .getByRole('radiogroup', { name: 'Matching experiences' })
    .getByRole('radio')
    .first();
  async function expectClearOfSnackbar(control) {
    const [undo, box] = await Promise.all([button(page, 'Undo').boundingBox(), control.boundingBox()]);
    expect(undo.y + undo.height).toBeLessThan(box.y);
  }

  await test.step('Sunday: she signs up and enrols seven children', async () => {
    const { email, password } = newLogin();
    await page.goto('/');
    await tap(page, 'New here? Create an account');
    await fillIn(page, { 'E-mail': email, Password: password });
    for (const name of ['Create account', 'Add your first child', 'Start trial']) await tap(page, name);
    const children = demoChildren(SUNDAY);
    for (const [index, child] of children.entries()) {
      const sibling = children.slice(0, index).find(({ lastName }) => lastName === child.lastName);
      if (index > 0) await tap(page, 'Add child');
      await enrol(page, child, sibling);
      await tap(page, 'Save');
    }
    await tap(page, 'Add them');
    await fillIn(page, { 'Your name': 'Tess Walker', 'Service name': 'Wattle Street Family Day Care' });
    await tap(page, 'Save');
    await expect(button(page, /^Observe /)).toHaveCount(7);
    await tap(page, /^Arjun Rao/);
    await expect(shown(page, 'Snails · Diggers · Taking turns')).toBeVisible();
  });

  await test.step('Sunday night: she plans the week and prints it', async () => {
    await at(page, 'Sun 20:00');
    await openTab(page, 'Planning');
    await tap(page, /^Add a focus/);
    await fillIn(page, { 'This week’s focus': 'Small creatures in our garden' });
    for (const name of ['Save', 'Fill my week', 'Add 20 plans to my week']) await tap(page, name);
    await expect(shown(page, 'Something is planned for all 7 children')).toBeVisible();
    await expectClearOfSnackbar(button(page, 'Wall program').last());
    await keepScreen(page, 'The week');
    await button(page, 'Wall program').last().click();
    const wall = await keepPdf(page);
    expect(wall).toEqual({ pages: 1, words: expect.stringContaining('Ruby’s interest') });
    expect(wall.words).not.toMatch(/Murray|allerg/i);
    await goBack(page);
    await tap(page, 'Working copy');
    expect((await keepPdf(page)).words).toContain('Resources to gather');
  });

  await test.step('Monday: she logs the day, plans from an observation and sends the day home', async () => {
    const offered = 'Isla Mia Noah';
    await at(page, 'Mon 07:45');
    await log(page, 'Check in', { offered });
    await at(page, 'Mon 09:30');
    await log(page, 'Sleep', { offered, toggle: 'Isla Mia' });
    await tap(page, 'Observe Mia');
    await writeUp(page, 'Mia built a tower. It fell twice, so she made the base wider and tried again.', [
      'tower',
    ]);
    await tap(page, 'Plan from this');
    await firstMatch.click();
    await keepScreen(page, 'A plan from an observation');
    await tap(page, 'Save');
    await expect(shown(page, 'For Mia')).toBeVisible();
    await at(page, 'Mon 10:20');
    await log(page, 'Woke up', { offered: 'Noah' });
    await log(page, 'Toileting', { offered, toggle: 'Isla Mia', fill: () => choose(page, 'Wet nappy') });
    await log(page, 'Activity', {
      offered,
      async fill() {
        await addPhotos(page, ['bubbles']);
        await group(page, 'From your plans').getByRole('button').first().click();
        await keepScreen(page, 'An activity');
      },
    });
    await at(page, 'Mon 11:45');
    await log(page, 'Lunch', { offered, fill: () => fillIn(page, { 'What was served': 'Pumpkin soup' }) });
    await at(page, 'Mon 15:20');
    await log(page, 'Check in', { offered: 'Jack' });
    await keepScreen(page, 'Home on Monday');
    await at(page, 'Mon 17:15');
    await log(page, 'Check out', { offered: 'Isla Jack Mia Noah' });

    for (const name of ['Send today home', 'Choose']) await tap(page, name);
    await tick(page.getByRole('dialog'), 'Mia');
    await tap(page, 'Done');
    expect(await send(page, 'E-mail')).toEqual({
      to: 'mailto:kate.murray@example.com',
      words: expect.stringMatching(/Isla’s day.*Pumpkin soup.*Jack’s day/),
    });
    for (const parent of [/^Sam Green/, /^Linh Tran/]) {
      await expect(shown(page, parent)).toBeVisible();
      await send(page, 'Message');
    }
    await openTab(page, 'Planning');
    await expect(button(group(page, 'Monday'), /Done/)).toHaveCount(1);
  });

  await test.step('Tuesday: Arjun’s story goes home, and a plan is evaluated', async () => {
    await at(page, 'Tue 08:00');
    await log(page, 'Check in', { offered: 'Arjun Isla Mia Noah' });
    await tap(page, 'Observe Arjun');
    await writeUp(page, 'Arjun found a snail under the pot and watched it. He asked, “Where are its legs?”', [
      'snail',
      'magnifier',
    ]);
    await tap(page, 'Make a story');
    await card(page, 'Classic story').click();
    for (const name of ['Save and share', 'E-mail']) await tap(page, name);
    expect(await send(page, 'Open e-mail')).toEqual({
      to: 'mailto:priya.rao@example.com,vikram.rao@example.com',
      words: expect.stringMatching(/Snails.*Where are its legs/),
    });
    await at(page, 'Tue 15:20');
    await log(page, 'Check in', { offered: 'Jack Max Ruby' });
    await at(page, 'Tue 17:30');
    await log(page, 'Check out', { offered: 'Arjun Isla Jack Max Mia Noah Ruby' });

    const note = 'Isla kept going long after the others had finished.';
    await openTab(page, 'Planning');
    await button(group(page, 'Tuesday'), /Outside · .*Isla/).click();
    await tap(page, 'Evaluate');
    await choose(page, 'Loved it');
    await fillIn(page, { 'About Isla': note });
    for (const name of ['Save', 'Write an observation']) await tap(page, name);
    await tick(page, 'Isla');
    await expect(field(page, 'What happened')).toHaveValue(note);
    await writeUp(page, `${note} Then she poured a drink all by herself.`, ['pouring']);
  });

  await test.step('Wednesday: Jack comes before and after school', async () => {
    await at(page, 'Wed 07:00');
    await log(page, 'Check in', { offered: 'Arjun Isla Noah', toggle: 'Jack' });
    await at(page, 'Wed 08:30');
    await log(page, 'Check out', { offered: 'Jack' });
    await at(page, 'Wed 15:15');
    await log(page, 'Check in', { offered: 'Jack' });
    await at(page, 'Wed 17:30');
    await log(page, 'Check out', { offered: 'Arjun Isla Jack Noah' });
    await tap(page, /^Jack Murray/);
    await openTab(page, 'Daily Record');
    await expect(shown(page, '3 h 45 min')).toBeVisible();
    await keepScreen(page, 'Jack’s Wednesday');
  });

  await test.step('Thursday: a group story is posted without Arjun', async () => {
    await at(page, 'Thu 08:00');
    await log(page, 'Check in', { offered: 'Arjun Isla Mia' });
    await tap(page, 'Observe Mia');
    await writeUp(page, 'Mia Green, Arjun and Isla built a bridge together. Mia counted the green blocks.', [
      'bridge',
    ]);
    await tap(page, /^Also record for/);
    for (const name of ['Arjun', 'Isla']) await tick(page, name);
    await tap(page, 'Copy observation');
    await expect(shown(page, 'Arjun and Isla have this observation too')).toBeVisible();
    await keepScreen(page, 'A shared observation');
    for (const name of ['Plan from this', 'Save']) await tap(page, name);
    await expect(shown(page, 'For Arjun, Isla and Mia')).toBeVisible();
    await expect(shown(page, /^Noted today/)).toHaveCount(1);
    await keepScreen(page, 'A shared plan');
    await goBack(page);
    await tap(page, 'Make a story');
    await card(page, 'Group story').click();
    await openPart(page, 'Title and date');
    await fillIn(page, { Title: 'A bridge for Teddy' });
    for (const name of ['Done', 'Save and share']) await tap(page, name);
    expect((await keepPdf(page)).words).toContain('Mia, Arjun and Isla built');
    await tap(page, 'Social');
    await expect(leftOut(page)).toContainText('Arjun');
    const post = await catchImage(page, () => tap(page, 'Share image'));
    await keep(post);
    expect(post).toMatchObject({ photos: 0, words: expect.stringContaining('green') });
    expect(post.words + post.name).not.toMatch(/Arjun|Green/);
  });

  await test.step('Thursday night: Ruby and Max stay over, and only their mother hears', async () => {
    const offered = 'Max Ruby';
    await at(page, 'Thu 15:20');
    await log(page, 'Check in', { offered: 'Jack Max Ruby' });
    await at(page, 'Thu 17:30');
    await log(page, 'Check out', { offered: 'Arjun Isla Jack Max Mia Ruby', toggle: offered });
    await log(page, 'Dinner', { offered, fill: () => fillIn(page, { 'What was served': 'Tacos' }) });
    const night = {
      'Thu 19:30': 'Sleep',
      'Fri 06:10': 'Woke up',
      'Fri 07:00': 'Breakfast',
      'Fri 08:30': 'Check out',
    };
    for (const [when, tile] of Object.entries(night)) {
      await at(page, when);
      await log(page, tile, { offered });
    }
    await tap(page, 'Send today home');
    await keepScreen(page, 'Sending the night home');
    expect(await send(page, 'E-mail')).toEqual({
      to: 'mailto:erin.hale@example.com',
      words: expect.stringMatching(/Max’s day.*Tacos.*10 h 40 min.*Breakfast.*Ruby’s day/),
    });
    await log(page, 'Check in', { offered: 'Isla Mia' });
    await tap(page, /^Ruby Hale/);
    await openTab(page, 'Daily Record');
    await keepScreen(page, 'Ruby’s Friday');
    await tap(page, 'See the night');
    await expect(shown(page, '10 h 40 min')).toBeVisible();
  });

  await test.step('Friday: she evaluates, follows up and makes the coordinator pack', async () => {
    const [suggestion, reflection] = ['Could they do some baking?', 'The best play came from the children.'];
    await at(page, 'Fri 13:00');
    await tap(page, /^Mia Green/);
    await openTab(page, 'Evaluations');
    for (const name of ['New evaluation', 'Link observations', 'Link all', 'Done']) await tap(page, name);
    await fillIn(page, {
      'Analysis of learning': 'Mia tests an idea, sees why it failed and changes it.',
      'Next steps': 'Offer paper for drawing her designs.',
    });
    await tap(page, 'Save');
    await expect(button(page, 'Plan the next steps')).toBeVisible();

    await goToTab(page, 'Planning');
    await tap(page, /^Family input/);
    await fillIn(page, { 'What did they suggest?': suggestion });
    await tick(page, 'Isla');
    await keepScreen(page, 'Family input');
    await tap(page, 'Save');
    await tap(page, /^Reflection What/);
    await fillIn(page, { 'Reflection on the week': reflection });
    await tap(page, 'Save');
    await openTab(page, /^Follow up/);
    await choose(page, /^Families/);
    await tap(page, `Plan it: ${suggestion}`);
    await choose(page, 'Bread rolls for lunch');
    await expect(field(page, 'Title')).toHaveValue('Bread rolls for lunch');
    await expect(shown(page, /must avoid/)).toHaveCount(0);
    await tap(page, 'Save');
    await choose(page, /^Plans/);
    await keepScreen(page, 'Follow up');
    await tap(page, 'Mark all done');
    await expect(button(page, /^Move: /)).toHaveCount(0);

    await openTab(page, 'Week');
    for (const name of ['Coordinator pack', 'Pick all', 'Preview the pack']) await tap(page, name);
    const { words } = await keepPdf(page);
    for (const each of [suggestion, reflection, 'Isla kept going', 'It fell twice'])
      expect(words).toContain(each);
  });

  await test.step('Friday: certificates for all, and Mia leaves with her portfolio', async () => {
    await goToTab(page, 'Home');
    await startCreation(page, 'Certificate', 'Achievement');
    await tick(page, 'Everyone');
    for (const name of ['Done', 'Save and share']) await tap(page, name);
    expect((await keepPdf(page)).pages).toBe(7);

    await at(page, 'Fri 17:00');
    await log(page, 'Check out', { offered: 'Isla Mia' });
    await openPortfolio(page, 'Mia Green');
    const zip = await catchDownload(page, () => tap(page, 'Export ZIP'));
    await keep(zip);
    const files = Object.entries(await unzip(zip.bytes));
    const pdfs = files.filter(([path]) => path.endsWith('.pdf'));
    const words = (await Promise.all(pdfs.map(([, bytes]) => pdfText(bytes)))).join();
    for (const each of [
      'It fell twice',
      'Pumpkin soup',
      'A bridge for Teddy',
      'Mia tests an idea',
      'Certificate',
    ])
      expect(words).toContain(each);
    expect(words).not.toMatch(/Isla kept going|Rao|Murray|Tran\b|Hale/);

    await goBack(page);
    for (const name of ['More', 'Archive']) await tap(page, name);
    await goToTab(page, 'Home');
    await expectClearOfSnackbar(page.getByRole('tab', { name: 'Planning' }));
    await expect(button(page, /^Observe /)).toHaveCount(6);
    await openTab(page, 'Planning');
    await tap(page, 'Next week');
    await keepScreen(page, 'The week after');
  });
});
