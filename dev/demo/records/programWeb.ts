import { dayOf, demoId } from './ids';
import type { Day } from '../../../mobile/src/domain/dates';
import type { ProgramWeb } from '../../../mobile/src/domain/records/programWeb';

export function demoProgramWeb(today: Day): ProgramWeb {
  return {
    id: demoId('web', [3, 5], today),
    date: dayOf([3, 5], today),
    theme: 'Who lives in our garden?',
    nodes: [
      { id: 'snails', kind: 'idea', label: 'Snails', color: 'green', x: -130, y: -120 },
      {
        id: 'trails',
        kind: 'experience',
        label: 'Snail trails',
        color: 'green',
        x: -200,
        y: -240,
        parentId: 'snails',
        planId: demoId('snail-trails', [2, 3], today),
      },
      {
        id: 'care',
        kind: 'outcome',
        label: 'Caring for the environment',
        color: 'green',
        x: -10,
        y: -280,
        parentId: 'snails',
        tagId: 'eylf-2.4',
      },
      { id: 'birds', kind: 'idea', label: 'Birds', color: 'blue', x: 130, y: -120 },
      {
        id: 'count',
        kind: 'experience',
        label: 'Bird count',
        color: 'blue',
        x: 200,
        y: -240,
        parentId: 'birds',
        planId: demoId('twenty-minute-bird-count', [2, 4], today),
      },
      { id: 'homes', kind: 'idea', label: 'Where do they sleep?', color: 'amber', x: 130, y: 120 },
      {
        id: 'hotel',
        kind: 'experience',
        label: 'Build a bug hotel',
        color: 'amber',
        x: 200,
        y: 240,
        parentId: 'homes',
      },
      {
        id: 'inquiry',
        kind: 'outcome',
        label: 'Problem solving and inquiry',
        color: 'amber',
        x: 10,
        y: 280,
        parentId: 'homes',
        tagId: 'eylf-4.2',
      },
      { id: 'food', kind: 'idea', label: 'What do they eat?', color: 'pink', x: -130, y: 120 },
      {
        id: 'flowers',
        kind: 'experience',
        label: 'Plant flowers for the bees',
        color: 'pink',
        x: -200,
        y: 240,
        parentId: 'food',
      },
    ],
  };
}
