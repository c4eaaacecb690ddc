import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  MOST_SNAPSHOTS,
  suggestedSnapshots,
  weekOfPhotos,
  type PhotosSource,
} from '../../../domain/creations/material';
import { formatDay, formatPeriod, shiftDay, today } from '../../../domain/dates';
import { countOf } from '../../../domain/text';
import { useRecordsState } from '../../../hooks/useRecords';
import { selectSnapshotsBetween } from '../../../store/creationSources';
import { SnapshotGrid } from '../SnapshotGrid';
import type { SourceSheetProps } from './sourceSheet';

const SPANS = [
  { value: 'day', label: 'A day' },
  { value: 'week', label: 'A week' },
] as const;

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

  function step(by: number): void {
    const days = span === 'day' ? by : 7 * by;
    setPeriod({ kind: 'photos', from: shiftDay(from, days), to: shiftDay(to, days) });
  }

  return (
    <Sheet
      title={`Choose up to ${MOST_SNAPSHOTS} photos`}
      onClose={onClose}
      header={
        <>
          <Segmented
            options={SPANS}
            value={span}
            onChange={(next) =>
              setPeriod(next === 'week' ? weekOfPhotos(from) : { kind: 'photos', from: latest, to: latest })
            }
          />
          <Inline>
            <IconButton label={`Previous ${span}`} icon="chevron-back" onPress={() => step(-1)} />
            <Stack grow>
              <Text variant="subheading" centred>
                {span === 'day' ? formatDay(from, 'full') : formatPeriod(from, to)}
              </Text>
            </Stack>
            <IconButton
              label={`Next ${span}`}
              icon="chevron-forward"
              disabled={to >= today()}
              onPress={() => step(1)}
            />
          </Inline>
        </>
      }
      footer={
        <Button
          label={`Use ${countOf(ids.length, 'photo')}`}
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
