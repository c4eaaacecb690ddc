import { COLLECTION_NAMES, type CollectionName } from '@fairywren/common';
import chunk from 'lodash/chunk';
import { z } from 'zod';

import { COLLECTIONS } from '../mobile/src/domain/collections';

export type Shape = z.core.JSONSchema.JSONSchema;
type Field = { name: string; shape: Shape; required: boolean };

export const RULES_PATH = 'firebase/firestore.rules';

const MARKER = "// `npm run rules` writes the rest of this file from the app's record schemas.";
/** For the few fields, none of them typed by her, whose schema sets no limit. */
const DEFAULT_LIMITS = { text: 2000, list: 100 };

/** A collection's fields, without the id and the other bookkeeping that every record has. */
export function fieldsOf(collection: CollectionName): Field[] {
  const { properties = {}, required = [] } = z.toJSONSchema(COLLECTIONS[collection].schema, { io: 'input' });
  return Object.entries(properties)
    .filter(([name]) => name !== 'id')
    .map(([name, shape]) => ({ name, shape: shape as Shape, required: required.includes(name) }));
}

function listOf(values: readonly unknown[]): string {
  const literals = values.map((value) => (typeof value === 'string' ? `'${value}'` : value));
  const lines = chunk(literals, 6).map((line) => line.join(', '));
  return `[${lines.join(',\n          ')}]`;
}

function check(value: string, shape: Shape): string {
  if (shape.anyOf) return `(${shape.anyOf.map((option) => check(value, option)).join(' || ')})`;
  if (shape.enum) return `${value} in ${listOf(shape.enum)}`;
  if (shape.format === 'date') return `isDay(${value})`;
  switch (shape.type) {
    case 'string':
      return `isText(${value}, ${shape.maxLength ?? DEFAULT_LIMITS.text})`;
    case 'array':
      return `isList(${value}, ${shape.maxItems ?? DEFAULT_LIMITS.list})`;
    case 'object': {
      const keys = (shape.propertyNames as Shape | undefined)?.enum ?? Object.keys(shape.properties ?? {});
      return keys.length > 0 ? `isMap(${value}, ${listOf(keys)})` : `${value} is map`;
    }
    case 'integer':
      return `${value} is int`;
    case 'number':
      return `${value} is number`;
    case 'boolean':
      return `${value} is bool`;
    case 'null':
      return `${value} == null`;
    default:
      throw new Error(`There is no rule for ${value}: ${JSON.stringify(shape)}`);
  }
}

function predicate(signature: string, operator: '&&' | '||', terms: string[]): string {
  return `    function ${signature} {\n      return ${terms.join(`\n        ${operator} `)};\n    }`;
}

function shapePredicate(collection: CollectionName): string {
  const fields = fieldsOf(collection);
  return predicate(`${collection}Shape(record)`, '&&', [
    `holdsOnly(record, ${listOf(fields.map(({ name }) => name))})`,
    ...fields.map(({ name, shape, required }) => {
      const term = check(`record.${name}`, shape);
      return required ? term : `(!('${name}' in record) || ${term})`;
    }),
  ]);
}

/** The rules, with the part that describes records written afresh from the schemas that the forms use. */
export function withCurrentShapes(rules: string): string {
  const parts = [
    rules.slice(0, rules.indexOf(MARKER)) + MARKER,
    predicate('isNamed(collection)', '&&', [`collection in ${listOf(COLLECTION_NAMES)}`]),
    predicate(
      'hasShape(collection, record)',
      '||',
      COLLECTION_NAMES.map((name) => `(collection == '${name}' && ${name}Shape(record))`),
    ),
    ...COLLECTION_NAMES.map(shapePredicate),
  ];
  return `${parts.join('\n\n')}\n  }\n}\n`;
}
