import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { startersFor, type Starter } from '../../content/experiences/starters';
import type { KindedFocus } from '../../domain/ideas/focuses';
import { inSentence } from '../../domain/ideas/sentences';
import type { PlanStart } from '../../domain/planning/startPlan';
import { useGo } from '../../hooks/useGo';

/** Something that the library has nothing on, and how a plan for it would start. */
export type Unmatched = Pick<KindedFocus, 'kind' | 'label'> & { start: PlanStart };

export function noMatchFor(label: string): string {
  return `The library has no match for “${inSentence(label)}”`;
}

export function StartersSheet({
  unmatched,
  onClose,
}: {
  unmatched: Unmatched;
  onClose: () => void;
}): ReactNode {
  const go = useGo();

  function plan(starter?: Starter): Promise<void> {
    onClose();
    return go.edit('PlanEditor', { ...unmatched.start, ...starter });
  }

  return (
    <Sheet title="Open-ended starters" onClose={onClose}>
      <Text tone="secondary">
        {noMatchFor(unmatched.label)}. Start with one of these and see where it goes.
      </Text>
      <RowGroup>
        {startersFor(unmatched).map((starter) => (
          <Row
            key={starter.title}
            title={starter.title}
            subtitle={starter.steps[0]}
            onPress={() => plan(starter)}
          />
        ))}
        <Row title="Write my own plan" tone="violet" onPress={plan} />
      </RowGroup>
    </Sheet>
  );
}
