import partition from 'lodash/partition';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { Framework } from '../../domain/records/tag';
import { isBuiltIn } from '../../domain/tags';
import { countOf } from '../../domain/text';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { selectFrameworks, selectInsertableTags } from '../../store/tags';
import { LOOKS } from '../../theme/looks';

function Frameworks({ frameworks }: { frameworks: Framework[] }): ReactNode {
  const go = useGo();
  const tags = useAppSelector(selectInsertableTags);
  return (
    <RowGroup>
      {frameworks.map(({ id, name, country }) => (
        <Row
          key={id}
          title={name}
          subtitle={`${country} · ${countOf(tags.filter((tag) => tag.frameworkId === id).length, 'tag')}`}
          look={isBuiltIn(id) ? LOOKS.frameworks : LOOKS.tags}
          onPress={() => go.to('Framework', { id })}
        />
      ))}
    </RowGroup>
  );
}

export function TagsScreen(): ReactNode {
  const go = useGo();
  const [builtIn, own] = partition(useAppSelector(selectFrameworks), ({ id }) => isBuiltIn(id));
  const add = { label: 'New framework', icon: 'add', onPress: () => go.edit('FrameworkEditor', {}) } as const;
  return (
    <Screen>
      <Section title="Built in">
        <Frameworks frameworks={builtIn} />
      </Section>
      <Section title="Your own" action={own.length > 0 ? add : undefined}>
        {own.length > 0 ? (
          <Frameworks frameworks={own} />
        ) : (
          <EmptyState
            look={LOOKS.tags}
            title="Use another framework?"
            text="Add one for your state, country or service. Its tags work wherever the built-in ones do."
            action={add}
          />
        )}
      </Section>
    </Screen>
  );
}
