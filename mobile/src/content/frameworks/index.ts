import { EYLF_TAGS } from './eylf';
import { MTOP_TAGS } from './mtop';
import { NQS_TAGS } from './nqs';
import type { Framework, Tag } from '../../domain/records/tag';

export const BUILT_IN_FRAMEWORKS: readonly Framework[] = [
  { id: 'eylf', name: 'Early Years Learning Framework V2.0', country: 'Australia' },
  { id: 'mtop', name: 'My Time, Our Place V2.0', country: 'Australia' },
  { id: 'nqs', name: 'National Quality Standard', country: 'Australia' },
];

export const BUILT_IN_TAGS: readonly Tag[] = [...EYLF_TAGS, ...MTOP_TAGS, ...NQS_TAGS];
