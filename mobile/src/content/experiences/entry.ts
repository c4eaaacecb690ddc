import type { Experience } from '../../domain/records/experience';
import type { TopicId } from '../topicNames';

type SharedCode = `${1 | 2 | 4}.${1 | 2 | 3 | 4}` | `${3 | 5}.${1 | 2 | 3}`;

/** A built-in experience, with its ids narrowed so that a mistyped one fails to compile. */
export type Entry = Omit<Experience, 'topicIds' | 'slotId' | 'tagIds'> & {
  topicIds: TopicId[];
  slotId: 'inside' | 'outside' | 'together' | 'after-school';
  tagIds: (`eylf-${SharedCode | '5.4' | '5.5'}` | `mtop-${SharedCode}`)[];
};
