import type { ReactNode } from 'react';

import { Section } from '../../components/Section';
import { Tile, TileGrid } from '../../components/Tile';
import { useGo } from '../../hooks/useGo';
import type { Destination } from '../../navigation/routes';
import { LOOKS, type Look } from '../../theme/looks';

const SHORTCUTS: { label: string; look: Look; to: Destination }[] = [
  { label: 'Reflections', look: LOOKS.reflections, to: ['Reflections'] },
  { label: 'Program Web', look: LOOKS.programWebs, to: ['ProgramWebs'] },
  { label: 'Creations', look: LOOKS.creations, to: ['Tabs', { screen: 'Creations' }] },
  { label: 'This week', look: LOOKS.plans, to: ['Tabs', { screen: 'Planning' }] },
  { label: 'References', look: LOOKS.frameworks, to: ['References'] },
  { label: 'Tags', look: LOOKS.tags, to: ['Tags'] },
  { label: 'Guide', look: { icon: 'help-buoy', hue: 'orange' }, to: ['Guide'] },
  { label: 'Settings', look: { icon: 'settings', hue: 'grey' }, to: ['Tabs', { screen: 'Settings' }] },
];

export function Shortcuts(): ReactNode {
  const go = useGo();
  return (
    <Section title="Your work">
      <TileGrid columns={4} gap="s">
        {SHORTCUTS.map(({ to, ...tile }) => (
          <Tile key={tile.label} {...tile} small onPress={() => go.to(...to)} />
        ))}
      </TileGrid>
    </Section>
  );
}
