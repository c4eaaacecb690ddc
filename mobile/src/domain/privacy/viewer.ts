import uniq from 'lodash/uniq';

import type { Child } from '../records/child';
import type { Photo } from '../records/photo';
import { joinWords } from '../text';
import type { Audience, Known, Question } from './cleared';
import { withoutHealth } from './health';
import { withNamesCleared, type Named } from './names';

type Passage = {
  /** The one child whom it is about, in a record about several. */
  childId?: string;
  /** Why no other family's child is named in it, even with consent. */
  namelessBecause?: string;
};

/** One audience looking at one record. It keeps account of whatever it is refused. */
export type Viewer = {
  audience: Audience;
  /** Whether it may know everything about the child. */
  owns: (childId: string | undefined) => boolean;
  /** Whether it may see the child's first name and face. */
  sees: (childId: string) => boolean;
  seesPhoto: (photoId: string) => boolean;
  read: (text: string, passage?: Passage) => string;
  /** The items that pass, noting why if any do not. */
  keep: <T>(items: T[], passes: (item: T) => boolean, why: string) => T[];
  /** The text if it is allowed, and otherwise nothing. */
  readIf: (allowed: boolean, text: string, why: string) => string;
  leftOut: string[];
  questions: Question[];
};

const PLACES = { display: 'other families and displays', social: 'social media' };

export function viewerFor(audience: Audience, known: Known, linkedIds: string[]): Viewer {
  const leftOut: string[] = [];
  const questions: Question[] = [];
  const consent = audience.kind === 'social' ? 'social' : 'display';
  const childOf = (childId: string): Child | undefined => known.children.find(({ id }) => id === childId);

  const owns: Viewer['owns'] = (childId = '') =>
    audience.kind === 'educator' || (audience.kind === 'family' && audience.childIds.includes(childId));
  const maySee = (childId: string): boolean =>
    owns(childId) || childOf(childId)?.consents[consent]?.given === true;

  function sees(childId: string): boolean {
    const child = childOf(childId);
    if (maySee(childId) || !child) return maySee(childId);
    const refused = child.consents[consent] !== undefined;
    if (!refused) questions.push({ kind: 'consent', childId, consent });
    const why = refused ? 'has said no to' : 'has not been asked about';
    leftOut.push(`${child.firstName}’s name and photos: the family ${why} ${PLACES[consent]}.`);
    return false;
  }

  function mayShow(photo: Photo): boolean {
    if (photo.childIds === null) {
      questions.push({ kind: 'photo', photoId: photo.id });
      leftOut.push('Any photo where you have not said who is in it.');
      return false;
    }
    const hidden = photo.childIds.filter((childId) => !sees(childId));
    const names = hidden.map((childId) => childOf(childId)?.firstName ?? 'a child who has left');
    if (hidden.length > 0) leftOut.push(`Any photo with ${joinWords(names)} in it.`);
    return hidden.length === 0;
  }

  function seesPhoto(photoId: string): boolean {
    const photo = known.photoOf(photoId);
    if (!photo) leftOut.push('A photo that is not on this device.');
    return photo !== undefined && (audience.kind === 'educator' || mayShow(photo));
  }

  function removes(kind: 'name' | 'health', word: string, passage: string): boolean {
    const decision = known.decisions?.[passage];
    if (!decision) questions.push({ kind, word, passage });
    return decision !== 'keep';
  }

  function likeliest(namesakes: Named[]): Named[] {
    const linked = namesakes.filter(({ id }) => linkedIds.includes(id));
    const enrolled = namesakes.filter(({ id }) => childOf(id)?.active);
    return [linked, enrolled].find((some) => some.length > 0) ?? namesakes;
  }

  function namedIn(sentence: string): Named[] {
    const named = new Set<Named>();
    withNamesCleared(sentence, {
      children: known.children,
      likeliest,
      showsFirstName: () => false,
      showsSurname: () => true,
      isName: () => true,
      onHidden: (child) => named.add(child),
    });
    return [...named];
  }

  function isPrivate(sentence: string, children: Named[]): boolean {
    const others = children.filter(({ id }) => !owns(id)).map(({ firstName }) => firstName);
    const names = joinWords(uniq(others), 'or');
    if (!names || !removes('health', names, sentence)) return false;
    leftOut.push(`A sentence about ${names}’s health or care.`);
    return true;
  }

  const read: Viewer['read'] = (text, { childId, namelessBecause } = {}) => {
    const about = (childId ? [childId] : linkedIds).flatMap((id) => childOf(id) ?? []);
    return withNamesCleared(withoutHealth(text, { about, namedIn, isPrivate }).trim(), {
      children: known.children,
      likeliest,
      showsFirstName: ({ id }) => (namelessBecause ? owns(id) : maySee(id)),
      onHidden: ({ id }) => (namelessBecause ? leftOut.push(namelessBecause) : sees(id)),
      showsSurname: ({ id }) => owns(id),
      isName: (word, passage) => removes('name', word, passage),
      onSurnameRemoved: () =>
        leftOut.push(
          audience.kind === 'family' ? 'Other families’ surnames.' : 'Surnames: first names only.',
        ),
    });
  };

  const keep: Viewer['keep'] = (items, passes, why) => {
    const kept = items.filter(passes);
    if (kept.length < items.length) leftOut.push(why);
    return kept;
  };

  const readIf: Viewer['readIf'] = (allowed, text, why) => {
    if (text && !allowed) leftOut.push(why);
    return allowed ? read(text) : '';
  };

  return { audience, owns, sees, seesPhoto, read, keep, readIf, leftOut, questions };
}

/** A viewer who is refused everything, for emptying a record. */
export function blindfolded(viewer: Viewer): Viewer {
  const never = (): boolean => false;
  const nothing = (): string => '';
  return {
    ...viewer,
    owns: never,
    sees: never,
    seesPhoto: never,
    read: nothing,
    readIf: nothing,
    keep: () => [],
  };
}
