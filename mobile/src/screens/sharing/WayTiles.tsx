import type { ReactNode } from 'react';

import { CHANNELS } from './useCompose';
import type { Way } from './WaySheet';
import { Tile, TileGrid } from '../../components/Tile';
import { summarise } from '../../domain/summary';
import { useGo } from '../../hooks/useGo';
import type { ShareJob } from '../../pages/job';
import type { Look } from '../../theme/looks';

const WAYS: (Look & { way: Way; label: string })[] = [
  { way: 'mail', ...CHANNELS.mail, hue: 'blue' },
  { way: 'sms', ...CHANNELS.sms, hue: 'green' },
  { way: 'social', label: 'Social', icon: 'share-social', hue: 'pink' },
  { way: 'image', label: 'Image', icon: 'image', hue: 'orange' },
];

/** The ways out other than paper and PDF. */
export function WayTiles({ job, onChoose }: { job: ShareJob; onChoose: (way: Way) => void }): ReactNode {
  const go = useGo();
  const [childId, another] = job.records.slice(0, 1).flatMap((filed) => summarise(filed).childIds);
  return (
    <TileGrid columns={5} gap="xs">
      {WAYS.map(({ way, label, icon, hue }) => (
        <Tile key={way} small label={label} look={{ icon, hue }} onPress={() => onChoose(way)} />
      ))}
      <Tile
        small
        label="Portfolio"
        look={{ icon: 'folder-open', hue: 'violet' }}
        onPress={() => go.to('Portfolio', { childId: another ? undefined : childId })}
      />
    </TileGrid>
  );
}
