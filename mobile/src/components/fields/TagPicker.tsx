import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';

import { toggled } from '../../domain/lists';
import type { Tag } from '../../domain/records/tag';
import { frameworkShortName, tagText } from '../../domain/tags';
import { matcher } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { selectFrameworks, selectInsertableTags, selectTags } from '../../store/tags';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Chip } from '../Chip';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { SearchField } from './TextField';

/** More matches than this are not worth reading, and would make typing slow. */
const MOST_MATCHES = 24;

type Props = {
  value: string[];
  onChange: (tagIds: string[]) => void;
  onClose: () => void;
  /** The framework to open on. */
  frameworkId?: string;
};

/** Tags by framework, then outcome. A search looks in every framework. */
export function TagPicker({ value, onChange, onClose, frameworkId: firstId = 'eylf' }: Props): ReactNode {
  const frameworks = useAppSelector(selectFrameworks);
  const tags = useAppSelector(selectTags);
  const choices = useAppSelector(selectInsertableTags);
  const [frameworkId, setFrameworkId] = useState(firstId);
  const [query, setQuery] = useState('');

  const searching = query.trim() !== '';
  const matches = matcher(query);
  const here = choices.filter((tag) => tag.frameworkId === frameworkId);
  const shown = searching
    ? [...new Set([...here, ...choices])]
        .filter((tag) => matches(`${tagText(tag)} ${tag.description}`))
        .slice(0, MOST_MATCHES)
    : here;

  function headingOf(tag: Tag): string {
    const parent = tags.find(({ id }) => id === tag.parentId);
    return parent ? tagText(parent) : (frameworks.find(({ id }) => id === tag.frameworkId)?.name ?? '');
  }

  return (
    <Sheet
      title="Tags"
      onClose={onClose}
      header={
        <>
          <SearchField label="Search tags" value={query} onChange={setQuery} />
          {!searching && (
            <Inline wrap role="radiogroup" aria-label="Framework">
              {frameworks.map((framework) => (
                <Chip
                  key={framework.id}
                  label={frameworkShortName(framework)}
                  single
                  checked={framework.id === frameworkId}
                  onPress={() => setFrameworkId(framework.id)}
                />
              ))}
            </Inline>
          )}
        </>
      }
      footer={<Button label="Done" onPress={onClose} />}
    >
      {shown.length === 0 && (
        <Notice
          text={
            searching
              ? 'No tag matches. Try fewer words.'
              : 'This framework has no tags yet. Add them under Tags on Home.'
          }
        />
      )}
      {Object.entries(groupBy(shown, headingOf)).map(([heading, group]) => (
        <Stack key={heading} gap="s">
          <Text role="heading" variant="overline" tone="muted">
            {heading}
          </Text>
          <RowGroup>
            {group.map((tag) => (
              <Row
                key={tag.id}
                title={`${tag.code} ${tag.label}`}
                subtitle={tag.description}
                checked={value.includes(tag.id)}
                onPress={() => onChange(toggled(value, tag.id))}
              />
            ))}
          </RowGroup>
        </Stack>
      ))}
    </Sheet>
  );
}
