import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { wasDropped, type Placed } from '../../../domain/planning/board';
import { joinWords } from '../../../domain/text';
import type { Look } from '../../../theme/looks';

type Mark = Look & { label: string };

const CAUTION_MARKS = {
  allergen: { icon: 'warning', hue: 'red', label: 'Allergen' },
  smallParts: { icon: 'warning', hue: 'amber', label: 'Small parts' },
  age: { icon: 'information-circle', hue: 'grey', label: 'Check ages' },
} satisfies Record<string, Mark>;

function marksOf({ plan, away, cautions }: Placed): (Mark | false)[] {
  return [
    ...uniqBy(cautions, 'kind').map(({ kind }) => CAUTION_MARKS[kind]),
    away.length > 0 && {
      icon: 'home',
      hue: 'grey',
      label: `${joinWords(away.map(({ firstName }) => firstName))} away`,
    },
    plan.spontaneous && { icon: 'flash', hue: 'violet', label: 'Just happened' },
    plan.status === 'done' && { icon: 'checkmark-circle', hue: 'blue', label: 'Done' },
    plan.status === 'evaluated' && { icon: 'ribbon', hue: 'green', label: 'Evaluated' },
    wasDropped(plan) && { icon: 'remove-circle', hue: 'grey', label: 'Let go' },
  ];
}

/** A plan's cautions and progress in a word or two each. Its own screen says more. */
export function PlanMarks({ placed }: { placed: Placed }): ReactNode {
  const marks = marksOf(placed).filter((mark) => mark !== false);
  if (marks.length === 0) return null;
  return (
    <Inline wrap style={{ rowGap: 0 }}>
      {marks.map(({ icon, hue, label }) => (
        <Inline key={label} gap="xs" style={{ maxWidth: '100%' }}>
          <Icon name={icon} tone={hue} size={13} />
          <Text variant="caption" tone={hue}>
            {label}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
