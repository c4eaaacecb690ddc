import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import { Text } from '../../components/Text';
import { formatDay, today } from '../../domain/dates';
import type { Child, ConsentKind } from '../../domain/records/child';

const ANSWERS = optionsOf({ unasked: 'Not asked', yes: 'Yes', no: 'No' });
const KINDS = optionsOf<ConsentKind>({ display: 'Other families and wall displays', social: 'Social media' });

type Consents = Child['consents'];

export function ConsentCard({
  value,
  onChange,
}: {
  value: Consents;
  onChange: (consents: Consents) => void;
}): ReactNode {
  return (
    <Card title="Consent">
      <Text variant="detail" tone="muted">
        Where the family has agreed to this child’s first name and photos being seen.
      </Text>
      {KINDS.map(({ value: kind, label }) => {
        const consent = value[kind];
        const answer = consent?.given ? 'yes' : 'no';
        return (
          <ChoiceField
            key={kind}
            label={label}
            hint={consent && `Recorded ${formatDay(consent.on)}`}
            options={ANSWERS}
            value={consent ? answer : 'unasked'}
            onChange={(chosen) =>
              onChange({
                ...value,
                [kind]: chosen === 'unasked' ? undefined : { given: chosen === 'yes', on: today() },
              })
            }
          />
        );
      })}
    </Card>
  );
}
