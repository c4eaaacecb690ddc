import { useMemo, useState, type ReactNode } from 'react';

import { Failure } from './Failure';
import { LeftOut } from './LeftOut';
import { Questions } from './Questions';
import type { Gate } from './useGate';
import { usePicture } from './usePicture';
import type { Reader } from './useReaders';
import { WhoIsMarked } from './WhoIsMarked';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import type { ShareJob } from '../../pages/job';
import { assetsOf } from '../../pages/page';

const SOCIAL_WARNING =
  'Anyone can see, copy and keep what you post. Check the image for other faces, name labels and anything that shows where you live.';

type Props = { job: ShareJob; readers: Reader[]; gate: Gate; onClose: () => void };

/** The final image, on its way to the share sheet. For social media it warns her every time. */
export function ImageSheet({ job, readers, gate, onClose }: Props): ReactNode {
  const { outputs } = useServices();
  const { copyOf } = gate;
  const [chosen, setChosen] = useState(0);
  const reader = readers[chosen];
  const copy = useMemo(() => reader && copyOf(job, reader.audience), [copyOf, job, reader]);
  const picture = usePicture(copy?.image() ?? []);
  const { run, busy, failure } = useTask();
  if (!copy) return null;
  const isSocial = copy.audience.kind === 'social';

  const share = async (): Promise<void> => {
    await outputs.share(await picture.capture(copy.name));
    if (readers.length === 1) onClose();
  };

  return (
    <Sheet
      title={isSocial ? 'Share to social media' : `Image for ${reader?.name}`}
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
      {readers.length > 1 && (
        <ChoiceField
          label="Whose copy?"
          options={readers.map(({ family, name }, value) => ({ value, label: family?.names ?? name }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <Questions questions={copy.questions} gate={gate} />
      {picture.preview}
      <WhoIsMarked photoIds={assetsOf(copy.image()).photoIds} gate={gate} />
      <LeftOut account={copy} gate={gate} />
    </Sheet>
  );
}
