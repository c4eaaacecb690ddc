import { useState, type ReactNode } from 'react';

import { ObservationsSheet } from './ObservationsSheet';
import { PeriodPhotosSheet } from './PeriodPhotosSheet';
import type { SourceSheetProps } from './sourceSheet';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { PlanPicker } from '../../../components/fields/PlanPicker';
import { Row } from '../../../components/Row';
import type { CreationSource } from '../../../domain/creations/material';
import { formatPeriod } from '../../../domain/dates';
import { countOf, excerpt } from '../../../domain/text';
import { useRecord } from '../../../hooks/useRecords';
import { LOOKS, type Look } from '../../../theme/looks';

function useDescription(source?: CreationSource): { title: string; subtitle: string; look: Look } {
  const observation = useRecord('observations', source?.kind === 'observations' ? source.ids[0] : undefined);
  const plan = useRecord('plans', source?.kind === 'plan' ? source.id : undefined);
  switch (source?.kind) {
    case 'observations':
      return {
        title: `From ${countOf(source.ids.length, 'observation')}`,
        subtitle: excerpt(observation?.narrative ?? '', 48),
        look: LOOKS.observations,
      };
    case 'plan':
      return { title: 'From a plan', subtitle: excerpt(plan?.title ?? '', 48), look: LOOKS.plans };
    case 'photos':
      return { title: 'From photos', subtitle: formatPeriod(source.from, source.to), look: LOOKS.photos };
    default:
      return {
        title: 'A blank page',
        subtitle: 'Or fill it from your records',
        look: { icon: 'document', hue: 'grey' },
      };
  }
}

type Props = { value?: CreationSource; onChange: (source?: CreationSource) => void };

/** What the templates are filled from, and the way to change it. */
export function SourceRow({ value, onChange }: Props): ReactNode {
  const [open, setOpen] = useState<'menu' | CreationSource['kind']>();
  const sheet: SourceSheetProps = {
    source: value,
    onClose: () => setOpen(undefined),
    onPick: (source: CreationSource) => {
      setOpen(undefined);
      onChange(source);
    },
  };
  return (
    <>
      <RowGroup>
        <Row
          {...useDescription(value)}
          trailing={
            <Button
              label="Change"
              name="Change what it starts from"
              variant="plain"
              small
              onPress={() => setOpen('menu')}
            />
          }
        />
      </RowGroup>
      {open === 'menu' && (
        <ActionSheet
          title="Start from"
          onClose={sheet.onClose}
          actions={[
            {
              label: 'Observations',
              detail: 'One or several',
              icon: 'eye',
              onPress: () => setOpen('observations'),
            },
            {
              label: 'A plan',
              detail: 'With what you observed during it',
              icon: 'calendar',
              onPress: () => setOpen('plan'),
            },
            {
              label: 'Photos',
              detail: 'From a day or a week',
              icon: 'images',
              onPress: () => setOpen('photos'),
            },
            { label: 'A blank page', icon: 'document', onPress: () => onChange(undefined) },
          ]}
        />
      )}
      {open === 'observations' && <ObservationsSheet {...sheet} />}
      {open === 'plan' && (
        <PlanPicker onPick={(id) => sheet.onPick({ kind: 'plan', id })} onClose={sheet.onClose} />
      )}
      {open === 'photos' && <PeriodPhotosSheet {...sheet} />}
    </>
  );
}
