import { useState, type ReactNode } from 'react';

import { ROLES } from './roles';
import type { Desk } from './useDesk';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Grid } from '../../../components/Stack';
import { Tile } from '../../../components/Tile';
import { withBlock } from '../../../domain/creations/blocks';
import { BLOCK_ROLES, MAX_BLOCKS, type BlockRole } from '../../../domain/records/creation';

export function AddBlock({ desk: { creation, change, open } }: { desk: Desk }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  if (creation.blocks.length >= MAX_BLOCKS)
    return <Notice text={`That’s the most it holds: ${MAX_BLOCKS} parts.`} />;

  function add(role: BlockRole): void {
    const blocks = withBlock(creation.blocks, role, creation.childIds);
    const added = blocks.find((block) => !creation.blocks.includes(block));
    setChoosing(false);
    change({ blocks });
    open(added && { part: added.id });
  }

  return (
    <>
      <Button label="Add a part" icon="add" variant="soft" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Add a part" onClose={() => setChoosing(false)}>
          <Grid columns={3} gap="s">
            {BLOCK_ROLES.map((role) => (
              <Tile
                key={role}
                label={ROLES[role].name}
                look={ROLES[role].look}
                small
                onPress={() => add(role)}
              />
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}
