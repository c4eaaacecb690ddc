import { useMemo, type ReactNode } from 'react';

import { ImageSheet } from './ImageSheet';
import { Round } from './Round';
import { CHANNELS, type Channel } from './useCompose';
import type { Gate } from './useGate';
import type { Reader, Readers } from './useReaders';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useGo } from '../../hooks/useGo';
import type { ShareJob } from '../../pages/job';

const SOCIAL: Reader[] = [{ audience: { kind: 'social' }, name: 'social media' }];

export type Way = Channel | 'social' | 'image';

type Props<W> = Omit<Readers, 'chooser'> & { way: W; job: ShareJob; gate: Gate; onClose: () => void };

function SendSheet({ way, job, gate, recipients, onClose }: Props<Channel>): ReactNode {
  const go = useGo();
  const { copyOf } = gate;
  const deliveries = useMemo(
    () => recipients.map(({ audience, family }) => ({ job, family, copy: copyOf(job, audience) })),
    [recipients, job, copyOf],
  );
  const [first] = recipients;
  const whom = recipients.length > 1 ? 'each family' : first?.family && first.name;
  return (
    <Round
      deliveries={deliveries}
      channels={[way]}
      gate={gate}
      onAddContact={(id) => {
        onClose();
        void go.edit('ChildEditor', { id });
      }}
      onFinished={onClose}
      frame={(content, footer) => (
        <Sheet title={`${CHANNELS[way].label} ${whom ?? 'a copy'}`} onClose={onClose} footer={footer}>
          {content}
        </Sheet>
      )}
    />
  );
}

/** Shows what will leave by the chosen way, before it does. */
export function WaySheet({ way, ...props }: Props<Way>): ReactNode {
  if (way === 'mail' || way === 'sms') return <SendSheet {...props} way={way} />;
  if (way === 'image') return <ImageSheet {...props} />;
  if (props.job.audiences.includes('social')) return <ImageSheet {...props} readers={SOCIAL} />;
  return (
    <Sheet title="Not for social media" onClose={props.onClose}>
      <Notice
        icon="lock-closed"
        text={`This ${props.job.title.toLowerCase()} holds private notes, so it is never posted. To celebrate the learning, share an observation or a learning story instead.`}
      />
    </Sheet>
  );
}
