import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Pill } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import type { Week } from '../../../domain/records/week';
import { countOf, excerpt } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector, useRecord } from '../../../hooks/useRecords';
import { selectPlansFrom } from '../../../store/people';
import { LOOKS } from '../../../theme/looks';
import { STEP_LOOKS } from '../../ideas/looks';

function SuggestionRow({
  id,
  text,
  childId,
  weekId,
}: Week['suggestions'][number] & { weekId: string }): ReactNode {
  const go = useGo();
  const child = useRecord('children', childId);
  const planned = useAppSelector((state) => selectPlansFrom(state, id).length > 0);
  return (
    <Row
      title={child ? `${child.firstName}’s family` : 'A family'}
      subtitle={excerpt(text)}
      trailing={
        planned ? (
          <Pill label="Planned" hue="green" />
        ) : (
          <Button
            label="Plan it"
            variant="soft"
            small
            onPress={() => go.edit('PlanEditor', { from: { kind: 'suggestion', id, weekId } })}
          />
        )
      }
    />
  );
}

export function WeekNotes({ week }: { week: Week }): ReactNode {
  const go = useGo();
  const { id: monday, suggestions, reflection } = week;
  return (
    <Section title="Notes on the week">
      <RowGroup>
        <Row
          title="Family input"
          subtitle={
            suggestions.length > 0
              ? countOf(suggestions.length, 'suggestion')
              : 'Note what a family suggested'
          }
          look={STEP_LOOKS.suggestion}
          onPress={() => go.edit('WeekNotes', { monday, note: 'suggestions' })}
        />
        {suggestions.map((suggestion) => (
          <SuggestionRow key={suggestion.id} {...suggestion} weekId={monday} />
        ))}
        <Row
          title="Reflection"
          subtitle={excerpt(reflection) || 'What worked, and what will you change?'}
          look={LOOKS.reflections}
          onPress={() => go.to('WeekNotes', { monday, note: 'reflection' })}
        />
      </RowGroup>
    </Section>
  );
}
