import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import type { Caution } from '../../domain/ideas/cautions';

export function Cautions({ cautions }: { cautions: readonly Caution[] }): ReactNode {
  if (cautions.length === 0) return null;
  return (
    <Stack gap="xs">
      {cautions.map(({ kind, text, substitute, rulesOut }) => {
        const severity = rulesOut ? 'error' : 'warning';
        return (
          <Notice
            key={text}
            kind={kind === 'age' ? 'info' : severity}
            text={substitute ? `${text} ${substitute}` : text}
          />
        );
      })}
    </Stack>
  );
}
