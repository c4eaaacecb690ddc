import { COLLECTIONS } from './collections';
import { blankChild } from './records/child';
import { blankObservation } from './records/observation';
import { blankPlan } from './records/plan';
import { removeChild } from './removeChild';

const mia = { ...blankChild(), id: 'mia', firstName: 'Mia', lastName: 'Green', dob: '2022-06-01' };
const jack = { ...blankChild(), id: 'jack', firstName: 'Jack', lastName: 'Murray', dob: '2019-06-01' };

const filed = (collection, record) => ({ collection, record });
const photo = (id, childIds) =>
  filed('photos', { id, width: 4, height: 3, bytes: 1, date: '2027-01-04', childIds });
const placed = (photoId, caption = '') => ({
  photoId,
  caption,
  crop: { x: 0.5, y: 0.5, zoom: 1 },
  rotation: 0,
});
const removing = (...records) => removeChild(mia, [jack], records);

test('everything that is the child’s alone goes, with every photo she is in', () => {
  const changes = removing(
    filed('children', mia),
    filed('children', { ...mia, id: 'copy', conflictOf: 'mia' }),
    filed('children', jack),
    filed('observations', { ...blankObservation('mia'), id: 'hers' }),
    filed('observations', blankObservation('jack')),
    filed('dailyRecords', { id: 'day', childId: 'mia', date: '2027-01-04', attendances: [], entries: [] }),
    filed('plans', { ...blankPlan(), id: 'plan', title: 'Towers', childIds: ['mia'] }),
    photo('both', ['mia', 'jack']),
    photo('his', ['jack']),
  );
  expect(changes.map((change) => change.deleteId)).toEqual(['mia', 'copy', 'hers', 'day', 'plan', 'both']);
});

test('a shared plan loses her link, name, reasons and note, and keeps the rest', () => {
  const [{ record }] = removing(
    filed('plans', {
      ...blankPlan(),
      title: 'Ramps',
      childIds: ['mia', 'jack'],
      rationale: 'Jack and Mia Green raced green cars.',
      reasons: ['mia', 'jack'].map((childId) => ({ kind: 'interest', childId, sourceId: 'cars' })),
      participants: [
        { childId: 'mia', note: 'Upset at first' },
        { childId: 'jack', note: 'Helped Mia' },
      ],
    }),
  );
  expect(record).toMatchObject({
    childIds: ['jack'],
    rationale: 'Jack and a friend raced green cars.',
    reasons: [{ childId: 'jack' }],
    participants: [{ childId: 'jack', note: 'Helped a friend' }],
  });
});

test('a shared creation loses her paragraph, award and photos, and other records lose those photos', () => {
  const changes = removing(
    photo('both', ['mia', 'jack']),
    filed('observations', { ...blankObservation('jack'), photoIds: ['both', 'his'] }),
    filed('creations', {
      id: 'story',
      title: 'Jack and Mia',
      childIds: ['mia', 'jack'],
      sources: [],
      recipients: [{ childId: 'mia', awardLine: 'Builder' }],
      blocks: [
        { id: 'a', role: 'child', childId: 'mia', text: 'She counted to ten.', photos: [] },
        { id: 'b', role: 'photos', text: '', photos: [placed('both'), placed('his', 'Waiting for Mia')] },
      ],
    }),
  );
  expect(changes[1].record.photoIds).toEqual(['his']);
  expect(changes[2].record).toMatchObject({
    title: 'Jack and a friend',
    childIds: ['jack'],
    recipients: [],
    blocks: [{ id: 'b', photos: [placed('his', 'Waiting for a friend')] }],
  });
});

test('a title at its limit is still valid once her name is gone', () => {
  const title = `${'x'.repeat(191)} with Mia`;
  const [{ record }] = removing(filed('plans', { ...blankPlan(), title, childIds: ['mia', 'jack'] }));
  expect(COLLECTIONS.plans.schema.parse(record).title).not.toContain('Mia');
});
