import compact from 'lodash/compact';

import { cautionsFlow, stepsFlow, tickList } from './planParts';
import { formatDay } from '../../domain/dates';
import type { Caution } from '../../domain/ideas/cautions';
import { slotOf } from '../../domain/planning/calendar';
import { resourcesOf } from '../../domain/planning/resources';
import type { Cleared } from '../../domain/privacy/cleared';
import type { Experience } from '../../domain/records/experience';
import { KIND_NAMES, STATUS_NAMES } from '../../domain/records/plan';
import { joinWords } from '../../domain/text';
import type { PlainDocument } from '../document/layOutDocument';
import { DOCUMENT_TEXT } from '../document/style';
import type { PageContext } from '../job';
import { tagsPart } from '../records/documents';

/** These have not been through the privacy gate, so they are printed only on her own copy. */
type WorkingNotes = { reasons: string[]; cautions: Caution[]; experience?: Experience };

export function planDocument(
  { record: plan, children, audience }: Cleared<'plans'>,
  context: PageContext,
  notes: WorkingNotes,
): PlainDocument {
  const own = audience.kind === 'educator' ? notes : undefined;
  const named = (ids: string[]): string =>
    joinWords(children.filter(({ id }) => ids.includes(id)).map(({ firstName }) => firstName));
  return {
    label: plan.spontaneous ? 'Spontaneous play' : 'Plan',
    title: plan.title,
    subtitle: compact([
      plan.plannedDate && formatDay(plan.plannedDate, 'full'),
      plan.slotId && slotOf(plan.slotId, context.profile.slots).name,
    ]).join(' · '),
    parts: [
      {
        kind: 'facts',
        facts: [
          { label: 'For', value: named(plan.childIds) },
          { label: 'Type', value: own ? KIND_NAMES[plan.kind] : '' },
          { label: 'Status', value: STATUS_NAMES[plan.status] },
          { label: 'Joined in', value: named(plan.participants.map(({ childId }) => childId)) },
        ],
      },
      { kind: 'flow', flow: cautionsFlow(own?.cautions ?? []) },
      { kind: 'paragraph', heading: 'Why', text: [own?.reasons.join(' '), plan.rationale].join('\n') },
      tagsPart('', plan.tagIds, context),
      { kind: 'flow', heading: 'Experiences', flow: stepsFlow(plan, own?.experience, DOCUMENT_TEXT.cell) },
      { kind: 'flow', heading: 'Resources', flow: tickList(resourcesOf(plan), DOCUMENT_TEXT.cell) },
      {
        kind: 'list',
        heading: 'You might ask',
        items: (plan.status === 'planned' && own?.experience?.questions) || [],
      },
      { kind: 'paragraph', heading: 'How it went', text: plan.followUp },
      {
        kind: 'table',
        columns: [{ title: 'Child' }, { title: 'What I noticed', share: 4 }],
        rows: plan.participants
          .filter(({ note }) => note)
          .map(({ childId, note }) => [named([childId]), note]),
      },
    ],
  };
}
