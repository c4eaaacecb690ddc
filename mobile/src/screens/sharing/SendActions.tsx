import { useMemo, useState, type ReactNode } from 'react';

import { ImageSheet } from './ImageSheet';
import { Round } from './Round';
import { CHANNELS, type Channel } from './useCompose';
import type { Gate } from './useGate';
import type { Reader } from './useReaders';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Grid } from '../../components/Stack';
import { Tile } from '../../components/Tile';
import type { Audience } from '../../domain/privacy/cleared';
import { summarise } from '../../domain/summary';
import { useGo } from '../../hooks/useGo';
import type { ShareJob } from '../../pages/job';

const SOCIAL: Audience = { kind: 'social' };

type Props = {
  job: ShareJob;
  gate: Gate;
  /** Who gets an e-mail or a message. */
  recipients: Reader[];
  /** Who an image is for. */
  viewer?: Reader;
};

function SendSheet({
  job,
  gate,
  recipients,
  channel,
  onClose,
}: Props & { channel: Channel; onClose: () => void }): ReactNode {
  const go = useGo();
  const { copyOf } = gate;
  const deliveries = useMemo(
    () =>
      recipients.map(({ audience, family }) => ({ title: job.title, family, copy: copyOf(job, audience) })),
    [recipients, job, copyOf],
  );
  const [first] = recipients;
  const whom = recipients.length > 1 ? 'each family' : first?.family && first.name;
  return (
    <Round
      deliveries={deliveries}
      channels={[channel]}
      gate={gate}
      onAddContact={(id) => {
        onClose();
        void go.edit('ChildEditor', { id });
      }}
      onFinished={onClose}
      frame={(content, footer) => (
        <Sheet title={`${CHANNELS[channel].label} ${whom ?? 'a copy'}`} onClose={onClose} footer={footer}>
          {content}
        </Sheet>
      )}
    />
  );
}

/** The ways out other than paper and PDF. Each shows what will leave before it does. */
export function SendActions({ job, gate, recipients, viewer }: Props): ReactNode {
  const go = useGo();
  const [open, setOpen] = useState<Channel | 'social' | 'image'>();
  const sheet = { job, gate, onClose: (): void => setOpen(undefined) };
  const childIds = job.records.slice(0, 1).flatMap((filed) => summarise(filed).childIds);
  return (
    <>
      <Grid columns={5} gap="xs">
        <Tile small label="E-mail" look={{ icon: 'mail', hue: 'blue' }} onPress={() => setOpen('mail')} />
        <Tile
          small
          label="Message"
          look={{ icon: 'chatbubble', hue: 'green' }}
          onPress={() => setOpen('sms')}
        />
        <Tile
          small
          label="Social"
          look={{ icon: 'share-social', hue: 'pink' }}
          onPress={() => setOpen('social')}
        />
        <Tile small label="Image" look={{ icon: 'image', hue: 'orange' }} onPress={() => setOpen('image')} />
        <Tile
          small
          label="Portfolio"
          look={{ icon: 'folder-open', hue: 'violet' }}
          onPress={() => go.to('Portfolio', { childId: childIds.length === 1 ? childIds[0] : undefined })}
        />
      </Grid>
      {(open === 'mail' || open === 'sms') && <SendSheet {...sheet} recipients={recipients} channel={open} />}
      {open === 'image' && viewer && (
        <ImageSheet {...sheet} title={`Image for ${viewer.name}`} audience={viewer.audience} />
      )}
      {open === 'social' &&
        (job.audiences.includes('social') ? (
          <ImageSheet {...sheet} title="Share to social media" audience={SOCIAL} />
        ) : (
          <Sheet title="Not for social media" onClose={sheet.onClose}>
            <Notice
              icon="lock-closed"
              text={`This ${job.title.toLowerCase()} holds private notes, so it is never posted. To celebrate the learning, share an observation or a learning story instead.`}
            />
          </Sheet>
        ))}
    </>
  );
}
