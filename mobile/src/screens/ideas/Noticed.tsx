import type { ReactNode } from 'react';

import type { Observation } from '../../domain/records/observation';

type Props = {
  observation: Observation;
  onChange: (links: Pick<Observation, 'tagIds' | 'focusIds'>) => void;
};

export function Noticed(_props: Props): ReactNode {
  return null;
}
