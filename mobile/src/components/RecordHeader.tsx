import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import type { MenuAction } from './ActionSheet';
import { Header } from './Header';
import { COLLECTIONS, type RecordRef } from '../domain/collections';
import { useGo } from '../hooks/useGo';
import { useSave } from '../hooks/useSave';

type Props = RecordRef & { title?: string; onEdit: () => unknown; menu?: MenuAction[] };

/** The bar over an open record: Share, Edit, and a menu that ends with Delete. */
export function RecordHeader({ collection, id, title, onEdit, menu = [] }: Props): ReactNode {
  const go = useGo();
  const save = useSave();

  function remove(): Promise<boolean> {
    go.back();
    return save([{ collection, deleteId: id }], {
      message: `${upperFirst(COLLECTIONS[collection].noun)} deleted`,
      undo: true,
    });
  }

  return (
    <Header
      title={title}
      actions={[
        { label: 'Share', icon: 'share-outline', onPress: () => go.to('Share', { collection, id }) },
        { label: 'Edit', icon: 'create-outline', onPress: onEdit },
      ]}
      menu={[...menu, { label: 'Delete', icon: 'trash', danger: true, onPress: remove }]}
    />
  );
}
