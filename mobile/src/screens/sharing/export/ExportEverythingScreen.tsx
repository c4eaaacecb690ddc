import sumBy from 'lodash/sumBy';
import { useMemo, useState, type ReactNode } from 'react';

import { ExportButton } from './ExportButton';
import { RowGroup } from '../../../components/Card';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatBytes, photoIdsIn } from '../../../domain/export/bundle';
import { countOf } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useRecordsState } from '../../../hooks/useRecords';
import { everythingIn } from '../../../store/exports';
import { LOOKS } from '../../../theme/looks';

export function ExportEverythingScreen(): ReactNode {
  const go = useGo();
  const state = useRecordsState();
  const parts = useMemo(() => everythingIn(state, new Date()), [state]);
  const [chosen, setChosen] = useState(0);
  const photos = parts.flatMap(photoIdsIn);
  return (
    <Screen footer={<ExportButton bundle={parts[chosen]} />}>
      <Text tone="secondary">
        Your records are yours, with or without a subscription. This makes a copy of about{' '}
        {formatBytes(sumBy(parts, 'estimatedBytes'))} to keep in Files or on a drive.
      </Text>
      {parts.length > 1 && (
        <ChoiceField
          label="Which part?"
          hint="It is too large for one file. Save each part before you export the next."
          options={parts.map((_, value) => ({ value, label: `Part ${value + 1}` }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <RowGroup>
        <Row
          look={{ icon: 'documents', hue: 'teal' }}
          title="Every record"
          subtitle="Archived children’s too, as data files (JSON) that other software can read"
        />
        <Row look={LOOKS.photos} title={countOf(photos.length, 'photo')} subtitle="At full size" />
      </RowGroup>
      <Notice
        kind="warning"
        icon="lock-closed"
        text="It holds every child’s private details, so keep it safe and never give it to a family."
      />
      <RowGroup>
        <Row
          look={{ icon: 'folder-open', hue: 'violet' }}
          title="For a family, export a portfolio"
          subtitle="One child’s records as PDFs, with their photos"
          onPress={() => go.to('Portfolio', {})}
        />
      </RowGroup>
    </Screen>
  );
}
