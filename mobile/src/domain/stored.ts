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
  /** On a conflict copy, the id of the record that it lost to. */
  conflictOf?: string;
};

/** The bookkeeping that stays on the device. */
export type SyncMarks = {
  syncState: 'local' | 'synced';
  /** The server's version that this device last saw. */
  seen?: string;
  /** Failed uploads of this version. */
  attempts?: number;
  /** It is not uploaded before this time: an Undo is open, or a retry is waiting. */
  notBefore?: number;
};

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

type Writer = { deviceId: string; now: number };

/** The next version of a record: the given content, or a tombstone when there is none. */
export function revise(
  id: string,
  previous: Entry | undefined,
  content: Content | null,
  writer: Writer,
): Entry {
  // An edit is later than what it replaces, whatever the clock says.
  const updatedAt = Math.max(writer.now, (previous?.updatedAt ?? 0) + 1);
  const bookkeeping: Stamp & SyncMarks = {
    id,
    format: FORMAT_VERSION,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
    deviceId: writer.deviceId,
    revision: (previous?.revision ?? 0) + 1,
    conflictOf: previous?.conflictOf,
    syncState: 'local',
    seen: previous?.seen,
  };
  return content
    ? { ...content, ...bookkeeping }
    : { ...bookkeeping, deletedAt: updatedAt, notBefore: writer.now + UNDO_MS };
}

const BOOKKEEPING = [
  'format',
  'createdAt',
  'updatedAt',
  'deviceId',
  'revision',
  'conflictOf',
  'syncState',
  'seen',
  'attempts',
  'notBefore',
] satisfies (keyof (Stamp & SyncMarks))[];

export function contentOf<C extends CollectionName>(record: Stored<C>): Content<C> {
  return omit(record, BOOKKEEPING) as unknown as Content<C>;
}
