import type { CollectionName } from '@fairywren/common';

/** A record as the server holds it. Nothing about it has been checked. */
export type CloudDocument = { id: string } & Record<string, unknown>;

/** A place in a collection's changes: the server's time of a write, and the id written. */
export type Cursor = { seconds: number; nanoseconds: number; id: string };

export type Changes = {
  documents: CloudDocument[];
  /** Where it is now safe to carry on from, if that has moved. */
  cursor?: Cursor;
  /** Whether the server is in touch and has nothing more to send. */
  current: boolean;
};

export type Follower = { onChanges: (changes: Changes) => void; onFailure: () => void };

/** One of an educator's collections on the server. */
export type CloudCollection = {
  /** Reports each write after the cursor, at least once, until it is stopped or fails. */
  follow: (after: Cursor | undefined, follower: Follower) => () => void;
  /** Reads a document and makes the writes decided from it, all or nothing. `decide` may run again. */
  transact: <Decision extends { writes: CloudDocument[] }>(
    id: string,
    decide: (held: CloudDocument | undefined) => Decision,
  ) => Promise<Decision>;
};

export type Cloud = { collection: (uid: string, name: CollectionName) => CloudCollection };
