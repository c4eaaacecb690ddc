import type { CollectionName } from '@fairywren/common';

import type { Content, Filed } from '../../mobile/src/domain/collections';
import { goBack, openTab, shown, tap } from '../support/controls';
import { allowConsoleError, expect, goOffline, goOnline, lookAt, signIn, test } from '../support/journey';
import { addChild, observe } from '../support/records';
import { putOnServer } from '../sync/putOnServer';
import { aChild, aDay, anEntry, anObservation, aReflection } from '../sync/records';

/** A record's conflict copy, and the record. */
function conflict<C extends CollectionName>(collection: C, record: Content<C>, earlier: Partial<Content<C>>) {
  const stamp = { conflictOf: record.id, updatedAt: Date.now() - 5_000_000 };
  return [
    { collection, record: { ...record, ...earlier, id: `${record.id}~copy` }, stamp },
    { collection, record },
  ] as Filed[];
}

test('conflicts', async ({ emptyPage: page, account }) => {
  const child = aChild('Anastasia-Rose', {
    lastName: 'Nguyễn-Papadopoulos',
    allergens: ['egg'],
    usualDays: [1, 2, 4],
    consents: { social: { given: false, on: '2026-03-02' } },
  });
  const story = 'She stacked the long blocks until the tower reached her chin. When it fell she';
  const lunch = anEntry('meal', '12:00', { detail: 'Pasta and peas', amount: 'some' });
  const deleted = aReflection('Rest time was calmer with the blinds down.');
  await putOnServer(account.uid, [
    ...conflict('children', child, {
      usualDays: [1, 2, 5],
      consents: {},
      interests: [{ id: 'snails', label: 'Snails', since: '2026-03-01', source: 'child' }],
    }),
    ...conflict(
      'observations',
      anObservation(child.id, {
        status: 'final',
        narrative: `${story} laughed and began again.`,
        tagIds: ['eylf-4.1'],
      }),
      {
        narrative: `${story} said “It needs a bigger bottom” and began again.`,
        tagIds: ['eylf-4.1', 'eylf-4.2'],
        photoIds: ['2026-03-elsewhere'],
      },
    ),
    ...conflict(
      'dailyRecords',
      aDay(child.id, { entries: [lunch, anEntry('sleep', '12:45', { endTime: '14:10' })] }),
      {
        entries: [
          anEntry('toilet', '10:15', { toilet: 'wet' }),
          anEntry('activity', '10:30', { detail: 'Watered the tomatoes and found a snail under the pot' }),
          lunch,
        ],
        attendances: [{ id: 'morning', arrival: '08:05', departure: '16:30', nextDay: false }],
      },
    ),
    conflict('reflections', deleted, {})[0],
    { collection: 'reflections', record: { id: deleted.id }, stamp: { deletedAt: Date.now() } },
    { collection: 'reflections', record: aReflection('From a later release'), stamp: { format: 2 } },
  ]);
  await expect(shown(page, /^4 records were changed/)).toBeVisible();
  await lookAt(page, 'sync-home-notices');
  await tap(page, 'Review');
  await lookAt(page, 'sync-status-conflicts');
  for (const noun of ['child profile', 'observation', 'daily record', 'reflection']) {
    await tap(page, new RegExp(`${noun}.*Conflict copy`, 'i'));
    await lookAt(page, `sync-conflict-${noun.replace(' ', '-')}`);
    await tap(page, /^(Combine|Keep both|Keep it)/);
  }
  await expect(shown(page, 'Up to date')).toBeVisible();
  await expect(shown(page, 'Conflict copy')).toHaveCount(0);
});

test('sync status', async ({ page, account }) => {
  allowConsoleError(page, /net::ERR_|Could not reach|403/);
  await page.clock.install();
  await page.route('**/Listen/**', (route) => route.abort('connectionrefused'));
  await signIn(page, account);
  await expect(shown(page, 'Getting your records')).toBeVisible();
  await lookAt(page, 'sync-first');
  await page.unrouteAll();
  await page.reload();
  await addChild(page);

  await goOffline(page);
  await observe(page, 'Mia', 'Mia stacked the long blocks until the tower reached her chin.', {
    pictures: ['tower'],
  });
  await goBack(page);
  await openTab(page, /Settings/);
  await lookAt(page, 'sync-settings');
  await tap(page, /^Sync: offline/);
  await lookAt(page, 'sync-status-offline');

  await page.route('**/documents:commit*', (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED', message: 'Refused' } } }),
  );
  await goOnline(page);
  await expect(async () => {
    await page.clock.fastForward('30:00');
    await expect(shown(page, 'Needs attention')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await lookAt(page, 'sync-status-failed');
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(shown(page, 'Up to date')).toBeVisible();
  await lookAt(page, 'sync-status-current');
});
