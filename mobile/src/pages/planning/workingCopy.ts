import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { dayName, formatDay, type Day } from '../../domain/dates';
import type { Board, BoardDay, Placed } from '../../domain/planning/board';
import { namesOf } from '../../domain/planning/calendar';
import { resourcesList } from '../../domain/planning/resources';
import type { Plan } from '../../domain/records/plan';
import { tagCode } from '../../domain/tags';
import type { DocumentPart, PlainDocument } from '../document/layOutDocument';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from '../document/style';
import { card, headed, together } from '../flow/boxes';
import type { Flow } from '../flow/flow';
import { column, row } from '../flow/stacks';
import { paragraph } from '../flow/text';
import type { PageContext } from '../job';
import { cautionsFlow, COMPACT, programFlow, stepsFlow, tickList } from './planParts';

const { label, small, strong } = DOCUMENT_TEXT;

type Week = { board: Board; focus: string; reasonsOf: (plan: Plan) => string[] };

function inTwoColumns(items: string[]): Flow {
  const half = Math.ceil(items.length / 2);
  return row([tickList(items.slice(0, half), COMPACT), tickList(items.slice(half), COMPACT)], 16);
}

/** What to gather, under the day it is first needed, with any allergen caution beside the things it is about. */
function resourcesFlow({ days }: Board): Flow {
  const list = resourcesList(days.flatMap(({ placed }) => placed.map(({ plan }) => plan)));
  const byFirstDay = groupBy(list, (need) => need.days[0]);
  const short = (day: Day): string => dayName(day).slice(0, 3);
  return column(
    days.map(({ day, placed }) => {
      const items = (byFirstDay[day] ?? []).map(({ item, days: [, ...later] }) =>
        later.length > 0 ? `${item} (also ${later.map(short).join(', ')})` : item,
      );
      const allergens = placed.flatMap(({ plan, cautions }) =>
        cautions
          .filter(({ kind }) => kind === 'allergen')
          .map((caution) => ({ ...caution, text: `${plan.title}: ${caution.text}` })),
      );
      return headed(
        paragraph(`For ${dayName(day)}`.toUpperCase(), label),
        together(column([cautionsFlow(allergens), inTwoColumns(items)], 5)),
        4,
      );
    }),
    11,
  );
}

function planCard(
  { plan, experience, slot, children, cautions }: Placed,
  { reasonsOf }: Week,
  { tagOf }: PageContext,
): Flow {
  const about = column(
    [
      paragraph(slot.name.toUpperCase(), { ...label, size: 8.5 }),
      paragraph(plan.title, { ...strong, size: 12, spacing: 1.2 }),
      paragraph(namesOf(children, { children }), COMPACT),
      paragraph(reasonsOf(plan).join(' ') || plan.rationale, { ...small, spacing: 1.3 }),
      paragraph(compact(plan.tagIds.map(tagOf)).map(tagCode).join(', '), { ...label, size: 8.5 }),
    ],
    3,
  );
  const doing = column(
    [
      cautionsFlow(cautions),
      stepsFlow(plan, experience, COMPACT),
      headed(paragraph('How it went', label), paragraph(plan.followUp, COMPACT), 1),
    ],
    5,
  );
  return together(
    card(
      row([about, { flow: doing, share: 3 }], 14),
      [9, 11],
      { stroke: DOCUMENT_COLOURS.line, strokeWidth: 0.8 },
      9,
    ),
  );
}

function dayPart({ day, present, placed }: BoardDay, week: Week, context: PageContext): DocumentPart {
  const here = present.length > 0 ? `Here: ${namesOf(present, { children: present })}` : '';
  return {
    kind: 'flow',
    heading: `${dayName(day)} ${formatDay(day, 'short')}`,
    flow: headed(
      paragraph(here, small),
      column(
        placed.map((each) => planCard(each, week, context)),
        6,
      ),
      5,
    ),
  };
}

/** The week for her own use. It names allergies and goals, so it is for nobody else. */
export function workingCopy(week: Week, context: PageContext): PlainDocument {
  const { board, focus } = week;
  const plans = board.days.flatMap(({ placed }) =>
    placed.map(({ plan, children }) => ({ record: plan, children })),
  );
  return {
    label: 'Working copy · Not for display',
    title: `Week of ${formatDay(board.monday, 'long')}`,
    subtitle: focus,
    parts: [
      { kind: 'flow', flow: programFlow(board.monday, plans, context) },
      { kind: 'flow', heading: 'Resources to gather', flow: resourcesFlow(board) },
      ...board.days.map((day) => dayPart(day, week, context)),
    ],
  };
}
