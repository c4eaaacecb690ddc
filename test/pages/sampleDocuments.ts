import { TWO_SENTENCES } from './sampleStories';
import { PICTURES, type PictureName } from '../../dev/demo/pictureList';
import type { PlainDocument } from '../../mobile/src/pages/document/layOutDocument';

function observation(...names: PictureName[]): PlainDocument {
  const facts = Object.entries({
    Age: '4 years 7 months',
    Setting: 'Block corner',
    'Observed by': 'Sarah Whitlock',
  });
  return {
    label: 'Observation',
    title: 'Mia Green',
    subtitle: 'Tuesday 16 March 2027',
    parts: [
      { kind: 'facts', facts: facts.map(([label, value]) => ({ label, value })) },
      {
        kind: 'paragraph',
        heading: 'What happened',
        text: TWO_SENTENCES,
      },
      { kind: 'photos', photos: names.map((id) => ({ photo: { id, ...PICTURES[id] } })) },
      {
        kind: 'tags',
        heading: 'Learning outcomes',
        tags: ['EYLF 4.1 Curiosity and persistence', 'EYLF 3.2 Physical skills'],
      },
    ],
  };
}

export const SAMPLE_DOCUMENTS: PlainDocument[] = [
  observation(),
  observation('tower'),
  observation('bridge'),
  observation('tower', 'bridge', 'digger'),
  observation('tower', 'bridge', 'digger', 'snail', 'pouring'),
  {
    label: 'Daily record',
    title: 'Isla Murray’s day',
    subtitle: 'Tuesday 16 March 2027',
    parts: [
      {
        kind: 'table',
        columns: [{ title: 'Time' }, { title: 'What' }, { title: 'Details', share: 3.5 }],
        rows: [
          ['8:05 am', 'Arrived', ''],
          ['9:30 am', 'Meal', 'Pear and crackers. Ate all of it.'],
          ['10:15 am', 'Activity', 'Poured a cup of water for everyone at the water table.'],
          ['12:30 pm', 'Sleep', 'Until 2:00 pm'],
          ['4:45 pm', 'Went home', ''],
        ],
      },
    ],
  },
];
