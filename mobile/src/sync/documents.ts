import { FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import omit from 'lodash/omit';
import { z } from 'zod';

import { COLLECTIONS } from '../domain/collections';
import { id } from '../domain/records/fields';
import { SYNC_MARKS, type Entry } from '../domain/stored';
import type { CloudDocument } from '../services/cloud';

const stampSchema = z.object({
  id,
  format: z.int(),
  createdAt: z.int(),
  updatedAt: z.int(),
  deviceId: id,
  revision: z.int(),
  ancestors: z.record(id, z.int()).optional(),
  conflictOf: id.optional(),
  deletedAt: z.int().optional(),
});

export function toDocument(entry: Entry): CloudDocument {
  return omit(entry, SYNC_MARKS);
}

/** The entry that a document holds, or undefined when it fails its checks. A newer format is left as it is. */
export function fromDocument(collection: CollectionName, document: CloudDocument): Entry | undefined {
  const stamp = stampSchema.safeParse(document).data;
  if (!stamp) return undefined;
  const opaque = stamp.deletedAt !== undefined || stamp.format > FORMAT_VERSION;
  const content = opaque ? document : COLLECTIONS[collection].schema.safeParse(document).data;
  return content && ({ ...content, ...stamp, syncState: 'synced' } as Entry);
}
