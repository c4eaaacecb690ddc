import countBy from 'lodash/countBy';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useSearch } from './useSearch';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { RecordRow } from '../../components/RecordRow';
import { ListScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { COLLECTIONS } from '../../domain/collections';
import { snippet, wordsOf } from '../../domain/search';
import { countOf, fold } from '../../domain/text';
import { SEARCHED, type Hit } from '../../store/search';

function HitRow({ hit: { collection, record }, words }: { hit: Hit; words: string[] }): ReactNode {
  const found = snippet(wordsOf(record), words);
  const isInTitle = !found.startsWith('…') && collection !== 'dailyRecords' && collection !== 'evaluations';
  return <RecordRow collection={collection} record={record} named subtitle={isInTitle ? '' : found} />;
}

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [chosenKind, setKind] = useState<string>();
  const settled = fold(query);
  const words = useMemo(() => settled.split(' ').filter(Boolean), [settled]);
  const { hits, complete } = useSearch(words);
  const counts = useMemo(() => countBy(hits, 'collection'), [hits]);
  const kind = chosenKind && counts[chosenKind] ? chosenKind : undefined;
  const shown = useMemo(() => hits.filter((hit) => !kind || hit.collection === kind), [hits, kind]);

  function nothing(): ReactElement {
    if (words.length === 0) {
      return (
        <Text tone="muted" centred>
          Find anything you have written, by its words, a child’s name or a tag.
        </Text>
      );
    }
    if (!complete) return <Skeleton />;
    return (
      <EmptyState
        look={{ icon: 'search', hue: 'grey' }}
        title="Nothing matches"
        text="Try fewer words, or different ones."
        action={{ label: 'Start again', onPress: () => setQuery('') }}
      />
    );
  }

  const header = (
    <>
      <SearchField label="Search everything" value={query} onChange={setQuery} autoFocus />
      {shown.length > 0 && !complete && <Notice icon="hourglass" text="Still looking in earlier months…" />}
      {shown.length > 0 && complete && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Inline>
            {SEARCHED.filter((name) => counts[name]).map((name) => (
              <Chip
                key={name}
                label={countOf(counts[name] ?? 0, COLLECTIONS[name].noun)}
                checked={name === kind}
                onPress={() => setKind(name === kind ? undefined : name)}
              />
            ))}
          </Inline>
        </ScrollView>
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      items={shown}
      empty={nothing()}
      renderItem={(hit) => <HitRow hit={hit} words={words} />}
    />
  );
}
