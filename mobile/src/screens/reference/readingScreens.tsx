import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';

import { SectionCard } from './SectionCard';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FewAtATime } from '../../components/FewAtATime';
import { SearchField } from '../../components/fields/TextField';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Article } from '../../content/article';
import { GUIDE } from '../../content/guide';
import { REFERENCES } from '../../content/references';
import { tagText } from '../../domain/tags';
import { matcher } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { selectTags } from '../../store/tags';

const SHELF_HUES = ['teal', 'violet', 'pink', 'orange', 'blue'] as const;

type ShelvesProps = { articles: readonly Article[] };

function Shelves({ articles }: ShelvesProps): ReactNode {
  const go = useGo();
  return Object.entries(groupBy(articles, 'shelf')).map(([shelf, shelved], index) => (
    <Section key={shelf} title={shelf}>
      <RowGroup>
        {shelved.map(({ id, title, summary, icon }) => (
          <Row
            key={id}
            title={title}
            subtitle={summary}
            look={{ icon, hue: SHELF_HUES[index % SHELF_HUES.length] ?? 'violet' }}
            onPress={() => go.to('Article', { id })}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}

function Matches({
  articles,
  query,
  onClear,
}: ShelvesProps & { query: string; onClear: () => void }): ReactNode {
  const matches = matcher(query);
  const matchingTags = useAppSelector(selectTags).filter((tag) =>
    matches(`${tagText(tag)} ${tag.description}`),
  );
  const found = articles.flatMap(({ title, sections }) =>
    sections
      .map((section) => ({
        ...section,
        source: title,
        tagIds: section.tagIds?.filter((id) => matchingTags.some((tag) => tag.id === id)),
      }))
      .filter(({ heading, text, tagIds }) => tagIds?.length || matches(`${title} ${heading} ${text}`)),
  );
  if (found.length === 0) {
    return (
      <EmptyState
        look={{ icon: 'search', hue: 'grey' }}
        title="Nothing matches"
        text="Try fewer words, or different ones."
        action={{ label: 'Show everything', onPress: onClear }}
      />
    );
  }
  return (
    <FewAtATime items={found} step={5}>
      {(shown) => shown.map((section) => <SectionCard key={section.source + section.heading} {...section} />)}
    </FewAtATime>
  );
}

function Library({ articles, searchLabel }: ShelvesProps & { searchLabel: string }): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {query.trim() ? (
        <Matches articles={articles} query={query} onClear={() => setQuery('')} />
      ) : (
        <Shelves articles={articles} />
      )}
    </Screen>
  );
}

export function ReferencesScreen(): ReactNode {
  return <Library articles={REFERENCES} searchLabel="Search the references" />;
}

export function GuideScreen(): ReactNode {
  return <Library articles={GUIDE} searchLabel="Search the guide" />;
}

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const article = [...REFERENCES, ...GUIDE].find(({ id }) => id === route.params.id);
  return (
    <Screen>
      <Header title={article?.title} />
      <Text tone="muted">{article?.summary}</Text>
      {article?.sections.map((section) => (
        <SectionCard key={section.heading} {...section} />
      ))}
    </Screen>
  );
}
