import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { LOG_LOOKS } from './looks';
import { RowGroup } from '../../components/Card';
import { HealthLine } from '../../components/HealthLine';
import { PhotoGallery } from '../../components/PhotoGallery';
import { Row } from '../../components/Row';
import { timelineOf, type TimelineRow } from '../../domain/day/timeline';
import type { Child } from '../../domain/records/child';
import type { DailyRecord } from '../../domain/records/dailyRecord';
import { useGo } from '../../hooks/useGo';

const UNFINISHED: Partial<Record<TimelineRow['kind'], string>> = {
  arrival: 'Not checked out',
  sleep: 'No waking time yet',
};

/** Tapping a row edits it. */
export function Timeline({ child, record }: { child: Child; record: DailyRecord }): ReactNode {
  const go = useGo();
  const rows = timelineOf(record);
  return (
    <>
      <RowGroup>
        {rows.map(({ id, kind, time, title, note, moment }) => (
          <Row
            key={id}
            title={`${time} · ${title}`}
            subtitle={compact([note, !moment.endTime && UNFINISHED[kind]]).join(' · ')}
            look={LOG_LOOKS[kind]}
            onPress={() =>
              go.edit('DayLog', {
                kind: moment.type,
                date: record.date,
                childId: child.id,
                momentId: moment.id,
              })
            }
          >
            {kind === 'meal' && <HealthLine child={child} />}
          </Row>
        ))}
      </RowGroup>
      <PhotoGallery photoIds={rows.flatMap(({ moment }) => moment.photoIds)} />
    </>
  );
}
