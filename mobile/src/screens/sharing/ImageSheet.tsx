import { useMemo, type ReactNode } from 'react';

import { LeftOut, WhoIsMarked } from './Checks';
import { Failure } from './Failure';
import { Questions } from './Questions';
import type { Gate } from './useGate';
import { usePicture } from './usePicture';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { Audience } from '../../domain/privacy/cleared';
import { useServices } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import type { ShareJob } from '../../pages/job';

const SOCIAL_WARNING =
  'Anyone can see, copy and keep what you post. Only first names are used, and only children whose families have agreed. Check the image for other faces, name labels and anything that shows where you live.';

type Props = { job: ShareJob; audience: Audience; title: string; gate: Gate; onClose: () => void };

/** The final image, on its way to the share sheet. For social media it warns her every time. */
export function ImageSheet({ job, audience, title, gate, onClose }: Props): ReactNode {
  const { outputs } = useServices();
  const { copyOf } = gate;
  const copy = useMemo(() => copyOf(job, audience), [copyOf, job, audience]);
  const picture = usePicture(copy.image());
  const { run, busy, failure } = useTask();
  const isSocial = audience.kind === 'social';

  async function share(): Promise<void> {
    await outputs.share(await picture.capture(copy.name));
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Failure reason={failure} />
          <Button
            label={isSocial ? 'Share image' : 'Save image'}
            icon={isSocial ? 'share-social' : 'download'}
            busy={busy}
            disabled={!picture.ready || gate.waitsOn(copy.questions)}
            onPress={() => run(share)}
          />
        </>
      }
    >
      {isSocial && <Notice kind="warning" text={SOCIAL_WARNING} />}
      <Questions questions={copy.questions} gate={gate} />
      {picture.preview}
      <WhoIsMarked pages={copy.image()} />
      <LeftOut reasons={copy.leftOut} />
    </Sheet>
  );
}
