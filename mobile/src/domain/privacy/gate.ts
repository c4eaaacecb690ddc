import type { CollectionName } from '@fairywren/common';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { fullName } from '../children';
import { COLLECTIONS, type Filed } from '../collections';
import type { Child } from '../records/child';
import { summarise } from '../summary';
import { keyOf, type Audience, type Cleared, type Known, type ShownChild } from './cleared';
import { redact } from './redact';
import { blindfolded, viewerFor, type Viewer } from './viewer';

/** Whether taking the names out would still leave a piece about those children. */
function isPersonal({ collection, record }: Filed): boolean {
  if (collection === 'creations') return record.kind === 'story' || record.kind === 'certificate';
  return ['children', 'observations', 'evaluations', 'dailyRecords'].includes(collection);
}

/** Why the audience may have none of the record, if so. */
function whyWithheld(filed: Filed, childIds: string[], { audience, owns, sees }: Viewer): string | undefined {
  if (audience.kind === 'educator') return undefined;
  if (filed.collection === 'reflections') return 'Reflections are for you and your coordinator only.';
  if (!isPersonal(filed) || childIds.length === 0 || childIds.some(owns)) return undefined;
  const { noun } = COLLECTIONS[filed.collection];
  if (audience.kind === 'family') return `The whole ${noun}: it is about another family’s child.`;
  if (filed.collection === 'evaluations') return 'Evaluations are for the family and your coordinator only.';
  if (childIds.filter(sees).length > 0) return undefined;
  return `The whole ${noun}: it is about a child who may not be shown.`;
}

function show(child: Child, filed: Filed, viewer: Viewer): ShownChild {
  const { id, firstName, dob } = child;
  const template = filed.collection === 'creations' ? filed.record.templateId : undefined;
  const photoId = template && child.photoId && viewer.seesPhoto(child.photoId) ? child.photoId : undefined;
  const birthday = dob.slice(5);
  if (viewer.owns(id)) return { id, name: fullName(child), firstName, photoId, dob, birthday };

  const shown = { id, name: firstName, firstName, photoId };
  if (viewer.audience.kind === 'social') {
    if (template === 'display-birthdays') viewer.leftOut.push('Birthdays: they are never posted.');
    return shown;
  }
  // An artwork label prints the artist's age, never the date.
  if (template === 'display-artwork-labels') return { ...shown, dob };
  return template === 'display-birthdays' ? { ...shown, birthday } : shown;
}

/** The privacy gate: what an audience may see of a record, what was left out, and what she must be asked. */
export function clear<C extends CollectionName>(
  given: Filed<C>,
  audience: Audience,
  known: Known,
): Cleared<C> {
  const filed = given as Filed;
  const { childIds } = summarise(filed);
  const viewer = viewerFor(audience, known, childIds);
  const refusal = whyWithheld(filed, childIds, viewer);
  const record =
    audience.kind === 'educator' ? filed.record : redact(filed, refusal ? blindfolded(viewer) : viewer);

  const left = summarise({ collection: filed.collection, record } as Filed);
  const children = (refusal ? [] : left.childIds)
    .flatMap((childId) => known.children.find(({ id }) => id === childId) ?? [])
    .map((child) => show(child, filed, viewer));
  const photoIds = compact([...left.photoIds, ...children.map(({ photoId }) => photoId)]);

  return {
    collection: filed.collection,
    record,
    audience,
    withheld: refusal !== undefined,
    children,
    photos: keyBy(compact(photoIds.map((photoId) => known.photoOf(photoId))), 'id'),
    leftOut: uniq(compact([filed.collection !== 'children' && refusal, ...viewer.leftOut])),
    questions: uniqBy(viewer.questions, keyOf),
  } as Cleared<C>;
}
