import { COLLECTION_NAMES } from '@fairywren/common';
import countBy from 'lodash/countBy';
import { useState, type ReactNode } from 'react';

import { useArchiving } from './useArchiving';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { COLLECTIONS, type Change } from '../../domain/collections';
import type { Child } from '../../domain/records/child';
import { removeChild } from '../../domain/removeChild';
import { countOf, fold, joinWords } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useSave } from '../../hooks/useSave';
import { useSession } from '../../hooks/useSession';
import { draftDropped } from '../../store/drafts';
import { selectChildren } from '../../store/people';
import { selectEverything } from '../../store/selectors';
import type { RootState } from '../../store/state';

function removalOf(child: Child, state: RootState): Change[] {
  const others = selectChildren(state).filter(({ id }) => id !== child.id);
  return removeChild(child, others, selectEverything(state, 'withConflictCopies'));
}

function describe(child: Child, changes: Change[]): string {
  const counts = countBy(changes, (change) => ('deleteId' in change ? change.collection : 'shared'));
  const going = COLLECTION_NAMES.flatMap((name) =>
    counts[name] && name !== 'children' ? countOf(counts[name], COLLECTIONS[name].noun) : [],
  );
  const shared = counts.shared
    ? ` ${child.firstName} is also taken out of ${countOf(counts.shared, 'record')} shared with other children.`
    : '';
  return `This deletes ${joinWords([`${child.firstName}’s profile`, ...going])}.${shared}`;
}

export function DeleteChildSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const go = useGo();
  const save = useSave();
  const archive = useArchiving();
  const { store } = useSession();
  const [summary] = useState(() => describe(child, removalOf(child, store.getState())));
  const [typed, setTyped] = useState('');

  function closeThen(action: () => unknown): () => unknown {
    return () => {
      onClose();
      return action();
    };
  }

  function remove(): Promise<boolean> {
    const state = store.getState();
    for (const draft of Object.values(state.drafts)) {
      if (draft.changes.id === child.id || JSON.stringify(draft.route).includes(child.id))
        store.dispatch(draftDropped(draft.key));
    }
    go.back();
    return save(removalOf(child, state), {
      message: `${child.firstName} deleted`,
      undo: true,
      evenIfReadOnly: true,
    });
  }

  return (
    <Sheet
      title={`Delete ${child.firstName}?`}
      onClose={onClose}
      footer={
        <Button
          label="Delete for good"
          danger
          disabled={fold(typed) !== fold(child.firstName)}
          onPress={closeThen(remove)}
        />
      }
    >
      <Text>{summary}</Text>
      <Notice
        kind="warning"
        text="A child’s records must be kept for three years after their last day. Archiving hides them from Home and keeps everything."
      />
      <Inline wrap>
        {child.active && (
          <Button
            label="Archive instead"
            variant="soft"
            small
            grow
            onPress={closeThen(() => archive(child))}
          />
        )}
        <Button
          label="Export portfolio"
          variant="soft"
          small
          grow
          onPress={closeThen(() => go.to('Portfolio', { childId: child.id }))}
        />
      </Inline>
      <TextField
        label={`Type ${child.firstName} to confirm`}
        value={typed}
        onChange={setTyped}
        autoCorrect={false}
      />
    </Sheet>
  );
}
