import { FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import omit from 'lodash/omit';

import type { Content } from './collections';

/** The bookkeeping that travels with a record. Times are milliseconds since the epoch. */
export type Stamp = {
  id: string;
  format: number;
  createdAt: number;
  updatedAt: number;
  /** The device that wrote this version. */
  deviceId: string;
  revision: number;
  /** For each other device, the `updatedAt` of its last version that this one takes account of. */
  ancestors?: Record<string, number>;
  /** On a conflict copy, the id of the record that it lost to. */
  conflictOf?: string;
};

export type Waiting = {
  /** Failed uploads of this version. */
  attempts?: number;
  /** It is not uploaded before this time: an Undo is open, or a retry is waiting. */
  notBefore?: number;
};

/** The bookkeeping that stays on the device. */
export type SyncMarks = Waiting & { syncState: 'local' | 'synced' };

export type Stored<C extends CollectionName = CollectionName> = Content<C> &
  Stamp &
  SyncMarks & { deletedAt?: undefined };

export type Tombstone = Stamp & SyncMarks & { deletedAt: number };

export type Entry<C extends CollectionName = CollectionName> = Stored<C> | Tombstone;

/** How long Undo is offered. */
export const UNDO_MS = 8000;

/** Whether the entry has content that this release understands. */
export function isLive<C extends CollectionName>(entry: Entry<C> | undefined): entry is Stored<C> {
  return entry !== undefined && entry.deletedAt === undefined && entry.format <= FORMAT_VERSION;
}

/** Whether one version is the other, or was made knowing of it. */
export function follows(version: Stamp, other: Stamp): boolean {
  const known = version.deviceId === other.deviceId ? version.updatedAt : version.ancestors?.[other.deviceId];
  return known !== undefined && known >= other.updatedAt;
}

/** The `ancestors` of a version by this device that follows all of the given ones. */
export function ancestorsFor(deviceId: string, versions: Stamp[]): Stamp['ancestors'] {
  const known = versions
    .flatMap((version) => Object.entries({ ...version.ancestors, [version.deviceId]: version.updatedAt }))
    .filter(([device]) => device !== deviceId)
    .sort(([, a], [, b]) => a - b);
  return known.length > 0 ? Object.fromEntries(known) : undefined;
}

type Writer = { deviceId: string; now: number };

/** The next version of a record: the given content, or a tombstone when there is none. */
export function revise(
  id: string,
  previous: Entry | undefined,
  content: Content | null,
  writer: Writer,
): Entry {
  // An edit is later than everything it replaces, whatever the clock says.
  const latest = Math.max(previous?.updatedAt ?? 0, ...Object.values(previous?.ancestors ?? {}));
  const updatedAt = Math.max(writer.now, latest + 1);
  const bookkeeping: Stamp & SyncMarks = {
    id,
    format: FORMAT_VERSION,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deviceId: writer.deviceId,
    revision: (previous?.revision ?? 0) + 1,
    ancestors: previous && ancestorsFor(writer.deviceId, [previous]),
    conflictOf: previous?.conflictOf,
    syncState: 'local',
  };
  return content
    ? { ...content, ...bookkeeping }
    : { ...bookkeeping, deletedAt: updatedAt, notBefore: writer.now + UNDO_MS };
}

export const SYNC_MARKS = ['syncState', 'attempts', 'notBefore'] satisfies (keyof SyncMarks)[];

const BOOKKEEPING = [
  'format',
  'createdAt',
  'updatedAt',
  'deviceId',
  'revision',
  'ancestors',
  'conflictOf',
  ...SYNC_MARKS,
] satisfies (keyof (Stamp & SyncMarks))[];

export function contentOf<C extends CollectionName>(record: Stored<C>): Content<C> {
  return omit(record, BOOKKEEPING) as unknown as Content<C>;
}
