import type { ReactNode } from 'react';

import { titleOf } from './kinds';
import { useReuse } from './useReuse';
import { ActionSheet } from '../../components/ActionSheet';
import type { Creation } from '../../domain/records/creation';
import { excerpt } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useSave } from '../../hooks/useSave';

/** The gallery's one menu. It stays mounted with no creation, to hold the sheet that it may have opened. */
export function CreationMenu({ creation, onClose }: { creation?: Creation; onClose: () => void }): ReactNode {
  const go = useGo();
  const save = useSave();
  const reuse = useReuse();
  if (!creation) return reuse.sheet;

  const { id } = creation;
  const remove = (): unknown =>
    save([{ collection: 'creations', deleteId: id }], { message: 'Creation deleted', undo: true });
  return (
    <ActionSheet
      title={excerpt(titleOf(creation), 60)}
      onClose={onClose}
      actions={[
        { label: 'Edit', icon: 'create', onPress: () => go.edit('CreationEditor', { id }) },
        {
          label: 'Print or send',
          icon: 'print',
          onPress: () => go.to('Share', { collection: 'creations', id }),
        },
        reuse.duplicate(creation),
        reuse.asTemplate(creation),
        { label: 'Delete', icon: 'trash', danger: true, onPress: remove },
      ]}
    />
  );
}
