import isEqual from 'lodash/isEqual';

import type { Change, Filed } from './collections';
import { withoutName, type Named } from './privacy/names';
import type { Creation } from './records/creation';
import { LIMITS } from './records/fields';
import type { Plan } from './records/plan';
import { summarise } from './summary';

type Removal = {
  /** Whether an id, of a child or of any record, is among those being deleted. */
  goes: (id: string | undefined) => boolean;
  unnamed: (text: string) => string;
};

function planWithout(plan: Plan, { goes, unnamed }: Removal): Plan {
  return {
    ...plan,
    ...(goes(plan.evaluationId) && { evaluationId: undefined }),
    ...(goes(plan.extendsPlanId) && { extendsPlanId: undefined }),
    childIds: plan.childIds.filter((id) => !goes(id)),
    reasons: plan.reasons.filter((reason) => !goes(reason.childId) && !goes(reason.sourceId)),
    participants: plan.participants
      .filter(({ childId }) => !goes(childId))
      .map((part) => ({ ...part, note: unnamed(part.note) })),
    title: unnamed(plan.title),
    rationale: unnamed(plan.rationale),
    experiences: plan.experiences.map(unnamed),
    resources: unnamed(plan.resources),
    followUp: unnamed(plan.followUp),
  };
}

function creationWithout(creation: Creation, { goes, unnamed }: Removal): Creation {
  return {
    ...creation,
    childIds: creation.childIds.filter((id) => !goes(id)),
    sources: creation.sources.filter(({ id }) => !goes(id)),
    title: unnamed(creation.title),
    recipients: creation.recipients
      .filter(({ childId }) => !goes(childId))
      .map((recipient) => ({
        ...recipient,
        ...(goes(recipient.photoId) && { photoId: undefined }),
        awardLine: unnamed(recipient.awardLine),
      })),
    blocks: creation.blocks
      .filter(({ childId }) => !goes(childId))
      .map((block) => ({
        ...block,
        text: unnamed(block.text),
        photos: block.photos
          .filter(({ photoId }) => !goes(photoId))
          .map((photo) => ({ ...photo, caption: unnamed(photo.caption) })),
      })),
  };
}

/** A record that stays, less the child and the photos that go. */
function without(filed: Filed, removal: Removal): Filed {
  const { collection, record } = filed;
  const lessPhotos = <T extends { photoIds: string[] }>(holder: T): T => ({
    ...holder,
    photoIds: holder.photoIds.filter((id) => !removal.goes(id)),
  });
  switch (collection) {
    case 'plans':
      return { collection, record: planWithout(record, removal) };
    case 'creations':
      return { collection, record: creationWithout(record, removal) };
    case 'observations':
      return { collection, record: lessPhotos(record) };
    case 'dailyRecords':
      return { collection, record: { ...record, entries: record.entries.map(lessPhotos) } };
    case 'weeks':
      return {
        collection,
        record: {
          ...record,
          suggestions: record.suggestions.filter(({ childId }) => !removal.goes(childId)),
        },
      };
    case 'children':
      return removal.goes(record.photoId) ? { collection, record: { ...record, photoId: undefined } } : filed;
    default:
      return filed;
  }
}

/** Whether the record is the child's alone, or is a photo that the child is in. */
function goesWith(childId: string, filed: Filed): boolean {
  if ('conflictOf' in filed.record && filed.record.conflictOf === childId) return true;
  const { childIds } = summarise(filed);
  return childIds.includes(childId) && (childIds.length === 1 || filed.collection === 'photos');
}

/** The changes that take a child out of the given records. What is shared with other children stays for them. */
export function removeChild(child: Named, others: readonly Named[], records: readonly Filed[]): Change[] {
  const doomed = new Set(records.filter((filed) => goesWith(child.id, filed)));
  const goneIds = new Set<string | undefined>([child.id, ...[...doomed].map(({ record }) => record.id)]);

  return records.flatMap((filed): Change[] => {
    if (doomed.has(filed)) return [{ collection: filed.collection, deleteId: filed.record.id }];
    const linked = summarise(filed).childIds.includes(child.id);
    const kept = without(filed, {
      goes: (id) => goneIds.has(id),
      unnamed: (text) => (linked ? unnamedWithin(text, child, others) : text),
    });
    return isEqual(kept, filed) ? [] : [kept];
  });
}

/** "A friend" is longer than some names, so a text that it would push past a limit gets a dash instead. */
function unnamedWithin(text: string, child: Named, others: readonly Named[]): string {
  const unnamed = withoutName(text, child, others);
  const overflows = Object.values(LIMITS).some(
    (limit) => limit > LIMITS.name && text.length <= limit && unnamed.length > limit,
  );
  return overflows ? unnamed.replace(/a friend/gi, '–') : unnamed;
}
