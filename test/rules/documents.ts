import { FORMAT_VERSION, type CollectionName } from '@fairywren/common';
import { serverTimestamp } from 'firebase/firestore';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import times from 'lodash/times';

import { fieldsOf, type Shape } from '../../firebase/shapes';
import { PROFILE_ID } from '../../mobile/src/domain/records/profile';
import type { Stamp } from '../../mobile/src/domain/stored';

/** The profile can have no other id, and any other record can have this one. */
export const ID = PROFILE_ID;

function stamp() {
  const at = Date.now();
  const fields: Stamp = {
    id: ID,
    format: FORMAT_VERSION,
    createdAt: at,
    updatedAt: at,
    deviceId: 'phone',
    revision: 1,
  };
  return { ...fields, serverAt: serverTimestamp() };
}

function least(shape: Shape): unknown {
  if (shape.anyOf) return least(shape.anyOf.at(-1) as Shape);
  if (shape.enum) return shape.enum[0];
  if (shape.format === 'date') return '2024-03-20';
  if (shape.type === 'array') return times(shape.minItems ?? 0, () => least(shape.items as Shape));
  if (shape.type === 'object') return mapValues(pick(shape.properties, shape.required ?? []), least);
  if (shape.type === 'string') return 'a'.repeat(shape.minLength ?? 0);
  return { integer: 1, number: 0.5, boolean: false, null: null }[shape.type as string];
}

function most(shape: Shape, letter: string): unknown {
  if (shape.anyOf) return most(shape.anyOf[0] as Shape, letter);
  if (shape.enum) return shape.enum.at(-1);
  if (shape.maxItems) return times(shape.maxItems, () => least(shape.items as Shape));
  return shape.maxLength ? letter.repeat(shape.maxLength) : least(shape);
}

/** A record with only what its schema requires. */
export function barest(collection: CollectionName) {
  const fields = fieldsOf(collection).filter(({ required }) => required);
  return { ...Object.fromEntries(fields.map(({ name, shape }) => [name, least(shape)])), ...stamp() };
}

/** A record with every field at its schema's limit. */
export function fullest(collection: CollectionName, letter = 'a') {
  const fields = fieldsOf(collection);
  return { ...Object.fromEntries(fields.map(({ name, shape }) => [name, most(shape, letter)])), ...stamp() };
}

export function tombstone() {
  return { ...stamp(), deletedAt: Date.now() };
}
