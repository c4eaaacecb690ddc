import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { CardList } from './CardList';
import { DayChooser, useSetting } from './DayChooser';
import { ActiveFilters, FiltersSheet } from './FiltersSheet';
import { IdeaCard } from './IdeaCard';
import { noMatchFor, StartersSheet, type Unmatched } from './StartersSheet';
import { UnmatchedInterests } from './UnmatchedInterests';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceStrip, optionsOf } from '../../components/fields/ChoiceField';
import { SearchField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Stack';
import { mentionsIn } from '../../content/vocabulary';
import { browse, type Filters, type Shelf } from '../../domain/ideas/browse';
import { useGo } from '../../hooks/useGo';
import type { ScreenProps } from '../../navigation/routes';
import { LOOKS } from '../../theme/looks';

const SHELVES = optionsOf<Shelf>({ suggested: 'Suggested', favourites: 'Favourites', own: 'My own' });

export function IdeasView({ header, initial = {} }: { header?: ReactNode; initial?: Filters }): ReactNode {
  const go = useGo();
  const [typed, setTyped] = useState('');
  const [shelf, setShelf] = useState<Shelf>('suggested');
  const [filters, setFilters] = useState(initial);
  const [filtering, setFiltering] = useState(false);
  const [unmatched, setUnmatched] = useState<Unmatched>();
  const choice = useSetting({ childId: filters.childId });
  const { setting } = choice;
  const query = useDeferredValue(typed.trim());
  const ideas = useMemo(
    () => browse(setting, { query, shelf, filters }, mentionsIn),
    [setting, query, shelf, filters],
  );
  const write = {
    label: 'Write an experience',
    icon: 'add',
    onPress: () => go.edit('ExperienceEditor', {}),
  } as const;

  function empty(): ReactElement {
    if (Object.values(filters).some(Boolean) || (query && shelf !== 'suggested')) {
      const onPress = (): void => {
        setFilters({});
        setShelf('suggested');
      };
      return (
        <EmptyState
          look={LOOKS.experiences}
          title="Nothing fits all of that"
          text="Take a filter off, or look through everything."
          action={{ label: 'Look everywhere', onPress }}
        />
      );
    }
    if (query) {
      const onPress = (): void =>
        setUnmatched({ kind: 'interest', label: query, start: { date: setting.day } });
      return (
        <EmptyState
          look={LOOKS.experiences}
          title={noMatchFor(query)}
          text="You can still plan for it, in a way that lets the children lead."
          action={{ label: 'See open-ended starters', onPress }}
        />
      );
    }
    return shelf === 'own' ? (
      <EmptyState
        look={LOOKS.experiences}
        title="Keep what works"
        text="Save any plan as an experience from its menu, or write one here. Yours are suggested along with the library’s."
        action={write}
      />
    ) : (
      <EmptyState
        look={{ icon: 'heart', hue: 'pink' }}
        title="No favourites yet"
        text="Tap the heart on an idea to keep it here."
        action={{ label: 'See suggestions', onPress: () => setShelf('suggested') }}
      />
    );
  }

  return (
    <>
      <CardList
        items={ideas}
        idOf={({ experience }) => experience.id}
        renderItem={(idea) => <IdeaCard idea={idea} date={setting.day} />}
        empty={empty()}
        header={
          <>
            {header}
            <Stack gap="s">
              <Inline gap="xs">
                <Stack grow>
                  <SearchField label="Search experiences" value={typed} onChange={setTyped} />
                </Stack>
                <IconButton label="Filters" icon="options" onPress={() => setFiltering(true)} />
              </Inline>
              <ChoiceStrip label="Show" options={SHELVES} value={shelf} onChange={setShelf} />
              <ActiveFilters filters={filters} onChange={setFilters} />
              <DayChooser {...choice} />
              {shelf === 'own' && ideas.length > 0 && <Button {...write} variant="soft" small />}
              {shelf === 'suggested' && !query && (
                <UnmatchedInterests setting={setting} childId={filters.childId} onChoose={setUnmatched} />
              )}
            </Stack>
          </>
        }
      />
      {filtering && (
        <FiltersSheet
          filters={filters}
          onChange={setFilters}
          count={ideas.length}
          onClose={() => setFiltering(false)}
        />
      )}
      {unmatched && <StartersSheet unmatched={unmatched} onClose={() => setUnmatched(undefined)} />}
    </>
  );
}

export function IdeasScreen({ route }: ScreenProps<'Ideas'>): ReactNode {
  return <IdeasView initial={route.params} />;
}
