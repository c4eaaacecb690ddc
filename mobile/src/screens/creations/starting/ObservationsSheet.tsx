import { useState, type ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { MOST_OBSERVATIONS } from '../../../domain/creations/material';
import { formatDay } from '../../../domain/dates';
import { toggled } from '../../../domain/lists';
import type { Observation } from '../../../domain/records/observation';
import { countOf, excerpt } from '../../../domain/text';
import { useAppSelector, useRecord } from '../../../hooks/useRecords';
import { selectObservationChoices } from '../../../store/creationSources';
import { selectActiveChildren } from '../../../store/people';
import { ChildStrip } from '../ChildStrip';
import type { SourceSheetProps } from './sourceSheet';

type RowProps = { observation: Observation; checked: boolean; onPress: () => void };

function ObservationRow({ observation, ...ticking }: RowProps): ReactNode {
  const { childId, date, narrative, photoIds } = observation;
  const child = useRecord('children', childId);
  return (
    child && (
      <Row
        title={`${child.firstName} · ${formatDay(date)}`}
        subtitle={excerpt(narrative, 90)}
        leading={<Avatar person={{ ...child, photoId: photoIds[0] ?? child.photoId }} />}
        {...ticking}
      />
    )
  );
}

export function ObservationsSheet({ source, onPick, onClose }: SourceSheetProps): ReactNode {
  const children = useAppSelector(selectActiveChildren);
  const [childId, setChildId] = useState<string>();
  const [ids, setIds] = useState(source?.kind === 'observations' ? source.ids : []);
  const observations = useAppSelector((state) => selectObservationChoices(state, childId));
  const isUsable = ids.length > 0 && ids.length <= MOST_OBSERVATIONS;
  return (
    <Sheet
      title="Choose observations"
      onClose={onClose}
      header={<ChildStrip options={children} value={childId} onChange={setChildId} />}
      footer={
        <Button
          label={isUsable ? `Use ${countOf(ids.length, 'observation')}` : `Tick up to ${MOST_OBSERVATIONS}`}
          disabled={!isUsable}
          onPress={() => onPick({ kind: 'observations', ids })}
        />
      }
    >
      {observations.length === 0 ? (
        <Text tone="muted">No observations yet. Open a child on Home to write one.</Text>
      ) : (
        <FewAtATime key={childId} items={observations} step={15}>
          {(shown) => (
            <RowGroup>
              {shown.map((observation) => (
                <ObservationRow
                  key={observation.id}
                  observation={observation}
                  checked={ids.includes(observation.id)}
                  onPress={() => setIds(toggled(ids, observation.id))}
                />
              ))}
            </RowGroup>
          )}
        </FewAtATime>
      )}
    </Sheet>
  );
}
