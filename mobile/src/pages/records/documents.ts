import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { formatAge } from '../../domain/children';
import { formatDay, formatPeriod, type Day } from '../../domain/dates';
import { only, type Cleared } from '../../domain/privacy/cleared';
import { tagText } from '../../domain/tags';
import { excerpt } from '../../domain/text';
import type { DocumentPart, PlainDocument } from '../document/layOutDocument';
import type { PageContext } from '../job';

export function tagsPart(heading: string, tagIds: string[], { tagOf }: PageContext): DocumentPart {
  return { kind: 'tags', heading, tags: compact(tagIds.map(tagOf)).map(tagText) };
}

function photosPart(observations: Cleared<'observations'>[]): DocumentPart {
  const all = observations.flatMap(({ record, photos }) => record.photoIds.map((id) => photos[id]));
  return { kind: 'photos', photos: compact(all).map((photo) => ({ photo })) };
}

function ageOn(day: Day, { children: [child] }: Cleared): string {
  return child?.dob ? formatAge(child.dob, day) : '';
}

export function observationDocument(cleared: Cleared<'observations'>, context: PageContext): PlainDocument {
  const { record, children } = cleared;
  return {
    label: record.status === 'draft' ? 'Observation · Draft' : 'Observation',
    title: children[0]?.name ?? 'Observation',
    subtitle: formatDay(record.date, 'full'),
    parts: [
      {
        kind: 'facts',
        facts: [
          { label: 'Age', value: ageOn(record.date, cleared) },
          { label: 'Setting', value: record.setting },
          { label: 'Observed by', value: context.educatorName },
        ],
      },
      { kind: 'paragraph', heading: 'What happened', text: record.narrative },
      photosPart([cleared]),
      tagsPart('Learning outcomes', record.tagIds, context),
    ],
  };
}

export function evaluationDocument(
  cleared: Cleared<'evaluations'>,
  context: PageContext,
  related: Cleared[],
): PlainDocument {
  const { record, children } = cleared;
  const observations = sortBy(only(related, 'observations'), 'record.date');
  return {
    label: 'Evaluation of learning',
    title: children[0]?.name ?? 'Evaluation',
    subtitle: compact([
      formatPeriod(record.periodStart, record.periodEnd),
      ageOn(record.periodEnd, cleared),
    ]).join(' · '),
    parts: [
      { kind: 'paragraph', heading: 'Analysis of learning', text: record.analysis },
      photosPart(observations),
      tagsPart('Outcomes reached', record.tagIds, context),
      { kind: 'paragraph', heading: 'Next steps', text: record.nextSteps },
      {
        kind: 'table',
        heading: 'Observations it draws on',
        columns: [{ title: 'Date' }, { title: 'What happened', share: 4.5 }],
        rows: observations.map(({ record: { date, narrative } }) => [
          formatDay(date),
          excerpt(narrative, 280),
        ]),
      },
    ],
  };
}

export function reflectionDocument({ record }: Cleared<'reflections'>, context: PageContext): PlainDocument {
  return {
    label: 'Reflection',
    title: record.title || 'Reflecting on my practice',
    subtitle: formatDay(record.date, 'full'),
    parts: [{ kind: 'paragraph', text: record.text }, tagsPart('Links', record.tagIds, context)],
  };
}
