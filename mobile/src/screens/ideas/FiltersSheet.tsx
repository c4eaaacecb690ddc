import omit from 'lodash/omit';
import type { ReactNode } from 'react';

import { MESS_NAMES, PLACE_NAMES } from './wording';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { MultiChoiceField, optionsOf } from '../../components/fields/ChoiceField';
import type { Option } from '../../components/fields/Field';
import { Sheet } from '../../components/Sheet';
import { Inline } from '../../components/Stack';
import { EYLF_TAGS } from '../../content/frameworks/eylf';
import { distinctName } from '../../domain/children';
import type { Filters } from '../../domain/ideas/browse';
import { AGE_NAMES } from '../../domain/records/experience';
import { countOf } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { selectActiveChildren } from '../../store/people';

type Props = { filters: Filters; onChange: (filters: Filters) => void };
type Facet = { name: keyof Filters; label: string; options: Option<string | number>[] };

const FACETS: Facet[] = [
  { name: 'age', label: 'Age', options: optionsOf(AGE_NAMES) },
  { name: 'place', label: 'Place', options: optionsOf(omit(PLACE_NAMES, 'either')) },
  {
    name: 'minutes',
    label: 'Time',
    options: [10, 20, 30].map((value) => ({ value, label: `Up to ${value} min` })),
  },
  { name: 'mess', label: 'Mess', options: optionsOf(MESS_NAMES) },
  { name: 'preparation', label: 'Preparation', options: optionsOf({ none: 'No preparation' }) },
  {
    name: 'outcome',
    label: 'Outcome',
    options: EYLF_TAGS.filter(({ parentId }) => !parentId).map(({ code, label }) => ({
      value: code,
      label: `${code} ${label}`,
    })),
  },
];

function useFacets(): Facet[] {
  const children = useAppSelector(selectActiveChildren);
  const options = children.map((child) => ({ value: child.id, label: distinctName(child, children) }));
  return options.length > 0 ? [{ name: 'childId', label: 'Child', options }, ...FACETS] : FACETS;
}

/** The filters in force. Tapping one takes it off. */
export function ActiveFilters({ filters, onChange }: Props): ReactNode {
  const chips = useFacets().flatMap(({ name, options }) =>
    options
      .filter(({ value }) => value === filters[name])
      .map(({ label }) => (
        <Chip key={name} label={label} removable onPress={() => onChange(omit(filters, name))} />
      )),
  );
  return chips.length > 0 && <Inline wrap>{chips}</Inline>;
}

export function FiltersSheet({
  filters,
  onChange,
  count,
  onClose,
}: Props & { count: number; onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Inline>
          <Button label="Clear" variant="soft" onPress={() => onChange({})} />
          <Button label={`Show ${countOf(count, 'idea')}`} grow onPress={onClose} />
        </Inline>
      }
    >
      {useFacets().map(({ name, label, options }) => (
        <MultiChoiceField
          key={name}
          label={label}
          options={options}
          value={options.map(({ value }) => value).filter((value) => value === filters[name])}
          onChange={(ticked) => onChange({ ...filters, [name]: ticked.at(-1) })}
        />
      ))}
    </Sheet>
  );
}
