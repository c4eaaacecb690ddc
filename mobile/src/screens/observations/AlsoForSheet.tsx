import union from 'lodash/union';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { Sheet } from '../../components/Sheet';
import type { Change } from '../../domain/collections';
import { newId } from '../../domain/ids';
import type { Child } from '../../domain/records/child';
import type { Observation } from '../../domain/records/observation';
import { tagIdsFor } from '../../domain/tags';
import { joinWords } from '../../domain/text';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

type Props = { observation: Observation; others: Child[]; onClose: () => void };

export function AlsoForSheet({ observation, others, onClose }: Props): ReactNode {
  const save = useSave();
  const photos = useRecords('photos', observation.photoIds);
  const [childIds, setChildIds] = useState<string[]>([]);
  const chosen = others.filter(({ id }) => childIds.includes(id));

  function copy(): Promise<boolean> {
    const copies = chosen.map((child): Change => ({
      collection: 'observations',
      record: {
        ...observation,
        id: newId(),
        childId: child.id,
        tagIds: tagIdsFor(child, observation.date, observation.tagIds),
        focusIds: [],
        letGoOn: undefined,
      },
    }));
    // A photo of children is taken to show these too, so that their consent counts before it is shared.
    const marks = photos
      .filter((photo) => photo.childIds?.length)
      .map((photo): Change => ({
        collection: 'photos',
        record: { ...photo, childIds: union(photo.childIds, childIds) },
      }));
    onClose();
    return save([...copies, ...marks], {
      message: `Also recorded for ${joinWords(chosen.map((child) => child.firstName))}`,
      undo: true,
    });
  }

  return (
    <Sheet
      title="Also record for…"
      onClose={onClose}
      footer={<Button label="Copy observation" disabled={chosen.length === 0} onPress={copy} />}
    >
      <ChildChooser
        label="Who else was there?"
        hint="Each child gets a copy that you can change on its own."
        options={others}
        value={childIds}
        onChange={setChildIds}
      />
    </Sheet>
  );
}
