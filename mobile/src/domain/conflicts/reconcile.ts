import { FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import isEqual from 'lodash/isEqual';

import type { Content } from '../collections';
import { ancestorsFor, contentOf, follows, isLive, revise, type Entry, type Stored } from '../stored';
import { blendNewProfiles, blendPhotos, safeguarded } from './blend';

/**
 * The writer of a version that neither device made. Such versions are only ever made from the server's, so
 * they follow one another as one device's do.
 */
export const BOTH_DEVICES = 'both';

/** What the record becomes, and the losing version if it holds anything more. */
type Outcome = { kept: Entry; copy?: Entry };

/** Two versions of one record, with the name of their collection, which narrows their type. */
type Pair = {
  [C in CollectionName]: [collection: C, first: Content<C>, second: Content<C>];
}[CollectionName];

function isLater(entry: Entry, other: Entry): boolean {
  if (entry.updatedAt === other.updatedAt) return entry.deviceId > other.deviceId;
  return entry.updatedAt > other.updatedAt;
}

/** Every device would give it the same id, which starts as its original's does. */
function copyOf(loser: Stored): Stored {
  const id = `${loser.id}~${loser.updatedAt.toString(36)}${loser.deviceId.slice(-8)}`;
  return { ...loser, id, conflictOf: loser.conflictOf ?? loser.id };
}

/** The content that stands, and whether it holds all that the earlier version did. */
function blend(...[collection, later, earlier]: Pair): { content: Content; whole: boolean } {
  if (collection === 'photos') return { content: blendPhotos(later, earlier), whole: true };
  if (collection === 'profile') {
    const content = blendNewProfiles(later, earlier);
    return { content, whole: isEqual(content, blendNewProfiles(earlier, later)) };
  }
  const content = collection === 'children' ? safeguarded(later, earlier) : later;
  return { content, whole: isEqual(content, earlier) };
}

function jointVersion(later: Entry, content: Content | null, earlier: Entry): Entry {
  const after = Math.max(0, ...Object.values(earlier.ancestors ?? {}));
  return revise(later.id, later, content, { deviceId: BOTH_DEVICES, now: after + 1 });
}

function settle(collection: CollectionName, mine: Entry, theirs: Entry): Outcome {
  if (follows(mine, theirs)) return { kept: mine };
  if (theirs.format > FORMAT_VERSION) return { kept: theirs, copy: isLive(mine) ? copyOf(mine) : undefined };

  const [later, earlier] = isLater(mine, theirs) ? [mine, theirs] : [theirs, mine];
  if (!isLive(later) || !isLive(earlier)) {
    // A deleted child's records and a deleted photo's files are gone, so no edit can bring either back.
    if (collection === 'children' || collection === 'photos') {
      return { kept: isLive(later) ? jointVersion(later, null, earlier) : later };
    }
    return { kept: later, copy: isLive(earlier) ? copyOf(earlier) : undefined };
  }

  const pair = [collection, contentOf(later), contentOf(earlier)] as Pair;
  if (isEqual(pair[1], pair[2])) return { kept: theirs };
  // Once a profile is shared, a default value in it may be her choice.
  const shared = collection === 'profile' && later.createdAt === earlier.createdAt;
  const { content, whole } = shared ? { content: pair[1], whole: false } : blend(...pair);
  return {
    kept: isEqual(content, pair[1]) ? later : jointVersion(later, content, earlier),
    copy: whole ? undefined : copyOf(earlier),
  };
}

/**
 * Brings this device's version of a record together with the server's. What is kept follows both, so sending
 * either again, after a lost acknowledgement, changes nothing.
 */
export function reconcile(collection: CollectionName, mine: Entry, theirs: Entry | undefined): Outcome {
  if (!theirs) return { kept: mine };
  if (follows(theirs, mine)) return { kept: theirs };
  const { kept, copy } = settle(collection, mine, theirs);
  return { kept: { ...kept, ancestors: ancestorsFor(kept.deviceId, [mine, theirs]) }, copy };
}
