import { useState, type ReactNode } from 'react';

import { DeleteTagsSheet } from './DeleteTagsSheet';
import { Card } from '../../components/Card';
import { Gone } from '../../components/Gone';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { RecordRow } from '../../components/RecordRow';
import { ListScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { isBuiltIn, tagText } from '../../domain/tags';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useTags } from '../../hooks/useTags';
import type { ScreenProps } from '../../navigation/routes';
import { selectTagged } from '../../store/tags';

export function TagScreen({ route: { params } }: ScreenProps<'Tag'>): ReactNode {
  const go = useGo();
  const [tag] = useTags([params.id]);
  const tagged = useAppSelector((state) => selectTagged(state, params.id));
  const [deleting, setDeleting] = useState(false);
  if (!tag) return <Gone collection="tags" />;

  const header = (
    <>
      <Card title={tagText(tag)}>
        {tag.description ? <Text selectable>{tag.description}</Text> : null}
        {isBuiltIn(tag.frameworkId) ? (
          <Notice icon="lock-closed" text="This tag is built in, so it is read-only." />
        ) : (
          <Header
            actions={[
              {
                label: 'Edit',
                icon: 'create-outline',
                onPress: () => go.edit('TagEditor', { id: tag.id, frameworkId: tag.frameworkId }),
              },
              { label: 'Delete', icon: 'trash-outline', danger: true, onPress: () => setDeleting(true) },
            ]}
          />
        )}
      </Card>
      <Section
        title={tagged.length > 0 ? `On ${countOf(tagged.length, 'record')}` : 'Not on any record yet'}
      />
      {deleting && <DeleteTagsSheet name={tagText(tag)} tags={[tag]} onClose={() => setDeleting(false)} />}
    </>
  );
  return (
    <ListScreen
      header={header}
      items={tagged}
      renderItem={({ collection, record }) => <RecordRow collection={collection} record={record} named />}
    />
  );
}
