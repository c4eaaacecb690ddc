import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { countOf } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { useSignOut } from '../../hooks/useSignOut';
import { selectQueue } from '../../store/queue';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSignOut();
  const unsynced = useAppSelector((state) => selectQueue(state).length);
  const storageFailing = useAppSelector((state) => state.status.storageFailing);
  return (
    <Sheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <Inline>
          <Button label="Stay signed in" variant="soft" grow onPress={onClose} />
          <Button label="Sign out" danger grow disabled={storageFailing && unsynced > 0} onPress={signOut} />
        </Inline>
      }
    >
      {unsynced > 0 && (
        <Notice
          kind="warning"
          text={`${countOf(unsynced, 'change has', 'changes have')} not synced yet. That work stays on this device only, and syncs when you next sign in here.`}
        />
      )}
      <Text>You will need the internet to sign in again.</Text>
    </Sheet>
  );
}

export function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row title="Sign out" look={{ icon: 'log-out', hue: 'grey' }} onPress={() => setAsking(true)} />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
