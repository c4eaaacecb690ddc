import { useState, type ReactNode } from 'react';

import { DeleteTagsSheet } from './DeleteTagsSheet';
import { TagRow } from './TagRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Gone } from '../../components/Gone';
import { Header } from '../../components/Header';
import { ListScreen } from '../../components/Screen';
import { isBuiltIn } from '../../domain/tags';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectFrameworks, selectInsertableTags } from '../../store/tags';
import { LOOKS } from '../../theme/looks';

export function FrameworkScreen({ route: { params } }: ScreenProps<'Framework'>): ReactNode {
  const { id } = params;
  const go = useGo();
  const framework = useAppSelector(selectFrameworks).find((each) => each.id === id);
  const tags = useAppSelector(selectInsertableTags).filter((tag) => tag.frameworkId === id);
  const [deleting, setDeleting] = useState(false);
  if (!framework) return <Gone collection="frameworks" />;

  const own = !isBuiltIn(id);
  const add = {
    label: 'New tag',
    icon: 'add',
    onPress: () => go.edit('TagEditor', { frameworkId: id }),
  } as const;
  return (
    <>
      <Header
        title={framework.name}
        actions={
          own
            ? [
                { label: 'Edit', icon: 'create-outline', onPress: () => go.edit('FrameworkEditor', { id }) },
                { label: 'Delete', icon: 'trash-outline', danger: true, onPress: () => setDeleting(true) },
              ]
            : []
        }
      />
      <ListScreen
        items={tags}
        renderItem={(tag) => (
          <RowGroup>
            <TagRow tag={tag} />
          </RowGroup>
        )}
        empty={
          <EmptyState
            look={LOOKS.tags}
            title="No tags yet"
            text="Add each outcome or element with a short code and a label."
            action={add}
          />
        }
        footer={own && tags.length > 0 && <Button {...add} />}
      />
      {deleting && (
        <DeleteTagsSheet
          name={framework.name}
          tags={tags}
          frameworkId={id}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
