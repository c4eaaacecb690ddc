import { useState, type ReactNode } from 'react';

import { RepeatSheet } from './RepeatSheet';
import { Section } from '../../../components/Section';
import { Tile, TileGrid } from '../../../components/Tile';
import type { Plan } from '../../../domain/records/plan';
import { useGo } from '../../../hooks/useGo';
import { LOOKS } from '../../../theme/looks';

/** The ways on from a plan that has happened. */
export function WhatNext({ plan }: { plan: Plan }): ReactNode {
  const go = useGo();
  const [repeating, setRepeating] = useState(false);
  const from = { kind: 'plan', id: plan.id } as const;
  const joinedIds = plan.participants.map(({ childId }) => childId);
  const childIds = joinedIds.length > 0 ? joinedIds : plan.childIds;
  return (
    <Section title="What next?">
      <TileGrid columns={4} gap="s">
        <Tile
          small
          label="Extend it"
          look={{ icon: 'trending-up', hue: 'violet' }}
          onPress={() => go.edit('PlanEditor', { from, childIds })}
        />
        <Tile
          small
          label="Repeat it"
          look={{ icon: 'repeat', hue: 'blue' }}
          onPress={() => setRepeating(true)}
        />
        <Tile
          small
          label="Write an observation"
          look={LOOKS.observations}
          onPress={() =>
            go.edit('ObservationEditor', {
              planId: plan.id,
              childId: childIds.length === 1 ? childIds[0] : undefined,
            })
          }
        />
        <Tile
          small
          label="Make a story"
          look={LOOKS.creations}
          onPress={() => go.edit('NewCreation', { kind: 'story', from })}
        />
      </TileGrid>
      {repeating && <RepeatSheet plan={plan} onClose={() => setRepeating(false)} />}
    </Section>
  );
}
