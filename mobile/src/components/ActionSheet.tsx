import type { ReactNode } from 'react';

import type { Action } from './Button';
import { RowGroup } from './Card';
import { Row } from './Row';
import { Sheet } from './Sheet';
import type { IconName } from '../theme/looks';

export type MenuAction = Omit<Action, 'disabled'> & { icon: IconName; detail?: string };

/** A menu. Choosing an action closes it. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(({ label, detail, icon, danger, onPress }) => (
          <Row
            key={label}
            title={label}
            subtitle={detail}
            tone={danger ? 'red' : 'text'}
            look={{ icon, hue: danger ? 'red' : 'violet' }}
            trailing={null}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
