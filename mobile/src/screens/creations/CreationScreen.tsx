import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { KINDS } from './kinds';
import { PAPER_SHADOW } from './Thumbnail';
import { usePages } from './usePages';
import { useReuse } from './useReuse';
import { Button } from '../../components/Button';
import { FewAtATime } from '../../components/FewAtATime';
import { Gone } from '../../components/Gone';
import { LinkedRecords } from '../../components/LinkedRecords';
import { Notice } from '../../components/Notice';
import { PageView } from '../../components/page/PageView';
import { RecordHeader } from '../../components/RecordHeader';
import { Screen } from '../../components/Screen';
import type { Creation } from '../../domain/records/creation';
import { useGo } from '../../hooks/useGo';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_WIDTH, SPACE } from '../../theme/tokens';

function OpenCreation({ creation }: { creation: Creation }): ReactNode {
  const { id, kind, status, blocks } = creation;
  const go = useGo();
  const reuse = useReuse();
  const pages = usePages(creation);
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH.column) - 2 * SPACE.l;
  const sourceIds = creation.sources.map((source) => source.id);
  const observations = useRecords('observations', sourceIds);
  const plans = useRecords('plans', sourceIds);
  const edit = (): unknown => go.edit('CreationEditor', { id });

  return (
    <Screen
      footer={
        <Button
          label="Print or send"
          icon="print"
          onPress={() => go.to('Share', { collection: 'creations', id })}
        />
      }
    >
      <RecordHeader
        collection="creations"
        id={id}
        title={KINDS[kind].name}
        onEdit={edit}
        menu={[reuse.duplicate(creation), reuse.asTemplate(creation)]}
      />
      {status === 'draft' && (
        <Notice
          kind="warning"
          icon="create"
          text="This is a draft."
          action={{ label: 'Finish it', onPress: edit }}
        />
      )}
      <FewAtATime items={pages} step={8}>
        {(shown) =>
          shown.map((page, index) => (
            <View key={index} style={PAPER_SHADOW}>
              <PageView page={page} width={width} />
            </View>
          ))
        }
      </FewAtATime>
      {blocks
        .filter(({ role, text }) => role === 'private' && text)
        .map((note) => (
          <Notice key={note.id} icon="lock-closed" text={`Private note: ${note.text}`} />
        ))}
      <LinkedRecords title="From your plan" collection="plans" records={plans} />
      <LinkedRecords title="From what you observed" collection="observations" records={observations} />
      {reuse.sheet}
    </Screen>
  );
}

export function CreationScreen({ route: { params } }: ScreenProps<'Creation'>): ReactNode {
  const creation = useRecord('creations', params.id);
  return creation ? <OpenCreation creation={creation} /> : <Gone collection="creations" />;
}
