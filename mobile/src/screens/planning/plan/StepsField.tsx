import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { LIMITS } from '../../../domain/records/fields';
import { MAX_STEPS } from '../../../domain/records/plan';

type Props = { value: string[]; onChange: (steps: string[]) => void };

export function StepsField({ value, onChange }: Props): ReactNode {
  const steps = value.length > 0 ? value : [''];
  return (
    <>
      {steps.map((step, index) => (
        <TextField
          key={index}
          label={`Experience ${index + 1}`}
          placeholder="What will you offer, set up or say?"
          lines={step.length > 60 ? 4 : 2}
          limit={LIMITS.note}
          value={step}
          onChange={(text) => onChange(steps.map((other, at) => (at === index ? text : other)))}
          trailing={
            steps.length > 1 && (
              <IconButton
                label={`Remove experience ${index + 1}`}
                icon="close"
                tone="muted"
                onPress={() => onChange(steps.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {steps.length < MAX_STEPS && (
        <Button
          label="Add another"
          icon="add"
          variant="soft"
          small
          onPress={() => onChange([...steps, ''])}
        />
      )}
    </>
  );
}
