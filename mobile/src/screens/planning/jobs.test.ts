import fc from 'fast-check';

import { packJob, planJob, weekJob, workingCopyJob } from './jobs';
import {
  ISLA,
  MIA,
  NEXT_MONDAY,
  observed,
  planned,
  profile,
  stateOf,
  TODAY,
} from '../../../../test/ideas/service';
import { faultsOf, textOf } from '../../../../test/pages/inspect';
import { BUILT_IN_TAGS } from '../../content/frameworks';
import { shiftDay, WEEKDAYS } from '../../domain/dates';
import { clear } from '../../domain/privacy/gate';
import { THEME_IDS } from '../../domain/records/creation';
import { selectChildren, selectProfile } from '../../store/people';
import { packOf } from '../../store/planningPack';

const CHILDREN = [ISLA, MIA].map((one) => ({ ...one, consents: { display: { given: true, on: TODAY } } }));

function pagesOf(state, job, kind = job.audiences[0]) {
  const known = { children: selectChildren(state), photoOf: () => undefined };
  return job.layOut(
    job.records.map((filed) => clear(filed, { kind }, known)),
    {
      serviceName: 'Banksia Street',
      educatorName: 'Sarah Whitlock',
      profile: selectProfile(state),
      tagOf: (id) => BUILT_IN_TAGS.find((tag) => tag.id === id),
    },
  );
}

const seen = observed('mia', NEXT_MONDAY, 'Mia built a tall tower.', { tagIds: ['eylf-4.1'] });
const towers = planned('Towers', NEXT_MONDAY, {
  childIds: ['mia'],
  reasons: [{ kind: 'observation', sourceId: seen.record.id, childId: 'mia' }],
  rationale: 'She gives up quickly.',
  tagIds: ['eylf-4.2'],
  status: 'evaluated',
  followUp: 'There were tears.',
});
const tea = planned('Tea party', '2027-03-16', {
  kind: 'need',
  experienceId: 'garden-tea-party',
  childIds: ['isla'],
  reasons: [{ kind: 'goal', sourceId: 'Learning to pour', childId: 'isla' }],
  resources: 'Small jugs\nEgg cups',
});
const week = {
  collection: 'weeks',
  record: {
    id: NEXT_MONDAY,
    focus: 'Up and up',
    reflection: 'I rushed lunch.',
    suggestions: [{ id: 'roti', childId: 'mia', text: 'Cook roti' }],
  },
};
const state = stateOf(CHILDREN, seen, towers, tea, week);
const PRIVATE = /pour|egg|gives up|tears|rushed|roti|Green|Murray/i;

describe('the wall program', () => {
  it('shows the week and whose play it follows, and no goal, health detail or note', () => {
    const text = textOf(pagesOf(state, weekJob(state, NEXT_MONDAY)));
    expect(text).toMatch(/Up and up.*Towers From Mia’s play.*Tea party.*Learning/);
    expect(text).not.toMatch(PRIVATE);
    expect(text).not.toContain('Isla');
  });

  it('is one tidy landscape page, whatever the week holds', () => {
    const words = (maxCount) => fc.lorem({ maxCount }).map((text) => text.slice(0, 80));
    const anyPlan = fc.record({ title: words(12), day: fc.nat(6), slot: fc.nat(8) });
    fc.assert(
      fc.property(
        fc.array(anyPlan, { maxLength: 70, size: 'max' }),
        fc.array(words(3), { minLength: 1, maxLength: 8 }),
        fc.subarray([...WEEKDAYS], { minLength: 1 }),
        fc.constantFrom(...THEME_IDS),
        (plans, slotNames, workingDays, wallThemeId) => {
          const slots = slotNames.map((name, place) => ({ id: `slot${place}`, name }));
          const full = stateOf(
            CHILDREN,
            profile({ slots, workingDays, wallThemeId }),
            ...plans.map(({ title, day, slot }) =>
              planned(title, shiftDay(NEXT_MONDAY, day), {
                slotId: `slot${slot}`,
                tagIds: ['eylf-1.1', 'eylf-4.2'],
              }),
            ),
          );
          const pages = pagesOf(full, weekJob(full, NEXT_MONDAY));
          expect(pages).toMatchObject([{ width: 842, height: 595 }]);
          expect(textOf(pages)).toMatch(/(day|Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ Mar/);
          expect(faultsOf(pages)).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 25, endOnFailure: true },
    );
  });
});

it('puts resources, reasons, allergy cautions and hazards on the working copy, which is hers alone', () => {
  const job = workingCopyJob(state, NEXT_MONDAY);
  const pages = pagesOf(state, job);
  expect(job.audiences).toEqual(['educator']);
  expect(textOf(pages)).toMatch(/Isla must avoid egg.*Small jugs.*Isla is learning to pour.*Take care/);
  expect(faultsOf(pages)).toEqual([]);
});

it('gives a plan’s reasons and cautions on her own copy only', () => {
  const job = planJob(state, tea.record);
  expect(textOf(pagesOf(state, job, 'educator'))).toMatch(/must avoid egg.*learning to pour/);
  expect(textOf(pagesOf(state, job, 'wall'))).not.toMatch(/avoid|pour|Isla/);
});

describe('the coordinator pack', () => {
  const pack = (reflectionIds) =>
    pagesOf(state, packJob(packOf(state, NEXT_MONDAY, '2027-03-21', reflectionIds)));

  it('sets out cycles, family input and programs under the three elements', () => {
    expect(textOf(pack([]))).toMatch(
      /1\.3\.1.*Mia built a tall tower.*Towers.*There were tears.*1\.3\.2.*1\.3\.3.*Cook roti.*Tea party/,
    );
    expect(faultsOf(pack([]))).toEqual([]);
  });

  it('shows an observation that has not led to a plan, and none twice', () => {
    const busier = stateOf(CHILDREN, seen, towers, observed('isla', NEXT_MONDAY, 'Isla found a snail.'));
    const words = textOf(pagesOf(busier, packJob(packOf(busier, NEXT_MONDAY, '2027-03-21', []))));
    expect(words.match(/Also noticed|found a snail|tall tower/g)).toEqual([
      'Also noticed',
      'found a snail',
      'tall tower',
    ]);
  });

  it('gives no page to an element with nothing in it', () => {
    expect(pack([])).toHaveLength(pack([NEXT_MONDAY]).length - 1);
  });

  it('holds only the reflections that she picks', () => {
    expect(textOf(pack([]))).not.toContain('I rushed lunch.');
    expect(textOf(pack([NEXT_MONDAY]))).toContain('I rushed lunch.');
  });
});
