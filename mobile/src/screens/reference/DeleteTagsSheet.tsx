import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Change } from '../../domain/collections';
import type { Tag } from '../../domain/records/tag';
import { removeTags } from '../../domain/removeTags';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useSave } from '../../hooks/useSave';
import { useSession } from '../../hooks/useSession';
import { selectEverything } from '../../store/selectors';

type Props = {
  name: string;
  tags: Tag[];
  /** Deletes the tags' framework too. */
  frameworkId?: string;
  onClose: () => void;
};

export function DeleteTagsSheet({ name, tags, frameworkId, onClose }: Props): ReactNode {
  const go = useGo();
  const save = useSave();
  const { store } = useSession();
  const removal = (): Change[] =>
    removeTags(
      tags.map(({ id }) => id),
      selectEverything(store.getState(), 'withConflictCopies'),
    );
  const [uses] = useState(() => removal().filter((change) => 'record' in change).length);
  const subject = frameworkId ? `Its ${countOf(tags.length, 'tag')}` : 'The tag';

  function remove(): Promise<boolean> {
    const framework: Change[] = frameworkId ? [{ collection: 'frameworks', deleteId: frameworkId }] : [];
    onClose();
    go.back();
    return save([...removal(), ...framework], { message: `${name} deleted`, undo: true });
  }

  return (
    <Sheet
      title={`Delete ${name}?`}
      onClose={onClose}
      footer={
        <Inline>
          <Button label="Keep it" variant="soft" grow onPress={onClose} />
          <Button label={frameworkId ? 'Delete framework' : 'Delete tag'} danger grow onPress={remove} />
        </Inline>
      }
    >
      <Text>
        {uses > 0
          ? `${subject} will come off ${countOf(uses, 'record')}. Everything you wrote stays.`
          : 'None of your records uses it.'}
      </Text>
    </Sheet>
  );
}
