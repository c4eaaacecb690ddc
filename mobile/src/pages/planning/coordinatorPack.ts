import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';

import { formatAge, fullName } from '../../domain/children';
import { formatDay, formatPeriod, type Day } from '../../domain/dates';
import type { Coverage } from '../../domain/ideas/coverage';
import type { Cycle, CycleStep } from '../../domain/ideas/cycles';
import type { Child, Focus } from '../../domain/records/child';
import type { Plan } from '../../domain/records/plan';
import type { Reflection } from '../../domain/records/reflection';
import { tagText } from '../../domain/tags';
import { countOf, excerpt } from '../../domain/text';
import type { DocumentPart, PlainDocument } from '../document/layOutDocument';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from '../document/style';
import { card, leading, middle, together } from '../flow/boxes';
import type { Flow } from '../flow/flow';
import { column, row } from '../flow/stacks';
import { paragraph } from '../flow/text';
import type { PageContext } from '../job';
import { WHITE } from '../page';
import { COMPACT, programFlow } from './planParts';

export type Pack = {
  start: Day;
  end: Day;
  /** `noticed` is every observation and evaluation in the period, oldest first. */
  learners: { child: Child; cycles: Cycle[]; coverage: Coverage[]; noticed: CycleStep[] }[];
  weeks: { monday: Day; focus: string; plans: Plan[] }[];
  suggestions: { monday: Day; text: string; childId?: string; ledTo: Plan[] }[];
  reflections: Pick<Reflection, 'id' | 'date' | 'title' | 'text'>[];
};

type Element = { code: string; holds: string; parts: DocumentPart[] };

const { heading, label, small, cell } = DOCUMENT_TEXT;

function stepFlow({ label: name, date, text, kind }: CycleStep): Flow {
  const dated = date && kind !== 'review' && kind !== 'interest' && kind !== 'goal';
  return column([
    paragraph(dated ? `${name} · ${formatDay(date, 'short')}` : name, { ...label, size: 8.5 }),
    paragraph(
      excerpt(text, 420),
      kind === 'plan' ? { ...COMPACT, font: DOCUMENT_TEXT.strong.font } : COMPACT,
    ),
  ]);
}

/** A row for each plan in a chain: what led to it, the plan, and what came of it. */
function cycleRows({ steps }: Cycle): Flow[][] {
  const rows: [CycleStep[], CycleStep[], CycleStep[]][] = [];
  let noticed: CycleStep[] = [];
  for (const step of steps) {
    if (step.kind === 'plan') rows.push([noticed, [step], []]);
    if (step.kind === 'review') rows.at(-1)?.[2].push(...noticed, step);
    noticed = step.kind === 'plan' || step.kind === 'review' ? [] : [...noticed, step];
  }
  rows.at(-1)?.[2].push(...noticed);
  return rows.map(([before, planned, after], index) => {
    const link =
      index > 0 ? 'Following on from the plan before' : before.length === 0 && 'Part of the day’s program';
    return [
      column([link && paragraph(link, small), ...before.map(stepFlow)], 5),
      column(planned.map(stepFlow)),
      after.length > 0 ? column(after.map(stepFlow), 5) : paragraph('Not evaluated yet', small),
    ];
  });
}

function note(text: string | false): DocumentPart {
  return { kind: 'flow', flow: paragraph(text || '', { ...cell, colour: DOCUMENT_COLOURS.muted }) };
}

const MOST_NOTICED = 4;

/** What she documented that no plan in the period follows. */
function alsoNoticed(steps: CycleStep[]): DocumentPart {
  return {
    kind: 'flow',
    heading:
      steps.length > MOST_NOTICED
        ? `Also noticed: the latest ${MOST_NOTICED} of ${steps.length}`
        : 'Also noticed',
    flow: column(
      steps.slice(-MOST_NOTICED).map((step) => together(stepFlow(step))),
      6,
    ),
  };
}

function learnerParts(
  { child, cycles, coverage, noticed }: Pack['learners'][number],
  { start, end }: Pack,
): DocumentPart[] {
  const during = (focuses: Focus[]): string =>
    focuses
      .filter(({ since, restingSince = end }) => since <= end && restingSince >= start)
      .map((focus) => focus.label)
      .join(', ');
  const loose = differenceBy(
    noticed,
    cycles.flatMap(({ steps }) => steps),
    'id',
  );
  return [
    { kind: 'heading', text: fullName(child) },
    {
      kind: 'facts',
      facts: [
        { label: 'Age', value: formatAge(child.dob, end) },
        { label: 'Interests', value: during(child.interests) },
        { label: 'Goals', value: during(child.goals) },
      ],
    },
    {
      kind: 'bars',
      heading: 'Outcomes documented',
      bars: coverage.map(({ tag, dates }) => ({
        label: tagText(tag),
        value: dates.length,
        note: countOf(dates.length, 'record'),
      })),
    },
    {
      kind: 'table',
      heading: `${child.firstName}’s planning cycles`,
      columns: [
        { title: 'What I noticed', share: 1.6 },
        { title: 'What I planned' },
        { title: 'How it went', share: 2.2 },
      ],
      rows: [...cycles].reverse().flatMap(cycleRows),
    },
    note(
      cycles.length === 0 &&
        `No plan in this period is linked to ${child.firstName}’s observations, interests or goals.`,
    ),
    ...(loose.length > 0 ? [alsoNoticed(loose)] : []),
  ];
}

function elementsOf(pack: Pack, context: PageContext): Element[] {
  const { learners, weeks, suggestions, reflections } = pack;
  const children = learners.map(({ child }) => child);
  return [
    {
      code: '1.3.1',
      holds: `Interests, goals, outcomes documented and planning cycles for ${countOf(learners.length, 'child', 'children')}.`,
      parts: learners.flatMap((learner, index): DocumentPart[] => [
        ...(index > 0 ? [{ kind: 'pageBreak' } as const] : []),
        ...learnerParts(learner, pack),
      ]),
    },
    {
      code: '1.3.2',
      holds:
        reflections.length > 0
          ? `${countOf(reflections.length, 'reflection')} on my practice and my weeks.`
          : 'No reflections are included in this pack.',
      parts: reflections.map(({ title, date, text }) => ({
        kind: 'flow',
        heading: title || 'Reflection',
        flow: column(
          [leading(paragraph(formatDay(date, 'full'), small)), paragraph(text, DOCUMENT_TEXT.body)],
          3,
        ),
      })),
    },
    {
      code: '1.3.3',
      holds: `${countOf(suggestions.length, 'suggestion')} from families, and ${countOf(weeks.length, 'weekly program')}.`,
      parts: [
        {
          kind: 'table',
          heading: 'Family input',
          columns: [
            { title: 'Week of', share: 0.5 },
            { title: 'Family', share: 0.6 },
            { title: 'They suggested', share: 2 },
            { title: 'It led to', share: 1.3 },
          ],
          rows: suggestions.map(({ monday, childId, text, ledTo }) => [
            formatDay(monday, 'short'),
            children.find(({ id }) => id === childId)?.firstName ?? '',
            text,
            ledTo
              .map(({ title, plannedDate }) =>
                compact([title, plannedDate && formatDay(plannedDate, 'short')]).join(', '),
              )
              .join('\n') || 'No plan yet',
          ]),
        },
        ...weeks.map(({ monday, focus, plans }): DocumentPart => ({
          kind: 'flow',
          heading: compact([`Week of ${formatDay(monday, 'long')}`, focus]).join(': '),
          flow: programFlow(
            monday,
            plans.map((record) => ({ record, children })),
            context,
          ),
        })),
      ],
    },
  ];
}

/** An element's number and official name: filled where its section starts, and pale in the list of contents. */
function banner({ code, holds }: Element, { tagOf }: PageContext, filled: boolean): Flow {
  const { accent, tint, ink } = DOCUMENT_COLOURS;
  const words = column(
    [
      paragraph(tagOf(`nqs-${code}`)?.label ?? '', { ...heading, size: 17, colour: filled ? WHITE : ink }),
      paragraph(holds, { ...cell, colour: filled ? WHITE : ink }),
    ],
    2,
  );
  const number = column([
    paragraph('ELEMENT', { ...label, size: 8.5, colour: filled ? WHITE : accent }),
    paragraph(code, { ...heading, size: 24, spacing: 1.05, colour: filled ? WHITE : accent }),
  ]);
  return together(
    card(
      row([{ flow: middle(number), width: 64 }, middle(words)], 10),
      [14, 18],
      { fill: filled ? accent : tint },
      12,
    ),
  );
}

/** Her evidence for Standard 1.3 of the National Quality Standard. It counts records, and never rates a child. */
export function coordinatorPack(pack: Pack, context: PageContext): PlainDocument {
  const elements = elementsOf(pack, context);
  const plans = pack.weeks
    .flatMap((week) => week.plans)
    .filter(({ plannedDate = '' }) => plannedDate >= pack.start && plannedDate <= pack.end);
  return {
    label: 'Coordinator pack',
    title: 'Assessment and planning',
    subtitle: formatPeriod(pack.start, pack.end),
    parts: [
      {
        kind: 'facts',
        facts: [
          { label: 'Service', value: context.serviceName },
          { label: 'Educator', value: context.educatorName },
          {
            label: 'Experiences',
            value: `${plans.length}, with ${plans.filter(({ status }) => status === 'evaluated').length} evaluated`,
          },
        ],
      },
      {
        kind: 'flow',
        heading: 'In this pack: National Quality Standard 1.3',
        flow: column(
          elements.map((element) => banner(element, context, false)),
          8,
        ),
      },
      { kind: 'tags', heading: 'Children', tags: pack.learners.map(({ child }) => fullName(child)) },
      note(
        'This pack holds children’s names, goals and notes. It is for the educator and her coordinator, and not for display.',
      ),
      ...elements.flatMap((element, index): DocumentPart[] => [
        // An element with nothing in it takes no page of its own.
        ...(elements[index - 1]?.parts.length === 0 ? [] : [{ kind: 'pageBreak' } as const]),
        { kind: 'flow', flow: banner(element, context, true) },
        ...element.parts,
      ]),
    ],
  };
}
