import type { Firestore } from 'firebase/firestore';

import type { Cloud } from '../cloud';

export function createCloud(firestore: () => Firestore): Cloud {
  return { firestore };
}
