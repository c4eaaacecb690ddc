import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { formatDay } from '../../domain/dates';
import { RowGroup } from '../Card';
import { FewAtATime } from '../FewAtATime';
import { SearchField } from './TextField';
import { matcher } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { selectPlanChoices } from '../../store/creationSources';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function PlanPicker({
  onPick,
  onClose,
}: {
  onPick: (planId: string) => void;
  onClose: () => void;
}): ReactNode {
  const plans = useAppSelector(selectPlanChoices);
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const found = useMemo(() => {
    const matches = matcher(sought);
    return sought ? plans.filter(({ title }) => matches(title)) : plans;
  }, [plans, sought]);
  return (
    <Sheet
      title="Choose a plan"
      onClose={onClose}
      header={<SearchField label="Search plans" value={query} onChange={setQuery} />}
    >
      {found.length === 0 ? (
        <Text tone="muted">
          {sought ? 'No plan has those words in its title.' : 'Plans you make in Planning will appear here.'}
        </Text>
      ) : (
        <FewAtATime items={found} step={15}>
          {(shown) => (
            <RowGroup>
              {shown.map(({ id, title, plannedDate }) => (
                <Row
                  key={id}
                  title={title}
                  subtitle={plannedDate ? formatDay(plannedDate, 'full') : 'No date yet'}
                  onPress={() => onPick(id)}
                />
              ))}
            </RowGroup>
          )}
        </FewAtATime>
      )}
    </Sheet>
  );
}
