import { useSyncExternalStore, type ReactNode } from 'react';

import { Button } from '../../mobile/src/components/Button';
import { ChoiceField, optionsOf } from '../../mobile/src/components/fields/ChoiceField';
import { Field } from '../../mobile/src/components/fields/Field';
import { SwitchField } from '../../mobile/src/components/fields/SwitchField';
import { Sheet } from '../../mobile/src/components/Sheet';
import { Inline } from '../../mobile/src/components/Stack';
import { useTask } from '../../mobile/src/hooks/useTask';
import { flip, switches } from '../standIns/switches';
import type { StoreEvents } from '../standIns/withStandIns';

const STORE_MODES = optionsOf({ working: 'Working', unreachable: 'Unreachable', refusing: 'Refusing' });
const UPLOAD_MODES = optionsOf({
  working: 'Working',
  slow: 'Slow',
  failing: 'Failing',
  refusing: 'Refusing',
});

function close(): void {
  flip({ panelOpen: false });
}

export function StandInSheet({ storeEvents: { expire, renew } }: { storeEvents: StoreEvents }): ReactNode {
  const now = useSyncExternalStore(switches.subscribe, switches.getState);
  const { run, busy, failure } = useTask();
  const events = {
    'Expire the trial': () => expire(0),
    'Expire it 4 days ago': () => expire(4),
    'Renew for a month': renew,
  };
  return (
    <Sheet title="Stand-ins" onClose={close}>
      <SwitchField label="Offline" value={now.offline} onChange={(offline) => flip({ offline })} />
      <SwitchField
        label="Camera denied"
        value={now.cameraDenied}
        onChange={(cameraDenied) => flip({ cameraDenied })}
      />
      <ChoiceField
        label="Photo uploads"
        options={UPLOAD_MODES}
        value={now.uploads}
        onChange={(uploads) => flip({ uploads })}
      />
      <ChoiceField
        label="App store"
        options={STORE_MODES}
        value={now.store}
        onChange={(store) => flip({ store })}
      />
      <Field
        label="Trial or subscription"
        hint="To see the three days’ grace, make the store unreachable first."
        error={failure}
      >
        <Inline wrap>
          {Object.entries(events).map(([label, happen]) => (
            <Button
              key={label}
              label={label}
              variant="soft"
              small
              grow
              disabled={busy}
              onPress={() => run(() => happen().then(close))}
            />
          ))}
        </Inline>
      </Field>
    </Sheet>
  );
}
