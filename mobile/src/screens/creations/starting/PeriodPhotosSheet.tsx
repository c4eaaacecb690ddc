import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { DateBar } from '../../../components/DateBar';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import {
  MOST_SNAPSHOTS,
  suggestedSnapshots,
  weekOfPhotos,
  type PhotosSource,
} from '../../../domain/creations/material';
import { formatPeriod, today, type Day } from '../../../domain/dates';
import { countOf } from '../../../domain/text';
import { useRecordsState } from '../../../hooks/useRecords';
import { selectSnapshotsBetween } from '../../../store/creationSources';
import { SnapshotGrid } from '../SnapshotGrid';
import type { SourceSheetProps } from './sourceSheet';

const SPANS = [
  { value: 'day', label: 'A day' },
  { value: 'week', label: 'A week' },
] as const;

function periodOf(span: 'day' | 'week', day: Day): PhotosSource {
  return span === 'week' ? weekOfPhotos(day) : { kind: 'photos', from: day, to: day };
}

export function PeriodPhotosSheet({ source, onPick, onClose }: SourceSheetProps): ReactNode {
  const [period, setPeriod] = useState<PhotosSource>(
    source?.kind === 'photos' ? source : weekOfPhotos(today()),
  );
  const { from, to } = period;
  const span = from === to ? 'day' : 'week';
  const state = useRecordsState();
  const snapshots = selectSnapshotsBetween(state, from, to);
  const ids = period.ids ?? suggestedSnapshots(snapshots).map(({ photoId }) => photoId);
  const latest = snapshots.at(-1)?.date ?? from;

  return (
    <Sheet
      title={`Choose up to ${MOST_SNAPSHOTS} photos`}
      onClose={onClose}
      header={
        <>
          <Segmented options={SPANS} value={span} onChange={(next) => setPeriod(periodOf(next, latest))} />
          <DateBar
            unit={span}
            title={formatPeriod(from, to)}
            detail={countOf(snapshots.length, 'photo')}
            value={from}
            max={today()}
            onChange={(day) => setPeriod(periodOf(span, day))}
          />
        </>
      }
      footer={
        <Button
          label={ids.length > 0 ? `Use ${countOf(ids.length, 'photo')}` : 'Tick the photos to use'}
          disabled={ids.length === 0}
          onPress={() => onPick({ ...period, ids })}
        />
      }
    >
      <SnapshotGrid
        snapshots={snapshots}
        value={ids}
        onChange={(chosen) => setPeriod({ ...period, ids: chosen })}
        most={MOST_SNAPSHOTS}
        empty={`There are no photos in this ${span}’s observations or daily records.`}
      />
    </Sheet>
  );
}
