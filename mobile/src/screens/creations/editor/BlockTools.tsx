import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Desk } from './useDesk';
import { IconButton } from '../../../components/Button';
import { shifted } from '../../../domain/creations/blocks';

export function BlockTools({ desk, index }: { desk: Desk; index: number }): ReactNode {
  const { blocks } = desk.creation;

  function move(by: -1 | 1): void {
    // She needs to see the page to know where the part has gone.
    Keyboard.dismiss();
    desk.change({ blocks: shifted(blocks, index, by) });
  }

  function remove(): void {
    desk.change({ blocks: blocks.filter((block) => block !== blocks[index]) });
    desk.open(undefined);
  }

  return (
    <>
      <IconButton label="Move up" icon="arrow-up" disabled={index === 0} onPress={() => move(-1)} />
      <IconButton
        label="Move down"
        icon="arrow-down"
        disabled={index === blocks.length - 1}
        onPress={() => move(1)}
      />
      <IconButton label="Remove this part" icon="trash-outline" danger onPress={remove} />
    </>
  );
}
